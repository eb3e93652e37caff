import { defineTranslations } from '../../i18n';

export const { useTranslate: useOriginTranslate } = defineTranslations('movementOrigins', {
  en: {
    debtPayment: 'Debt payment',
    groupShare: 'My share in a group',
    groupShareMessage:
      'This movement is read-only: it is your share of a group expense. Change the expense in its group.',
    openGroup: 'Open group',
  },
  es: {
    debtPayment: 'Pago de deuda',
    groupShare: 'Mi parte en un grupo',
    groupShareMessage:
      'Este movimiento no se edita acá: es tu parte de un gasto compartido. Cambiá el gasto en su grupo.',
    openGroup: 'Abrir el grupo',
  },
});
