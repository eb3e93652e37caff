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

/** "Por cuenta propia" means self-employed. */
const OWN_ACCOUNT_LABEL = /\b(?:(?<!\bpor )(?:cuentas?|ctas?) propias?|entre (?:mis|tus|sus) cuentas|mismo titular)\b/;

const CARD = String.raw`(?:tarj(?:etas?)?|tc|visa|master(?:card)?|amex|american express|cabal|naranja)\b`;

/** A debit or prepaid card has no statement to pay. */
const NOT_DEBIT_OR_PREPAID = String.raw`(?! (?:(?:de|visa|mastercard) )?(?:deb|electron|prepaga|sube))`;

/** In a title, "TC" is an exchange rate and "Naranja" is also a wallet. */
const CARD_TITLE = new RegExp(
  String.raw`\b(?!tc\b|naranja\b)${CARD}${NOT_DEBIT_OR_PREPAID}|\b(?:credit card|pago minimo)\b`,
);

/** "Pago con tarjeta" is a purchase. */
const CARD_PAYMENT_LABEL = new RegExp(
  [
    String.raw`\b(?:pago(?: minimo| total)?|(?:pago|db|deb|debito) aut[a-z]*|resumen) (?:(?:de|la|mi|tu) )*${CARD}${NOT_DEBIT_OR_PREPAID}`,
    String.raw`\bpago (?:del? )?resumen\b|\bcuenta ${CARD}|\b(?:db|deb) tarj(?:eta)? (?:de )?cred`,
    String.raw`\bcredit card (?:bill|payment)\b`,
  ].join('|'),
);

/** A tax or a fee names the operation that it is charged on, and is an expense. */
const CHARGE_LABEL =
  /\b(?:imp|impuestos?|perc[a-z]*|ret|retencion|rg|iva|iibb|com|comis[a-z]*|mantenimiento|arancel|derechos|fee|tax)\b/;

/** An operation in which the money stays the user's, or pays for purchases that they made earlier. */
type TransferKind = 'exchange' | 'own_account' | 'card_payment';

export function findTransferKind(text: string): TransferKind | undefined {
  const label = normalizeLabel(text);
  if (CHARGE_LABEL.test(label)) return undefined;
  if (EXCHANGE_LABEL.test(label)) return 'exchange';
  if (OWN_ACCOUNT_LABEL.test(label)) return 'own_account';
  return CARD_PAYMENT_LABEL.test(label) ? 'card_payment' : undefined;
}

export function isCardTitle(text: string): boolean {
  return CARD_TITLE.test(normalizeLabel(text));
}

/**
 * Whether a credit is the payment that a card's own statement lists. A negative credit stands among positive purchases;
 * a positive one may be a bank account's income, so it needs the card issuers' exact words.
 */
export function isCardCredit(note: string, signedMinor: number): boolean {
  if (signedMinor > 0) return /^su pago(?: en (?:pesos|d[oó]lares|usd|u\$s)\b|$)/i.test(note);
  return (
    /^(?:(?:gracias por )?su pago|pago (?:recibido|en (?:pesos|d[oó]lares|usd|u\$s)))\b/i.test(note) ||
    findTransferKind(note) === 'card_payment'
  );
}
