import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { PagedQueryResult } from '../../state';
import { useOpenDebts, type DatedDebt } from '../debts';
import { canMatchDebts, type MovementFilter } from './movement-filter';
import { useMovementPages } from './queries';
import type { ListedMovement } from './read-movements';

export type LedgerEntry = ListedMovement | DatedDebt;

/** The movements that match `filter`, with the open debts among them as entries of type `debt`, newest first. */
export function useLedgerEntries(filter: MovementFilter): PagedQueryResult<LedgerEntry> {
  const includesDebts = canMatchDebts(filter);
  const movementQuery = useMovementPages(filter);
  const debtQuery = useOpenDebts(includesDebts ? filter : skipToken);
  const { data: movements, hasNextPage } = movementQuery;
  const debts = debtQuery.data;

  const data = useMemo(() => {
    if (!includesDebts) return movements;
    if (!movements || !debts) return undefined;
    // A debt older than the loaded pages is left for the page that reaches its date.
    const oldestDate = (hasNextPage && movements.at(-1)?.date) || '';
    const entries = [...debts.filter(({ date }) => date >= oldestDate), ...movements];
    return entries.sort((first, second) => second.date.localeCompare(first.date));
  }, [includesDebts, movements, debts, hasNextPage]);
  const { error, refetch } = includesDebts && debtQuery.error ? debtQuery : movementQuery;
  return { ...movementQuery, data, error, refetch };
}
