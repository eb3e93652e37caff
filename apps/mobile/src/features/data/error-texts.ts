import type { SplitwiseRowError, StatementRowError } from '@libreta/domain/import';
import { defineErrorTexts, defineTranslations } from '../../i18n';

export type RowErrorCode = StatementRowError | SplitwiseRowError;

export const { useTranslate: useRowErrorTranslate } = defineTranslations<RowErrorCode>('rowErrors', {
  en: {
    date_invalid: 'the date is missing or not valid',
    amount_invalid: 'the amount cannot be read',
    amount_not_positive: 'the amount is missing or zero',
    amount_too_large: 'the amount is 1,000 million or more',
    amount_conflict: 'it has amounts in two columns',
    currency_unsupported: 'it is neither in pesos nor in dollars',
    type_unknown: 'it does not say expense or income',
    sign_conflict: 'it is an income with a negative amount',
    exchange_invalid: 'the dollars or the pesos are missing',
    too_many_cells: 'it has more columns than the header',
    not_completed: 'it was rejected or canceled',
    balance_row: 'it is a balance or a total, not a movement',
    card_payment: 'it is the payment of a card',
    balances_uneven: 'its balances do not add up to zero',
    balances_exceed_cost: 'its balances exceed its cost',
    balances_unchanged: 'it changes nobody’s balance',
  },
  es: {
    date_invalid: 'falta la fecha o no es válida',
    amount_invalid: 'no se entiende el monto',
    amount_not_positive: 'falta el monto o es cero',
    amount_too_large: 'el monto llega a 1.000 millones',
    amount_conflict: 'tiene montos en dos columnas',
    currency_unsupported: 'no está en pesos ni en dólares',
    type_unknown: 'no dice si es gasto o ingreso',
    sign_conflict: 'es un ingreso con monto negativo',
    exchange_invalid: 'faltan los dólares o los pesos',
    too_many_cells: 'tiene más columnas que el encabezado',
    not_completed: 'la operación se rechazó o se canceló',
    balance_row: 'es un saldo o un total, no un movimiento',
    card_payment: 'es el pago de una tarjeta',
    balances_uneven: 'sus saldos no suman cero',
    balances_exceed_cost: 'sus saldos superan su costo',
    balances_unchanged: 'no cambia el saldo de nadie',
  },
});

defineErrorTexts({
  en: {
    file_unreadable:
      'This file cannot be read as it is. Open it in Excel or Google Sheets, save it as “Excel Workbook (.xlsx)” or “CSV UTF-8” without a password, and choose that copy.',
    file_empty: 'This file is empty. Choose another one.',
    file_too_large: 'This file holds more than the 20 MB that can be imported. Split it, for example by year.',
    too_many_rows: 'This file has more than 200,000 rows. Split it, for example by year.',
    nothing_to_export: 'There are no movements to export.',
    backup_invalid: 'This file is not a Libreta backup, or it is damaged. Your data has not changed.',
    backup_too_new: 'A newer version of Libreta made this backup. Update the app to restore it.',
    backup_too_large: 'A backup can be at most 500 MB. Your data has not changed.',
  },
  es: {
    file_unreadable:
      'Este archivo no se puede leer así. Abrilo en Excel o en Google Sheets, guardalo como “Libro de Excel (.xlsx)” o “CSV UTF-8” sin contraseña y elegí esa copia.',
    file_empty: 'Este archivo está vacío. Elegí otro.',
    file_too_large: 'Este archivo tiene más de los 20 MB que se pueden importar. Dividilo, por ejemplo por año.',
    too_many_rows: 'Este archivo tiene más de 200.000 filas. Dividilo, por ejemplo por año.',
    nothing_to_export: 'No hay movimientos para exportar.',
    backup_invalid: 'Este archivo no es una copia de Libreta o está dañado. Tus datos no cambiaron.',
    backup_too_new: 'Esta copia se hizo con una versión más nueva de Libreta. Actualizá la app para restaurarla.',
    backup_too_large: 'Una copia puede tener hasta 500 MB. Tus datos no cambiaron.',
  },
});
