import { groupNameSchema, newGroupSchema, validateValue } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { runUserTransaction } from '../database/user-transaction';
import { registerEntryRoutes } from './entry-routes';
import { createGroup, deleteGroup, renameGroup, replaceJoinCode } from './group-lifecycle';
import { listGroupSummaries, toGroupDetail } from './group-state';
import { registerMemberRoutes } from './member-routes';
import { readActivityPage } from './read-entries';
import { createReadHandler, createWriteHandler, GROUP_ROUTE_OPTIONS } from './route-handlers';

export function registerGroupRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, getNowMs } = context;
  server.get('/groups', async ({ userId }) => ({ groups: await listGroupSummaries(database, userId) }));
  server.post('/groups', GROUP_ROUTE_OPTIONS, ({ userId, body }) => {
    const input = validateValue(newGroupSchema, body);
    return runUserTransaction(database, userId, (transaction) =>
      createGroup(transaction, userId, input, getNowMs(), toGroupDetail),
    );
  });

  server.get('/groups/:groupId', createReadHandler(context, toGroupDetail));
  server.patch(
    '/groups/:groupId',
    GROUP_ROUTE_OPTIONS,
    createWriteHandler(context, (writer, { body }) =>
      renameGroup(writer, validateValue(groupNameSchema, body).name.trim()),
    ),
  );
  server.delete('/groups/:groupId', createWriteHandler(context, deleteGroup));
  server.post(
    '/groups/:groupId/join-code',
    createWriteHandler(context, async (writer) => {
      writer.requireOwner();
      await replaceJoinCode(writer);
      await writer.logActivity('join_code_replaced');
      return { joinCode: writer.group.joinCode };
    }),
  );
  server.get(
    '/groups/:groupId/activities',
    createReadHandler(context, ({ group }, { query }, snapshot) =>
      readActivityPage(snapshot, group.id, String(query.cursor ?? '')),
    ),
  );

  registerMemberRoutes(server, context);
  registerEntryRoutes(server, context);
}
