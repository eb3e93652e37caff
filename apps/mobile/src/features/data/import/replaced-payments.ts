import type { Movement, RecordInput } from '@libreta/domain';
import { getReplacementMarkerId, type DatedAmount } from '@libreta/domain/import';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { movements, type Reader } from '../../../database';
import type { RecordWriter } from '../../../sync';

// A card payment that the purchases of an import replace is a tombstone. A marker links the two: a deleted copy of the
// payment under that import's id. Tombstones sync, so any device can undo the replacement.

export interface ReplacedPayment extends DatedAmount, Pick<Movement, 'id' | 'importId'> {
  statementImportId: string;
}

export async function replacePayment(
  writer: RecordWriter,
  payment: RecordInput<'movements'>,
  statementImportId: string,
): Promise<void> {
  const tombstones = await writer.saveRecords('movements', [{ ...payment, deleted: true }]);
  const markers = tombstones.map((tombstone) => ({
    ...tombstone,
    id: getReplacementMarkerId(tombstone, statementImportId),
    importId: statementImportId,
    recurringRuleId: null,
    debtId: null,
  }));
  await writer.saveRecords('movements', markers);
}

export async function listReplacedPayments(reader: Reader): Promise<ReplacedPayment[]> {
  const markers = alias(movements, 'markers');
  const { id, updatedAt, importId, date, type, currency, amountMinor, createdAt } = movements;
  const pairs = await reader
    .select({
      id,
      updatedAt,
      importId,
      date,
      type,
      currency,
      amountMinor,
      markerId: markers.id,
      statementImportId: sql<string>`${markers.importId}`,
    })
    .from(movements)
    .innerJoin(
      markers,
      and(
        eq(markers.date, date),
        eq(markers.createdAt, createdAt),
        eq(markers.amountMinor, amountMinor),
        ne(markers.id, id),
      ),
    )
    .where(and(eq(movements.deleted, true), eq(markers.deleted, true), isNotNull(markers.importId)));
  return pairs.filter((pair) => pair.markerId === getReplacementMarkerId(pair, pair.statementImportId));
}

/** Restores the payments that the import `importId` replaced, and makes the deletion of its own replaced ones final. */
export async function undoReplacements(writer: RecordWriter, importId: string): Promise<void> {
  for (const payment of await listReplacedPayments(writer.transaction)) {
    if (payment.statementImportId !== importId && payment.importId !== importId) continue;
    await writer.updateRecord('movements', payment.id, { deleted: payment.importId === importId });
  }
}
