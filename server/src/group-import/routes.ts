import { validateValue } from '@libreta/domain';
import { createImportedEntries, groupImportSchema, type GroupImport } from '@libreta/domain/import';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { runUserTransaction } from '../database/user-transaction';
import { createGroup } from '../groups/group-lifecycle';
import { toGroupDetail } from '../groups/group-state';
import type { GroupWriter } from '../groups/group-writer';
import { addGuests } from '../groups/members';
import { importEntries } from '../groups/write-entries';

const ROUTE_OPTIONS = { bodyLimit: 4 * 1024 * 1024, config: { rateLimit: { max: 30, timeWindow: 10 * 60_000 } } };

async function populateGroup(writer: GroupWriter, input: GroupImport): Promise<void> {
  const { members, ownMemberIndex } = input;
  const memberIds = members.map(({ id }, index) => (index === ownMemberIndex ? writer.actor.id : id));
  const entries = createImportedEntries(input, memberIds);
  await addGuests(
    writer,
    members.filter((_, index) => index !== ownMemberIndex),
  );
  await importEntries(writer, entries);
}

/** Creates a group with its guests and history in one transaction. A repeated request returns the existing group. */
export function registerGroupImportRoute(server: FastifyInstance, { database, getNowMs }: ServerContext): void {
  server.post('/groups/import', ROUTE_OPTIONS, ({ userId, body }) => {
    const input = validateValue(groupImportSchema, body);
    return runUserTransaction(database, userId, (transaction) =>
      createGroup(transaction, userId, input, getNowMs(), async (writer, isNewGroup) => {
        if (isNewGroup) await populateGroup(writer, input);
        return toGroupDetail(writer);
      }),
    );
  });
}
