import { v5 as createUuidV5 } from 'uuid';
import { CATEGORY_KINDS, type Category, type CategoryKind } from '../money/category';
import type { MovementType } from '../money/movement';
import { normalizeSearchText } from '../text';
import type { CategorySuggester } from './category-suggestions';
import type { StatementRow } from './statement-row';

export type NamedCategory = Pick<Category, 'id' | 'name' | 'kind'>;

/** Bounds the damage of mapping a column of descriptions as the category. */
const MAX_NEW_CATEGORY_COUNT = 100;

function getCategoryKey({ kind, name }: Omit<NamedCategory, 'id'>): string {
  return `${kind}:${normalizeSearchText(name)}`;
}

function findCategoryKind(type: MovementType): CategoryKind | undefined {
  return type === 'withdrawal' ? 'saving' : CATEGORY_KINDS.find((kind) => kind === type);
}

/** The id derives from `importId`, so that any device can tell which categories an import created. */
export function getImportedCategoryId(category: Omit<NamedCategory, 'id'>, importId: string): string {
  return createUuidV5(getCategoryKey(category), importId);
}

interface CategoryAssigner {
  /** Returns the category that the row names, or else the suggested one. */
  assignCategory(row: StatementRow): string | null;
  /** The categories that rows have named so far and the account lacks. */
  newCategories: NamedCategory[];
}

export function createCategoryAssigner(
  categories: readonly NamedCategory[],
  suggestCategory: CategorySuggester,
  importId: string,
): CategoryAssigner {
  const idsByKey = new Map(categories.map((category) => [getCategoryKey(category), category.id]));
  const newCategories: NamedCategory[] = [];
  return {
    newCategories,
    assignCategory(row) {
      const kind = findCategoryKind(row.type);
      if (!kind || !row.categoryName) return suggestCategory(row);
      const category = { kind, name: row.categoryName };
      const key = getCategoryKey(category);
      if (!idsByKey.has(key) && newCategories.length < MAX_NEW_CATEGORY_COUNT) {
        const id = getImportedCategoryId(category, importId);
        idsByKey.set(key, id);
        newCategories.push({ ...category, id });
      }
      return idsByKey.get(key) ?? suggestCategory(row);
    },
  };
}
