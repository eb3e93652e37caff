import { expect, it } from 'vitest';
import { createApiGroup } from '../../../test/support/groups';
import { buildDebt, buildMovement, buildNote, buildRule, buildTask } from '../../../test/support/records';
import { createTestServer } from '../../../test/support/test-server';
import { calendarLinks } from '../calendar/tables';
import { encryptToken } from '../calendar/token-cipher';

const revokedTokens = [];
const { signIn, database, dependencies, runJobs } = await createTestServer({
  calendarClient: { revokeGrant: async (refreshToken) => void revokedTokens.push(refreshToken) },
});

/** Tables that hold no personal row. Any other table must cascade from `users`. */
const SHARED_TABLE_NAMES = [
  'deleted_users',
  'exchange_rates',
  'group_activities',
  'group_entries',
  'group_members',
  'groups',
  'rate_limit_counters',
  'restores',
];

async function listTables() {
  const { rows } = await database.$client.query(`
    select relname as name, relname = 'users' or exists (
      select from pg_constraint where conrelid = pg_class.oid and confrelid = 'users'::regclass and confdeltype = 'c'
    ) as "isCascading"
    from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') order by relname
  `);
  return rows;
}

async function listTablesContaining(text) {
  const tableNames = [];
  for (const { name } of await listTables()) {
    const { rowCount } = await database.$client.query(
      `select from "${name}" as record where strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

it('cascades from the user to every table of the schema that is not declared as shared', async () => {
  const tables = await listTables();
  expect(tables.filter(({ isCascading }) => !isCascading).map(({ name }) => name)).toEqual(SHARED_TABLE_NAMES);
});

it('keeps only the retired id, ends every session and revokes the calendar grant', async () => {
  const [user, otherUser] = await Promise.all([signIn(), signIn()]);
  const otherSession = await signIn(user.name);
  for (const owner of [user, otherUser]) {
    await owner.seedRecords({
      movements: [buildMovement()],
      recurringRules: [buildRule()],
      debts: [buildDebt()],
      tasks: [buildTask()],
      notes: [buildNote()],
    });
    const group = await createApiGroup(owner, ['Guest']);
    await owner.requestBody('PATCH', `${group.path}/membership`, { countsShareAsSpending: true });
  }
  const encryptedRefreshToken = encryptToken(dependencies.tokenEncryptionKey, `dev:${user.name}`, 'refresh-token');
  await database.insert(calendarLinks).values({ userId: user.id, encryptedRefreshToken });
  const expectedTableNames = await listTablesContaining(otherUser.id);
  expect(expectedTableNames).toEqual(expect.arrayContaining(['sessions', 'movements', 'group_members']));

  expect((await user.sendRequest('DELETE', '/account')).status).toBe(204);
  await runJobs();
  expect(await listTablesContaining(user.id)).toEqual(['deleted_users']);
  expect(await listTablesContaining(user.name)).toEqual([]);
  expect(await listTablesContaining(otherUser.id)).toEqual(expectedTableNames);
  expect((await otherSession.sendRequest('GET', '/sync/pull')).status).toBe(401);
  expect(revokedTokens).toEqual(['refresh-token']);
  expect(await (await signIn(user.name)).pullRecords('movements')).toEqual([]);
});

it('turns a membership into a guest that cannot be taken over, keeps the balances and passes the group on', async () => {
  const [owner, successor, laterMember, nonMember] = await Promise.all([signIn(), signIn(), signIn(), signIn()]);
  const group = await createApiGroup(owner, ['Guest', successor, laterMember]);
  await group.addExpense(group.memberIds[0], 400);
  await owner.requestBody('PATCH', `${group.path}/membership`, { paymentAlias: 'owner.alias' });
  const { settlement } = await group.readDetail();
  await owner.requestBody('DELETE', '/account');

  expect(await group.readDetail(successor)).toMatchObject({
    settlement,
    members: [
      { userId: null, name: owner.name, role: 'member', netMinor: 300, paymentAlias: '' },
      { role: 'member', netMinor: -100 },
      { userId: successor.id, role: 'owner', netMinor: -100 },
      { role: 'member', netMinor: -100 },
    ],
  });
  const claim = { code: group.joinCode, guestMemberId: group.memberIds[0] };
  expect((await nonMember.sendRequest('POST', '/groups/join', claim)).body.code).toBe('guest_unavailable');

  await Promise.all([successor, laterMember].map((user) => user.requestBody('DELETE', '/account')));
  expect(await listTablesContaining(group.id)).toEqual([]);
});

it('answers account_deleted only to a token that was issued to a deleted account', async () => {
  const [user, otherUser] = await Promise.all([signIn(), signIn()]);
  const pollingDevice = await signIn(user.name);
  const { nextCursor } = await user.requestBody('GET', '/sync/pull');
  const { groupsVersion } = await user.requestBody('GET', '/sync/events?groupsVersion=-1');
  const longPoll = pollingDevice.sendRequest('GET', `/sync/events?since=${nextCursor}&groupsVersion=${groupsVersion}`);
  await otherUser.requestBody('POST', '/auth/sign-out');
  await user.requestBody('DELETE', '/account');
  await signIn(user.name);

  const expectedResponse = { status: 401, body: { code: 'account_deleted' } };
  expect(await longPoll).toMatchObject(expectedResponse);
  expect(await user.sendRequest('DELETE', '/account')).toMatchObject(expectedResponse);
  const revokedToken = otherUser.session.token;
  for (const token of [revokedToken, revokedToken.replace(otherUser.id, user.id), user.id, '']) {
    otherUser.headers.authorization = `Bearer ${token}`;
    expect((await otherUser.sendRequest('GET', '/sync/pull')).body.code).toBe('unauthorized');
  }
});
