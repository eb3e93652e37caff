import { randomUUID } from 'node:crypto';
import { buildPayment, buildSharedExpense, createApiGroup } from '../../support/groups';
import * as records from '../../support/records';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** One valid record of every entity. */
export function buildChanges(userId) {
  const buildBase = (id = randomUUID()) => ({ id, updatedAt: TIMESTAMP, deleted: false });
  const templateChanges = [{ template: records.buildTemplate(), afterDate: '2027-02-01', updatedAt: TIMESTAMP }];
  return {
    preferences: [buildBase(userId)],
    categories: [records.buildCategory()],
    movements: [records.buildMovement()],
    recurringRules: [records.buildRule({ templateChanges, installmentCount: 3 })],
    debts: [records.buildDebt()],
    budgets: [{ ...buildBase(), amountMinor: 100, currency: 'ARS' }],
    tasks: [records.buildTask({ repeat: 'monthly', status: 'done' })],
    noteFolders: [{ ...buildBase(), name: 'Home', color: '#2557D6' }],
    notes: [records.buildNote({ baseUpdatedAt: null, baseTextHash: null })],
    walks: [records.buildWalk({ points: [{ lat: -34.6, lng: -58.4, t: 0 }] })],
    mealEntries: [records.buildMealEntry()],
  };
}

export function buildGroupImport(memberCount = 2) {
  const members = Array.from({ length: memberCount }, (_, index) => ({ id: randomUUID(), guestName: `M${index}` }));
  const netsMinor = members.map((_, index) => [50, -50][index] ?? 0);
  const rows = [{ date: '2027-01-01', description: 'Taxi', isPayment: false, costMinor: 100, netsMinor }];
  return { id: randomUUID(), name: 'Trip', currency: 'ARS', ownMemberIndex: 0, members, rows };
}

async function createGroupRequest(route, user, otherUser) {
  const group = await createApiGroup(user, ['Debtor', 'Settled', 'Claimed']);
  const [ownerId, debtorId, settledId, claimedId] = group.memberIds;
  const expense = await group.addExpense(ownerId, 1_000, [ownerId, debtorId]);
  const payment = await group.addPayment(debtorId, ownerId, 100);
  const joinRequest = { headers: otherUser.headers, body: { code: group.joinCode, guestMemberId: claimedId } };
  if (route.endsWith('/claim')) await otherUser.requestBody('POST', '/groups/join', joinRequest.body);

  const buildExpense = (splitMode, share) =>
    buildSharedExpense(ownerId, 100, [], { splitMode, participants: [{ memberId: debtorId, ...share }] });
  const page = { query: { cursor: '2027-01-02_9' } };
  const request = {
    'GET /groups': {},
    'POST /groups': { body: { id: randomUUID(), name: 'Flat', currency: 'USD', joinCode: group.joinCode } },
    'POST /groups/import': { body: buildGroupImport() },
    'POST /groups/join': joinRequest,
    'POST /groups/join/preview': joinRequest,
    'GET /groups/expenses': { query: { ...page.query, q: 'dinner' } },
    'GET …': {},
    'GET …/totals': {},
    'PATCH …': { body: { name: 'Flat' } },
    'DELETE …': { parameters: { groupId: (await createApiGroup(user)).id } },
    'POST …/join-code': {},
    'PATCH …/membership': { body: { paymentAlias: 'mi.alias', countsShareAsSpending: true, shareCategoryId: null } },
    'POST …/members': { body: { id: randomUUID(), guestName: 'Ana' } },
    'PATCH …/members/:id': { id: settledId, body: { guestName: 'Ana' } },
    'DELETE …/members/:id': { id: settledId },
    'DELETE …/members/:id/claim': { id: claimedId },
    'GET …/activities': { query: { cursor: '99' } },
    'GET …/entries': page,
    'GET …/expenses': page,
    'POST …/expenses': { body: buildExpense('percent', { basisPoints: 10_000 }) },
    'GET …/expenses/:id': { id: expense.id },
    'PUT …/expenses/:id': { id: expense.id, body: { ...buildExpense('exact', { shareMinor: 100 }), version: 1 } },
    'DELETE …/expenses/:id': { id: expense.id, query: { version: '1' } },
    'GET …/payments': page,
    'POST …/payments': { body: buildPayment(debtorId, ownerId, 100) },
    'GET …/payments/:id': { id: payment.id },
    'DELETE …/payments/:id': { id: payment.id },
  }[route.replace('/groups/:groupId', '…')];
  const parameters = route.includes(':') ? { groupId: group.id, ...(request?.id && { id: request.id }) } : {};
  return request && { parameters, ...request };
}

/** Returns a request that `route` accepts, for a new user with the data that it needs. */
export async function createValidRequest(route, signIn) {
  const user = await signIn();
  const since = '2020-01-01T00:00:00.000000Z';
  const request = route.includes('/groups')
    ? await createGroupRequest(route, user, await signIn())
    : {
        'GET /health': {},
        'GET /.well-known/assetlinks.json': {},
        'GET /.well-known/apple-app-site-association': {},
        'GET /auth/google': {},
        'POST /auth/google': { body: { idToken: 'dev:Ana', nonceVerifier: 'n', language: 'es', timeZone: 'UTC' } },
        'POST /auth/sign-out': {},
        'DELETE /account': {},
        'GET /rates/latest': {},
        'GET /foods': { query: { q: 'pan', language: 'es' } },
        'POST /calendar/link': { body: { code: 'c', codeVerifier: 'v', redirectUri: 'r' } },
        'DELETE /calendar/link': {},
        'POST /sync/push': { body: { deviceId: 'phone', changes: buildChanges(user.id) } },
        'GET /sync/pull': { query: { since } },
        'GET /sync/events': { query: { since, groupsVersion: '-1' } },
      }[route];
  if (!request) throw new Error(`createValidRequest has no request for route=${route}`);
  return { headers: user.headers, ...request };
}
