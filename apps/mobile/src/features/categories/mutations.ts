import { CodedError, normalizeSearchText, RECORD_COLORS, type Category, type RecordInput } from '@libreta/domain';
import { writeRecords, type Replica } from '../../sync';
import { listCategories } from './queries';

export function hasName(category: Category, name: string): boolean {
  return normalizeSearchText(category.name) === normalizeSearchText(name.trim());
}

/** Cycles through the palette, so that consecutive new categories differ. */
export function suggestCategoryColor(categoryCount: number): string {
  const colors = Object.values(RECORD_COLORS);
  return (colors[categoryCount % colors.length] ?? RECORD_COLORS.gray).light;
}

export function saveCategory(replica: Replica, input: RecordInput<'categories'>): Promise<void> {
  return writeRecords(replica, async (writer) => {
    const sameNameCategories = (await listCategories(writer.transaction)).filter(
      (category) => category.kind === input.kind && hasName(category, input.name),
    );
    // Two offline devices can create the same name; each of the two stays editable.
    if (sameNameCategories.length > 0 && !sameNameCategories.some(({ id }) => id === input.id)) {
      throw new CodedError('category_exists', `Another category of kind=${input.kind} has this name`);
    }
    await writer.saveRecords('categories', [{ ...input, name: input.name.trim() }]);
  });
}

/** The movements keep their `categoryId`, which then reads as no category. */
export function deleteCategory(replica: Replica, id: string): Promise<void> {
  return writeRecords(replica, (writer) => writer.deleteRecords('categories', [id]));
}
