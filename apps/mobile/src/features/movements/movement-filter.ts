import {
  CURRENCIES,
  isCalendarDate,
  TRANSFER_TYPES,
  type Currency,
  type DateRange,
  type Language,
  type MovementType,
} from '@libreta/domain';

/** The `categoryId` that matches movements whose category is absent or deleted. */
export const NO_CATEGORY_ID = 'none';

/** The options of the type filter, and the movement types that each matches. */
export const TYPE_GROUPS = {
  expense: ['expense'],
  income: ['income'],
  saving: ['saving'],
  debt: ['debt'],
  ...TRANSFER_TYPES,
} satisfies Record<string, readonly MovementType[]>;
export type TypeGroup = keyof typeof TYPE_GROUPS;

export const TYPE_GROUP_NAMES = Object.keys(TYPE_GROUPS) as TypeGroup[];

/** The field names are also the query parameters of `/movements`. */
export interface FilterParameters extends Partial<DateRange> {
  type?: TypeGroup;
  currency?: Currency;
  categoryId?: string;
  searchText?: string;
}

export interface MovementFilter extends FilterParameters {
  /** Makes `searchText` also match the label that the row of a transfer shows in this language. */
  language?: Language;
}

export const EMPTY_FILTER: Record<keyof FilterParameters, undefined> = {
  type: undefined,
  currency: undefined,
  categoryId: undefined,
  startDate: undefined,
  endDate: undefined,
  searchText: undefined,
};

/** Open debts are listed under the type `debt`, and have no category. */
export function canMatchDebts({ type = 'debt', categoryId }: MovementFilter): boolean {
  return type === 'debt' && !categoryId;
}

/** Reads a filter from URL parameters, leaving out any that is malformed. */
export function parseMovementFilter(parameters: Record<string, unknown>): FilterParameters {
  const readText = (value: unknown): string | undefined => (typeof value === 'string' && value) || undefined;
  const readDate = (value: unknown): string | undefined =>
    isCalendarDate(readText(value) ?? '') ? readText(value) : undefined;
  return {
    type: TYPE_GROUP_NAMES.find((type) => type === parameters.type),
    currency: CURRENCIES.find((currency) => currency === parameters.currency),
    categoryId: readText(parameters.categoryId),
    startDate: readDate(parameters.startDate),
    endDate: readDate(parameters.endDate),
    searchText: readText(parameters.searchText),
  };
}

/** Returns the address of the Movements list with `parameters`. `parseMovementFilter` inverts it. */
export function getMovementsPath(parameters: FilterParameters): string {
  const entries = Object.entries(parameters).filter((entry): entry is [string, string] => Boolean(entry[1]));
  return `/movements?${new URLSearchParams(entries)}`;
}
