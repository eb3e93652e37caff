import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { readSnapshot, runTransaction, type QueryRunner } from '../database/connection';
import { readGroupState, type GroupState } from './group-state';
import { GroupWriter } from './group-writer';

/** Above the largest valid body, an expense with 100 participants. */
export const GROUP_ROUTE_OPTIONS = { bodyLimit: 32 * 1024 };

/** `id` is the member or entry of a nested route. */
type GroupRequest = FastifyRequest<{
  Params: { groupId: string; id: string };
  Querystring: { cursor?: unknown; version?: unknown };
}>;

type GroupHandler = (request: GroupRequest, reply: FastifyReply) => Promise<unknown>;

/** Runs `read` on one snapshot, after checking that the caller is a current member. */
export function createReadHandler(
  { database }: ServerContext,
  read: (state: GroupState, request: GroupRequest, snapshot: QueryRunner) => unknown,
): GroupHandler {
  return (request) =>
    readSnapshot(database, async (snapshot) =>
      read(await readGroupState(snapshot, request.userId, request.params.groupId), request, snapshot),
    );
}

/** Runs `write` under the group's lock, after the same check. Without a result the response is a 204. */
export function createWriteHandler(
  { database, getNowMs }: ServerContext,
  write: (writer: GroupWriter, request: GroupRequest) => Promise<unknown>,
): GroupHandler {
  return async (request, reply) => {
    const { userId, params } = request;
    const result = await runTransaction(database, (transaction) =>
      GroupWriter.runLocked(transaction, userId, params.groupId, getNowMs(), (writer) => write(writer, request)),
    );
    return result ?? reply.code(204).send();
  };
}
