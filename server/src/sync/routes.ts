import { createRequiredTextField, MAX_SYNC_BYTES, MAX_SYNC_RECORD_COUNT, validateValue } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import { mixed, object } from 'yup';
import type { ServerContext } from '../context';
import { HttpError } from '../http/http-error';
import { parseCursor } from './cursor';
import { registerEventsRoute } from './events-route';
import { createPullPageReader } from './pull';
import { applyPush, type ReceivedPush } from './push';

function isChangeLists(value: unknown): value is ReceivedPush['changes'] {
  return (
    typeof value === 'object' && value !== null && !Array.isArray(value) && Object.values(value).every(Array.isArray)
  );
}

const pushSchema = object({ deviceId: createRequiredTextField(64), changes: mixed(isChangeLists).defined() });

export async function registerSyncRoutes(server: FastifyInstance, context: ServerContext): Promise<void> {
  server.post('/sync/push', { bodyLimit: MAX_SYNC_BYTES }, (request) => {
    const push = validateValue(pushSchema, request.body);
    const recordCount = Object.values(push.changes).reduce((count, records) => count + records.length, 0);
    if (recordCount > MAX_SYNC_RECORD_COUNT) {
      const message = `A push holds at most ${MAX_SYNC_RECORD_COUNT} records, received ${recordCount}`;
      throw new HttpError(413, 'too_many_records', message);
    }
    return applyPush(context, request.userId, push);
  });

  const readPullPage = createPullPageReader(context);
  server.get<{ Querystring: { since?: unknown } }>('/sync/pull', async ({ userId, query }, reply) => {
    const pageJson = await readPullPage(userId, parseCursor(query.since));
    return reply.type('application/json').send(pageJson);
  });

  await registerEventsRoute(server, context);
}
