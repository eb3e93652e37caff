/** Lowercases `text` and removes its accents. Stored search text and queries both pass through it. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Keeps a condition far below SQLite's depth limit of 1,000 when a whole page is pasted as a query. */
const MAX_SEARCH_TERM_COUNT = 50;

/** Returns the normalized words of `query`; a record matches when it contains all of them. */
export function listSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean))].slice(0, MAX_SEARCH_TERM_COUNT);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** NUL and unpaired surrogates, neither of which PostgreSQL stores. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
