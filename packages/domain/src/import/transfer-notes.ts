import { normalizeLabel } from './table';

const TRADE = String.raw`\b(?:compraventa|compra|compre|cpra|venta|vendi|vta)`;
const DOLLARS = String.raw`(?:dolares|dolar(?: mep| oficial| ahorro| blue| bolsa| ccl|$)|mep|divisas?|mon(?:eda)? ext[a-z]*)\b`;
const DOLLAR_CODE = String.raw`(?:usd|u\$[sd]|us\$)`;

/** "Compra en dólares" and "Compra USD 20 Amazon" are payments, so neither matches. */
const EXCHANGE_LABEL = new RegExp(
  [
    String.raw`${TRADE} (?:de )?(?:\d[\d ]* )?${DOLLARS}`,
    String.raw`${TRADE} (?:de ${DOLLAR_CODE}[\d ]*|${DOLLAR_CODE})$`,
    String.raw`\b(?:operacion de cambios?|cambio de (?:moneda|divisas?))\b`,
    String.raw`^dollars (?:bought|sold)\b|\bcurrency exchange\b`,
  ].join('|'),
);
const OWN_ACCOUNT_LABEL = /\b(?:(?:cuentas?|ctas?) propias?|entre (?:mis|tus|sus) cuentas|mismo titular)\b/;

/** A tax or a fee names the operation that it is charged on, and is an expense. */
const CHARGE_LABEL =
  /\b(?:imp|impuestos?|perc[a-z]*|ret|retencion|rg|iva|iibb|com|comision|arancel|derechos|fee|tax)\b/;

function matchesOperation(text: string, pattern: RegExp): boolean {
  const label = normalizeLabel(text);
  return pattern.test(label) && !CHARGE_LABEL.test(label);
}

/** Whether `text` describes buying or selling dollars. */
export function isExchangeNote(text: string): boolean {
  return matchesOperation(text, EXCHANGE_LABEL);
}

const TRANSFER_LABEL = new RegExp(`${EXCHANGE_LABEL.source}|${OWN_ACCOUNT_LABEL.source}`);

/** Whether `text` describes money that stays the user's: an exchange, or a transfer between their own accounts. */
export function isTransferNote(text: string): boolean {
  return matchesOperation(text, TRANSFER_LABEL);
}
