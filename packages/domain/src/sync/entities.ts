import type { InferType } from 'yup';
import { preferencesDefinition } from '../account/preferences';
import { mealEntryDefinition } from '../meals/meal-entry';
import { budgetDefinition } from '../money/budget';
import { categoryDefinition } from '../money/category';
import { debtDefinition } from '../money/debt';
import { movementDefinition } from '../money/movement';
import { recurringRuleDefinition } from '../money/recurring-rule';
import { noteDefinition, noteFolderDefinition } from '../notes/note';
import { taskDefinition } from '../tasks/task';
import { walkDefinition } from '../walks/walk';
import type { SyncRecord } from './entity-definition';

/** Every personal entity, by its key on the wire. `preferences` is first because it defines the user's today. */
export const ENTITY_DEFINITIONS = {
  preferences: preferencesDefinition,
  categories: categoryDefinition,
  movements: movementDefinition,
  recurringRules: recurringRuleDefinition,
  debts: debtDefinition,
  budgets: budgetDefinition,
  tasks: taskDefinition,
  noteFolders: noteFolderDefinition,
  notes: noteDefinition,
  walks: walkDefinition,
  mealEntries: mealEntryDefinition,
};

type Definitions = typeof ENTITY_DEFINITIONS;
export type EntityName = keyof Definitions;
type RecordsByEntity = { [Name in EntityName]: InferType<Definitions[Name]['schema']> };
export type EntityRecord<Name extends EntityName = EntityName> = RecordsByEntity[Name] & SyncRecord;

export const ENTITY_NAMES = Object.keys(ENTITY_DEFINITIONS) as EntityName[];

/** A record as a feature writes it: without `updatedAt`, and with the defaulted fields optional. */
export type RecordInput<Name extends EntityName> = {
  [Key in EntityName]: Omit<EntityRecord<Key>, 'updatedAt' | 'deleted' | keyof Definitions[Key]['defaults']> &
    Partial<EntityRecord<Key>>;
}[Name] & { id: string };

/**
 * Returns exactly the fields of `entity`, not yet validated. An optional field that `input` omits, and every
 * server-owned field, takes its value from `storedRecord` or else from the entity's defaults.
 */
export function completeRecord<Name extends EntityName>(
  entity: Name,
  input: object,
  storedRecord: EntityRecord<Name> | undefined,
): EntityRecord<Name> {
  type Fields = Record<string, unknown>;
  const definition: { schema: { fields: object }; defaults: Fields; serverOwnedFields?: readonly string[] } =
    ENTITY_DEFINITIONS[entity];
  const fallbackFields = (storedRecord as Fields | undefined) ?? definition.defaults;
  const record: Fields = {};
  for (const field of Object.keys(definition.schema.fields)) {
    const value = definition.serverOwnedFields?.includes(field) ? undefined : (input as Fields)[field];
    record[field] = value === undefined && field in definition.defaults ? fallbackFields[field] : value;
  }
  return record as unknown as EntityRecord<Name>;
}
