import { normalizeSearchText } from '@libreta/domain';

const STOP_WORDS = new Set('a al con de del el en la las los un una y and in of the with'.split(' '));
const MAX_UNSTEMMED_LENGTH = 3;
/** Bounds the work of one query. */
const MAX_WORD_COUNT = 12;
const WORD = /[a-z0-9]+/g;
/** As in "2 empanadas" or "200 gr pollo", where "gr" would match as the prefix of "grillé". */
const LEADING_QUANTITY = /^\s*\d[\d.,/]*\s+(?:gr?\s)?/i;
const CONJUNCTION = / (?:con|y|and|with) /;
const QUANTITY_STEMS = new Set(
  listStems(`
    dos tres cuatro cinco seis medio media cuarto docena unos unas g gr gramo kg kilo ml cc litro unidad porción pedazo
    plato taza vaso copa pinta lata botella pote paquete cucharada cucharadita puñado rodaja rebanada feta bocha
    one two three four half gram piece serving plate bowl cup glass pint can bottle tablespoon teaspoon slice scoop`),
);

export interface FoodQuery {
  words: string[];
  /** The words of each food that the query joins, without quantities: "2 bifes con puré" has two components. */
  components: string[][];
}

/** Gives a Spanish or English word and its plural one stem: limón and limones, nuez and nueces, berry and berries. */
function stemWord(word: string): string {
  const removeSuffix = (text: string, suffix: RegExp): string =>
    text.length > MAX_UNSTEMMED_LENGTH ? text.replace(suffix, '') : text;
  return removeSuffix(removeSuffix(word, /s$/), /e$/).replace(/z$/, 'c').replace(/y$/, 'i');
}

export function listWords(text: string): string[] {
  return (normalizeSearchText(text).match(WORD) ?? []).filter((word) => !STOP_WORDS.has(word));
}

export function listStems(text: string): string[] {
  return listWords(text).map(stemWord);
}

function isQuantityWord(word: string): boolean {
  return /^\d/.test(word) || QUANTITY_STEMS.has(stemWord(word));
}

export function parseFoodQuery(query: string): FoodQuery {
  const tokens = normalizeSearchText(query.replace(LEADING_QUANTITY, '')).match(WORD) ?? [];
  const text = tokens.slice(0, MAX_WORD_COUNT).join(' ');
  const components = text.split(CONJUNCTION).map((part) => listWords(part).filter((word) => !isQuantityWord(word)));
  return { words: [...new Set(listWords(text))], components: components.filter((words) => words.length > 0) };
}
