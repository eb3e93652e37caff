import { listSearchTerms } from '../text';
import { parseAmount, removeCurrencyMark } from './parse-amount';

/** Like `listSearchTerms`, but a `query` that is one amount loses its currency mark, as in `$ 1.500`. */
export function listMoneySearchTerms(query: string): string[] {
  return listSearchTerms(parseAmount(query).ok ? removeCurrencyMark(query) : query);
}
