import { guestNameSchema, guestSchema, joinRequestSchema, membershipSchema, validateValue } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { readSnapshot } from '../database/connection';
import { runUserTransaction } from '../database/user-transaction';
import { toGroupDetail } from './group-state';
import { joinGroup, previewJoin } from './join';
import { addGuests, removeMember, renameGuest, undoGuestClaim, updateMembership } from './members';
import { createWriteHandler, GROUP_ROUTE_OPTIONS } from './route-handlers';

/** Previewing and joining share one counter per user, because either reveals whether a code exists. */
const JOIN_ROUTE_OPTIONS = {
  ...GROUP_ROUTE_OPTIONS,
  config: { rateLimit: { max: 20, timeWindow: 10 * 60_000, groupId: 'join' } },
};

export function registerMemberRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, getNowMs } = context;
  server.post('/groups/join/preview', JOIN_ROUTE_OPTIONS, ({ userId, body }) => {
    const { code } = validateValue(joinRequestSchema, body);
    return readSnapshot(database, (snapshot) => previewJoin(snapshot, userId, code));
  });
  server.post('/groups/join', JOIN_ROUTE_OPTIONS, ({ userId, body }) => {
    const joinRequest = validateValue(joinRequestSchema, body);
    return runUserTransaction(database, userId, (transaction) =>
      joinGroup(transaction, userId, joinRequest, getNowMs()),
    );
  });

  server.post(
    '/groups/:groupId/members',
    GROUP_ROUTE_OPTIONS,
    createWriteHandler(context, async (writer, { body }) => {
      const guest = validateValue(guestSchema, body);
      await addGuests(writer, [guest]);
      return toGroupDetail(writer).members.find(({ id }) => id === guest.id);
    }),
  );
  server.patch(
    '/groups/:groupId/members/:id',
    GROUP_ROUTE_OPTIONS,
    createWriteHandler(context, (writer, { params, body }) =>
      renameGuest(writer, params.id, validateValue(guestNameSchema, body).guestName.trim()),
    ),
  );
  server.delete(
    '/groups/:groupId/members/:id',
    createWriteHandler(context, (writer, { params }) => removeMember(writer, params.id)),
  );
  server.delete(
    '/groups/:groupId/members/:id/claim',
    createWriteHandler(context, (writer, { params }) => undoGuestClaim(writer, params.id)),
  );
  server.patch(
    '/groups/:groupId/membership',
    GROUP_ROUTE_OPTIONS,
    createWriteHandler(context, (writer, { body }) => updateMembership(writer, validateValue(membershipSchema, body))),
  );
}
