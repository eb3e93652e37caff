import { isAmountCell } from './amount-cell';
import { AMOUNT_ROLES } from './amount-columns';
import { findNamedCurrency, listNamedCurrencies } from './currency-labels';
import { isDateCell } from './date-cell';
import { normalizeLabel } from './table';
import { parseTypeCell } from './type-cell';

/** Patterns over normalized headers. A header takes the first role that matches. */
const HEADER_PATTERNS = {
  sourceId: /^libreta id$/,
  counterAmount: /^(contravalor|counter amount)\b/,
  installment: /^(cuotas?|installments?)$/,
  date: /\b(fecha|date|fec)\b|^(dia|day|timestamp|datetime)$/,
  status: /\b(estado|status)\b/,
  category: /\b(categoria|category|rubro)\b/,
  type: /\b(tipo|type)\b|^(d [ch]|dr cr|deb cred|movimiento|operacion)$/,
  debit: /\b(debitos?|debits?|debitado|debe|egresos?|gastos?|salidas?|retiros?|outflow|withdrawals?|expenses?|out)\b/,
  credit: /\b(creditos?|credits?|acreditado|haber|ingresos?|entradas?|depositos?|inflow|deposits?|income|in$)\b/,
  amount:
    /\b(importes?|montos?|amount|valor|value|total|precio|price|costo|coste|cost|pesos|ars)\b|^(\$|caja de ahorros?|cuenta corriente)$/,
  currency: /\b(moneda|currency|divisa)\b/,
  note: /\b(descripcion|description|concepto|payee|merchant|comercio|establecimiento|beneficiario|nombre|name)\b/,
  detail: /\b(detalles?|details?|notas?|notes?|memo|observaciones|comentarios?|comments?|motivo|leyenda)\b/,
};

/** `usdAmount` is the dollar column of a statement that has one amount column per currency. */
export type ColumnRole = keyof typeof HEADER_PATTERNS | 'usdAmount';

export const IGNORED_HEADER =
  /\b(saldo|balance|acumulado|cambio|cotizacion|rate|comision(es)?|fee|ingresos brutos)\b|^(impuestos?|retencion(es)?)\b/;
const PREFERRED_HEADER = /\b(net|neto)\b|^(fecha|date|importe|monto|amount)$/;
const SECONDARY_HEADER = /^(precio|price)$|\b(unitario|unit|vencimiento|vto|due)\b/;
/** Beside one of these, "Débito" and "Crédito" are cards. */
const PAYMENT_METHOD = /^(efectivo|cash|mercado ?pago|mp|qr|tarjeta|visa)$/i;
const TYPE_WORD = /^(gasto|egreso|ingreso|ahorro|expense|income)s?$/i;

export function isTextCell(cell: string): boolean {
  return /[a-z]{2}/i.test(cell) && !isAmountCell(cell) && !isDateCell(cell);
}

export function isMajority(values: string[], predicate: (value: string) => unknown): boolean {
  return 2 * values.filter(predicate).length >= Math.max(values.length, 1);
}

/** `values` settle headers such as "Tipo" and "Gasto", which can hold a type, a description or an amount. */
export function classifyColumn(header: string, values: string[]): ColumnRole | 'fallbackNote' | 'saving' | undefined {
  const label = normalizeLabel(header.replace(/([a-z]{2})([A-Z][a-z]{2})/g, '$1 $2'));
  if (IGNORED_HEADER.test(label)) return undefined;
  const roles = Object.entries(HEADER_PATTERNS).flatMap(([role, pattern]) =>
    pattern.test(label) ? [role as ColumnRole] : [],
  );
  const [role = listNamedCurrencies(header).includes('USD') ? 'amount' : undefined] = roles;
  if (!role && isMajority(values, (value) => TYPE_WORD.test(value))) return 'type';
  if (!role && parseTypeCell(header) === 'saving') return 'saving';
  if (!role)
    return isMajority(values, isTextCell) && !/\b(id|cuenta|account)\b/.test(label) ? 'fallbackNote' : undefined;
  const isAmountRole = AMOUNT_ROLES.some((amountRole) => amountRole === role);
  const containsWords = !values.some(isAmountCell) && values.some((value) => /^[a-z]{4}/.test(normalizeLabel(value)));
  if (role === 'type' || (isAmountRole && (containsWords || isMajority(values, parseTypeCell)))) {
    const isPaymentMethod =
      /\b(pago|payment|tarjeta|card|cuenta|account)\b/.test(label) ||
      values.some((value) => PAYMENT_METHOD.test(value));
    if (isMajority(values, parseTypeCell) && !isPaymentMethod) return 'type';
    return roles.find((otherRole) => ['currency', 'note', 'detail'].includes(otherRole)) ?? 'fallbackNote';
  }
  if (
    role === 'date' &&
    values.length > 0 &&
    !values.some((value) => /\d/.test(value)) &&
    !PREFERRED_HEADER.test(label)
  ) {
    return undefined;
  }
  const isSignedAmount = role === 'amount' || (role === 'debit' && roles.includes('credit'));
  return isSignedAmount ? (findNamedCurrency(header) === 'USD' ? 'usdAmount' : 'amount') : role;
}

/** Among headers of one role, the first of the highest rank is used. */
export function rankHeader(header = ''): number {
  const label = normalizeLabel(header);
  return Number(PREFERRED_HEADER.test(label)) - Number(SECONDARY_HEADER.test(label));
}
