import type { Currency } from '../money/currency';
import { isAmountCell } from './amount-cell';
import { normalizeLabel, type Table } from './table';

export type NamedCurrency = Currency | 'unsupported';

const CURRENCY_PATTERNS: [NamedCurrency, RegExp][] = [
  ['USD', /(?:^|[^a-z])(?:us ?\$|u\$[sd]|usd|dolar(?:es)?|dollars?)(?![a-z])/],
  ['ARS', /\b(?:ars\b|ar\$|pesos?\b(?! (?:chil|urug|mexi|colo)))/],
  ['unsupported', /\b(?:eur|euros?|brl|clp|uyu|gbp|mxn|en reales|pesos? (?:chil|urug|mexi|colo)\w+)\b/],
];
/** `$` means pesos only beside another currency, as in `$/USD`. */
const ALTERNATIVE_PESO_SIGN = /(?:^|[\s(])\$\s?(?:\/|o\s)|(?:\/|\so)\s?\$/;
const ACCOUNT_FIELD_LABEL = /^(?:moneda|currency|(?:(?:tipo|numero|nro) de )?cuenta|account)$/;
const ACCOUNT_TITLE =
  /\b(?:moneda|currency|cuenta|account|caja de ahorros?|ca|cc|(?:movimientos|consumos|gastos) en)\b/;

export function listNamedCurrencies(text: string): NamedCurrency[] {
  if (!/[a-z€]/i.test(text)) return [];
  const label = normalizeLabel(text.replace('€', ' eur ').replace(ALTERNATIVE_PESO_SIGN, ' ars '));
  return CURRENCY_PATTERNS.filter(([, pattern]) => pattern.test(label)).map(([currency]) => currency);
}

/** Returns the currency that `text` names, unless it names several. */
export function findNamedCurrency(text: string): NamedCurrency | undefined {
  const [currency, otherCurrency] = listNamedCurrencies(text);
  return otherCurrency ? undefined : currency;
}

export function parseCurrencyCell(cell: string): NamedCurrency {
  return cell === '$' ? 'ARS' : (findNamedCurrency(cell) ?? 'unsupported');
}

/** Reads titles such as "Caja de ahorro en dólares". A row with a figure is a rate or a total, and not a title. */
export function findTitleCurrency(titleRows: Table): NamedCurrency | undefined {
  const titles = titleRows.flatMap((cells) => {
    if (cells.some((cell) => ACCOUNT_FIELD_LABEL.test(normalizeLabel(cell)))) return cells;
    return cells.some(isAmountCell) ? [] : cells.filter((cell) => ACCOUNT_TITLE.test(normalizeLabel(cell)));
  });
  return findNamedCurrency(titles.join(' '));
}

/** Returns the currency that the rows above the header state, or else the name of the worksheet or file. */
export function detectCurrency(titleRows: Table, worksheetName: string): Currency | undefined {
  const currency = findTitleCurrency(titleRows) ?? findNamedCurrency(worksheetName);
  return currency === 'unsupported' ? undefined : currency;
}
