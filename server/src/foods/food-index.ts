import MiniSearch, { type Query, type SearchOptions, type SearchResult } from 'minisearch';
import type { FoodRow } from './food-table';
import { listStems, listWords } from './food-terms';

const MIN_FUZZY_LENGTH = 4;

type Strategy = 'prefix' | 'typo';
type SearchIndex = (words: string[], strategy: Strategy) => FoodRow[];

interface IndexedFood {
  /** The position in the table. */
  id: number;
  row: FoodRow;
  text: string;
  /** The stems of each name and synonym. */
  phrases: string[][];
}

/** Edit distance counts two swapped letters as two typos, so each swap is searched as a word of its own. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Matches the stem of `word`, and either the words that it starts or those one typo away. */
function buildWordQuery(word: string, strategy: Strategy): Query {
  const createQuery = (text: string, options: SearchOptions): Query => ({ queries: [text], ...options });
  const queries: Query[] = [
    createQuery(word, { tokenize: listStems }),
    createQuery(word, { tokenize: listWords, prefix: true }),
  ];
  if (strategy === 'typo' && word.length >= MIN_FUZZY_LENGTH) {
    queries.push(
      createQuery(word, { fuzzy: (term) => term.length >= MIN_FUZZY_LENGTH && 1 }),
      createQuery(listTranspositions(word).join(' '), { tokenize: listStems }),
    );
  }
  return { combineWith: 'OR', queries };
}

/** Lower is better: 0 when the match is a whole name or synonym, 1 when it has the first word of one, else 2. */
function rankPhrases(phrases: string[][], matchedStems: Set<string>, wordCount: number): number {
  const isMatched = (stem = ''): boolean => matchedStems.has(stem);
  if (phrases.some((stems) => stems.length >= wordCount && stems.every(isMatched))) return 0;
  return phrases.some(([firstStem]) => isMatched(firstStem)) ? 1 : 2;
}

function rankResults(results: SearchResult[], words: string[]): FoodRow[] {
  const queryStems = listStems(words.join(' '));
  return results
    .map((result) => {
      const { id, row, phrases } = result as SearchResult & IndexedFood;
      const matchedStems = new Set(listStems(result.terms.join(' ')));
      const inexactWordCount = queryStems.filter((stem) => !matchedStems.has(stem)).length;
      return { id, row, inexactWordCount, phraseRank: rankPhrases(phrases, matchedStems, words.length) };
    })
    .sort(
      (first, second) =>
        first.inexactWordCount - second.inexactWordCount ||
        first.phraseRank - second.phraseRank ||
        first.id - second.id,
    )
    .map(({ row }) => row);
}

/** Resolves to a search for the `rows` that match every word, best first. */
export async function buildFoodIndex(rows: FoodRow[]): Promise<SearchIndex> {
  const index = new MiniSearch<IndexedFood>({
    fields: ['text'],
    storeFields: ['row', 'phrases'],
    tokenize: (text) => [...new Set([...listWords(text), ...listStems(text)])],
  });
  const documents = rows.map((row, id) => {
    const names = [row.es, row.en, ...(row.synonyms ?? [])].filter((name) => name !== undefined);
    return { id, row, text: names.join(' '), phrases: names.map(listStems) };
  });
  // Indexing yields between chunks, so other requests are served meanwhile.
  await index.addAllAsync(documents, { chunkSize: 500 });
  return (words, strategy) => {
    const queries = words.map((word) => buildWordQuery(word, strategy));
    return rankResults(index.search({ combineWith: 'AND', queries }), words);
  };
}
