import { hash, randomUUID } from 'node:crypto';
import {
  DEFAULT_TIME_ZONE,
  getDateInTimeZone,
  type PullResponse,
  type PushResponse,
  type Session,
} from '@libreta/domain';
import type { DemoContext, DemoRecords } from './demo-context';
import { createDemoGroup } from './demo-group';
import { buildDemoHealth } from './demo-health';
import { buildDemoMoney } from './demo-money';
import { buildDemoPlans } from './demo-plans';

function createApiRequester(serverUrl: string, token = ''): DemoContext['requestApi'] {
  return async <Result>(method: string, path: string, body?: object) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
    return JSON.parse(text || 'null') as Result;
  };
}

/** Gives the test user `userName` a year in Buenos Aires that ends today, unless that user already has movements. */
export async function seedDemoUser(serverUrl: string, userName = 'Demo'): Promise<void> {
  const credentials = { idToken: `dev:${userName}`, language: 'es' };
  const { token, user } = await createApiRequester(serverUrl)<Session>('POST', '/auth/google', credentials);
  const requestApi = createApiRequester(serverUrl, token);
  if ((await requestApi<PullResponse>('GET', '/sync/pull')).changes.movements) return;

  let drawCount = 0;
  const context: DemoContext = {
    today: getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE),
    drawInteger: (min, max) => min + (hash('sha256', String(drawCount++), 'buffer').readUInt32BE() % (max - min + 1)),
    requestApi,
  };
  const updatedAt = new Date().toISOString();
  const records: DemoRecords = {
    preferences: [{ id: user.id, ownUsdArs: '1450.00', ownRateSetAt: updatedAt }],
    ...buildDemoMoney(context, user.id),
    ...buildDemoPlans(context),
    ...(await buildDemoHealth(context)),
  };
  const changes = Object.fromEntries(
    Object.entries(records).map(([entity, inputs]) => [
      entity,
      inputs.map((input) => ({ id: randomUUID(), updatedAt, deleted: false, ...input })),
    ]),
  );
  const { rejectedRecords } = await requestApi<PushResponse>('POST', '/sync/push', { deviceId: 'demo', changes });
  if (rejectedRecords.length > 0) throw new Error(`Demo records were rejected: ${JSON.stringify(rejectedRecords)}`);
  await createDemoGroup(context);
}
