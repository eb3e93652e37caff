import { createNodeSqliteStorage } from '../../../../test/support/node-sqlite-storage';
import { openAccount } from './open-account';

const SESSION = { token: 'expired', user: { id: '00000000-0000-4000-8000-000000000001' } };

it.each([
  [false, [['unauthorized']]],
  [true, []],
])('ends the session on a 401 only while the account runs (isStopped=%s)', async (isStopped, expectedCalls) => {
  const endSession = jest.fn();
  const services = {
    serverUrl: '',
    fetch: async () => ({ status: 401, text: async () => '{"code":"unauthorized"}' }),
    sessionStorage: {},
    sqliteStorage: createNodeSqliteStorage(),
  };
  const { account } = await openAccount({ services, session: SESSION, endSession });
  if (isStopped) account.syncEngine.stop();
  await expect(account.api.request('GET', '/groups')).rejects.toMatchObject({ code: 'unauthorized' });
  await new Promise((resolve) => setTimeout(resolve));
  expect(endSession.mock.calls).toEqual(expectedCalls);
});
