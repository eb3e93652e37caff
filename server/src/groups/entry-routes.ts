import {
  createPaymentEntry,
  createTextField,
  expenseEditSchema,
  groupPaymentSchema,
  sharedExpenseSchema,
  validateValue,
} from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import type { ServerContext } from '../context';
import { getLiveEntry, matchGroupEntries, readEntryPage, toEntryResponse } from './read-entries';
import { readGroupTotals } from './read-totals';
import { createReadHandler, createWriteHandler, GROUP_ROUTE_OPTIONS } from './route-handlers';
import { searchExpenses } from './search-expenses';
import { addEntry, deleteEntry, editExpense, toExpenseEntry } from './write-entries';

const ENTRY_KINDS_BY_COLLECTION = { entries: undefined, expenses: 'expense', payments: 'payment' } as const;
const searchQuerySchema = object({ q: createTextField(10_000).optional(), cursor: string() });

export function registerEntryRoutes(server: FastifyInstance, context: ServerContext): void {
  for (const [collection, kind] of Object.entries(ENTRY_KINDS_BY_COLLECTION)) {
    server.get(
      `/groups/:groupId/${collection}`,
      createReadHandler(context, async ({ group }, { query }, snapshot) => {
        const cursor = String(query.cursor ?? '');
        const { entries, nextCursor } = await readEntryPage(snapshot, matchGroupEntries(group.id, kind), cursor);
        return { [collection]: entries.map(toEntryResponse), nextCursor };
      }),
    );
    if (!kind) continue;
    server.get(
      `/groups/:groupId/${collection}/:id`,
      createReadHandler(context, async ({ group }, { params }, snapshot) =>
        toEntryResponse(await getLiveEntry(snapshot, group.id, kind, params.id)),
      ),
    );
    server.delete(
      `/groups/:groupId/${collection}/:id`,
      createWriteHandler(context, (writer, { params, query }) =>
        deleteEntry(writer, kind, params.id, query.version === undefined ? undefined : Number(query.version)),
      ),
    );
  }

  server.get('/groups/expenses', ({ userId, query }) => {
    const { q = '', cursor = '' } = validateValue(searchQuerySchema, { ...(query as object) });
    return searchExpenses(context.database, userId, q, cursor);
  });

  server.get(
    '/groups/:groupId/totals',
    createReadHandler(context, (state, _request, snapshot) => readGroupTotals(snapshot, state)),
  );

  server.post(
    '/groups/:groupId/expenses',
    GROUP_ROUTE_OPTIONS,
    createWriteHandler(context, async (writer, { body }) =>
      toEntryResponse(await addEntry(writer, toExpenseEntry(writer, validateValue(sharedExpenseSchema, body)))),
    ),
  );
  server.put(
    '/groups/:groupId/expenses/:id',
    GROUP_ROUTE_OPTIONS,
    createWriteHandler(context, async (writer, { params, body }) =>
      toEntryResponse(await editExpense(writer, params.id, validateValue(expenseEditSchema, body))),
    ),
  );
  server.post(
    '/groups/:groupId/payments',
    GROUP_ROUTE_OPTIONS,
    createWriteHandler(context, async (writer, { body }) =>
      toEntryResponse(await addEntry(writer, createPaymentEntry(validateValue(groupPaymentSchema, body)))),
    ),
  );
}
