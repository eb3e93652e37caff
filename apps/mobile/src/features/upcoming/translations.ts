import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('upcoming', {
  en: {
    title: 'Coming up',
    overdue: 'Overdue',
    next30Days: 'Next 30 days',
    toPay: 'To pay',
    toReceive: 'To receive',
    recurring: 'Recurring',
    installments: 'Installments',
    debts: 'Debts',
    emptyTitle: 'Nothing is due in the next 30 days',
    emptyMessage: 'Add a recurring movement, installments or a debt with a due date, and it shows up here.',
  },
  es: {
    title: 'Próximos vencimientos',
    overdue: 'Vencidos',
    next30Days: 'Próximos 30 días',
    toPay: 'A pagar',
    toReceive: 'A cobrar',
    recurring: 'Recurrentes',
    installments: 'Cuotas',
    debts: 'Deudas',
    emptyTitle: 'No vence nada en los próximos 30 días',
    emptyMessage: 'Cargá un recurrente, una compra en cuotas o una deuda con vencimiento y aparece acá.',
  },
});
