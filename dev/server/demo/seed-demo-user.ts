import { hash, randomUUID } from 'node:crypto';
import {
  DEFAULT_TIME_ZONE,
  getDateInTimeZone,
  type PullResponse,
  type PushResponse,
  type Session,
} from '@libreta/domain';
import { createApiClient } from '@libreta/mobile/src/sync/api-client';
import { SEED_TIMEOUT_MS, type DemoContext, type DemoRecords } from './demo-context';
import { createDemoGroup } from './demo-group';
import { buildDemoHealth } from './demo-health';
import { buildDemoMoney } from './demo-money';
import { buildDemoPlans } from './demo-plans';

/** Gives the test user `userName` a year in Buenos Aires that ends today, unless that user already has movements. */
export async function seedDemoUser(serverUrl: string, userName = 'Demo'): Promise<void> {
  const body = { idToken: `dev:${userName}`, language: 'es' };
  const { token, user } = await createApiClient({ serverUrl, fetch }).request<Session>('POST', '/auth/google', {
    body,
  });
  const api = createApiClient({ serverUrl, fetch, token });
  if ((await api.request<PullResponse>('GET', '/sync/pull')).changes.movements) return;

  let drawCount = 0;
  const context: DemoContext = {
    today: getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE),
    drawInteger: (min, max) => min + (hash('sha256', String(drawCount++), 'buffer').readUInt32BE() % (max - min + 1)),
    api,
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
  const { rejectedRecords } = await api.request<PushResponse>('POST', '/sync/push', {
    body: { deviceId: 'demo', changes },
    timeoutMs: SEED_TIMEOUT_MS,
  });
  if (rejectedRecords.length > 0) throw new Error(`Demo records were rejected: ${JSON.stringify(rejectedRecords)}`);
  await createDemoGroup(context);
}
