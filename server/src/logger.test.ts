import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { buildMovement } from '../../test/support/records';
import { createTestServer } from '../../test/support/test-server';
import { createLogger } from './logger';

const logLines = [];
const { database, signIn } = await createTestServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});

it('logs a failed query by route and code, without the token or user text', async () => {
  const user = await signIn();
  await database.execute(sql`alter table movements add check (note = '')`);
  const changes = { movements: [buildMovement({ note: 'private\n    at private' })] };
  const response = await user.sendRequest('POST', '/sync/push?q=private', { deviceId: 'phone', changes });

  expect(response).toMatchObject({ status: 500, body: { code: 'server_error' } });
  const output = logLines.join('') + JSON.stringify(response);
  expect(output).toMatch(/"route":"\/sync\/push"[^]*"code":"23514"/);
  expect(output).not.toContain('private');
  expect(output).not.toContain(user.session.token);
});
