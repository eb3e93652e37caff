import { normalizeSearchText } from '@libreta/domain';

const STOP_WORDS = new Set('a al con de del el en la las los un una y and in of the with'.split(' '));
const MAX_UNSTEMMED_LENGTH = 3;

/** Gives a Spanish or English word and its plural one stem: limón and limones, nuez and nueces, berry and berries. */
function stemWord(word: string): string {
  const removeSuffix = (text: string, suffix: RegExp): string =>
    text.length > MAX_UNSTEMMED_LENGTH ? text.replace(suffix, '') : text;
  return removeSuffix(removeSuffix(word, /s$/), /e$/).replace(/z$/, 'c').replace(/y$/, 'i');
}

export function listWords(text: string): string[] {
  return (normalizeSearchText(text).match(/[a-z0-9]+/g) ?? []).filter((word) => !STOP_WORDS.has(word));
}

export function listStems(text: string): string[] {
  return listWords(text).map(stemWord);
}
