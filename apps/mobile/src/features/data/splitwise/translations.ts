import { defineErrorTexts, defineTranslations } from '../../../i18n';

export const { useTranslate } = defineTranslations('splitwise', {
  en: {
    title: 'Import from Splitwise',
    introTitle: 'Bring your group over',
    introMessage:
      'In Splitwise, open the group, export it as a spreadsheet and choose that file here. Everyone keeps their balance as a guest, and can take it over when they join.',
    groupName: 'Group name',
    ownMember: 'Which one is you?',
    noMember: 'None of them',
    balances: 'Balances',
    createGroup: 'Create group',
    offline: 'Connect to create the group.',
    noRows: 'This file has no expenses or payments to import.',
    unsupportedCurrencies: 'This file is in {{codes}}. A group in Libreta is in pesos (ARS) or dollars (USD).',
    otherCurrencies_one: 'The group is in {{currency}}, so {{count}} row in {{codes}} is left out.',
    otherCurrencies_other: 'The group is in {{currency}}, so {{count}} rows in {{codes}} are left out.',
    totalsDiffer:
      'These balances differ from the totals at the end of the file. Fix the rows left out, or export it again.',
  },
  es: {
    title: 'Importar de Splitwise',
    introTitle: 'Traé tu grupo',
    introMessage:
      'En Splitwise, abrí el grupo, exportalo como hoja de cálculo y elegí ese archivo acá. Cada persona queda como invitada con su saldo, y lo puede tomar al unirse.',
    groupName: 'Nombre del grupo',
    ownMember: '¿Quién sos vos?',
    noMember: 'No estoy en la lista',
    balances: 'Saldos',
    createGroup: 'Crear grupo',
    offline: 'Conectate para crear el grupo.',
    noRows: 'Este archivo no tiene gastos ni pagos para importar.',
    unsupportedCurrencies: 'Este archivo está en {{codes}}. Un grupo de Libreta es en pesos (ARS) o en dólares (USD).',
    otherCurrencies_one: 'El grupo es en {{currency}}, así que {{count}} fila en {{codes}} queda afuera.',
    otherCurrencies_other: 'El grupo es en {{currency}}, así que {{count}} filas en {{codes}} quedan afuera.',
    totalsDiffer:
      'Estos saldos no coinciden con los totales del archivo. Corregí las filas que quedan afuera o exportalo de nuevo.',
  },
});

defineErrorTexts({
  en: {
    splitwise_invalid:
      'This is not a Splitwise export: it needs the columns Date, Description, Category, Cost, Currency and one per person.',
    own_member_required: 'Choose who you are in this group.',
    too_many_entries: 'A group can be imported with at most 20,000 expenses and payments.',
  },
  es: {
    splitwise_invalid:
      'Esto no es un archivo de Splitwise: necesita las columnas Fecha, Descripción, Categoría, Coste, Moneda y una por persona.',
    own_member_required: 'Elegí quién sos en este grupo.',
    too_many_entries: 'Un grupo se puede importar con 20.000 gastos y pagos como máximo.',
  },
});
