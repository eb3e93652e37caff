import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/support/test-server';
import { seedDatabase } from './seed-database';

const { databaseUrl, signIn } = await createTestServer();

it('seeds the demo user once when two servers start together', async () => {
  await Promise.all([seedDatabase(databaseUrl), seedDatabase(databaseUrl)]);
  expect((await (await signIn('Demo')).requestBody('GET', '/groups')).groups).toHaveLength(1);
});
