import {
  CURRENCIES,
  isCalendarDate,
  MOVEMENT_TYPES,
  type Currency,
  type DateRange,
  type MovementType,
} from '@libreta/domain';

/** The `categoryId` that matches movements whose category is absent or deleted. */
export const NO_CATEGORY_ID = 'none';

/** The field names are also the query parameters of `/movements`. */
export interface MovementFilter extends Partial<DateRange> {
  type?: MovementType;
  currency?: Currency;
  categoryId?: string;
  searchText?: string;
}

export const EMPTY_FILTER: Record<keyof MovementFilter, undefined> = {
  type: undefined,
  currency: undefined,
  categoryId: undefined,
  startDate: undefined,
  endDate: undefined,
  searchText: undefined,
};

/** Reads a filter from URL parameters, leaving out any that is malformed. */
export function parseMovementFilter(parameters: Record<string, unknown>): MovementFilter {
  const readText = (value: unknown): string | undefined => (typeof value === 'string' && value) || undefined;
  const readDate = (value: unknown): string | undefined =>
    isCalendarDate(readText(value) ?? '') ? readText(value) : undefined;
  return {
    type: MOVEMENT_TYPES.find((type) => type === parameters.type),
    currency: CURRENCIES.find((currency) => currency === parameters.currency),
    categoryId: readText(parameters.categoryId),
    startDate: readDate(parameters.startDate),
    endDate: readDate(parameters.endDate),
    searchText: readText(parameters.searchText),
  };
}
