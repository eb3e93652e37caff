import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildPayment, buildSharedExpense, createApiGroup } from '../../../test/support/groups';
import { createTestServer } from '../../../test/support/test-server';
import { runTransaction } from '../database/connection';
import { GroupWriter } from './group-writer';
import { addGuests } from './members';
import { registerGroupRoutes } from './routes';

const { signIn, database, clock } = await createTestServer();
const createUsers = (userCount) => Promise.all(Array.from({ length: userCount }, () => signIn()));
const requestErrorCode = async (user, ...request) => (await user.sendRequest(...request)).body?.code;

describe('access', async () => {
  const routes = [];
  const recordRoute = (_, method) => (url) => routes.push([method.toUpperCase(), url]);
  registerGroupRoutes(new Proxy({}, { get: recordRoute }), {});
  const [owner, removedUser, nonMember] = await createUsers(3);
  const group = await createApiGroup(owner, ['Guest', removedUser]);
  const [ownerId, guestId, removedId] = group.memberIds;
  const expense = await group.addExpense(ownerId, 100, [guestId]);
  const payment = await group.addPayment(guestId, ownerId, 100);
  await owner.requestBody('DELETE', `${group.path}/members/${removedId}`);
  const expectedDetail = await group.readDetail();

  it.each(routes.filter(([, url]) => url.includes(':groupId')))(
    'answers %s %s with 404 to a non-member and a removed member',
    async (method, url) => {
      const id = url.includes('expenses') ? expense.id : url.includes('payments') ? payment.id : guestId;
      const body = { ...expense, ...buildPayment(guestId, ownerId, 5), name: 'New', guestName: 'New' };
      const path = url.replace(':groupId', group.id).replace(':id', id);
      for (const user of [nonMember, removedUser]) {
        const response = await user.sendRequest(method, path, method.startsWith('P') ? body : undefined);
        expect(response).toMatchObject({ status: 404, body: { code: 'group_not_found' } });
      }
      expect(await group.readDetail()).toEqual(expectedDetail);
    },
  );

  it('reveals nothing through the list, the replaced code, a reused id or a malformed id', async () => {
    expect(await removedUser.requestBody('GET', '/groups')).toEqual({ groups: [] });
    expect(await requestErrorCode(removedUser, 'POST', '/groups/join', { code: group.joinCode })).toBe(
      'join_code_unknown',
    );
    expect(await requestErrorCode(nonMember, 'POST', '/groups', { id: group.id, name: 'Mine', currency: 'ARS' })).toBe(
      'group_not_found',
    );
    expect(await requestErrorCode(owner, 'GET', '/groups/abc')).toBe('group_not_found');
  });
});

it('keeps a requested join code unless it is taken, and creates a repeated id once', async () => {
  const owner = await signIn();
  const body = { id: randomUUID(), name: 'Flat', currency: 'USD', joinCode: 'ABCD2345' };
  await Promise.all([owner.requestBody('POST', '/groups', body), owner.requestBody('POST', '/groups', body)]);
  expect(await owner.requestBody('GET', `/groups/${body.id}`)).toMatchObject({
    ...body,
    members: [{ userId: owner.id, name: owner.name, role: 'owner', netMinor: 0 }],
  });
  expect((await owner.requestBody('POST', '/groups', { ...body, id: randomUUID() })).joinCode).not.toBe(body.joinCode);
});

it('limits previews and joins together', async () => {
  const user = await signIn();
  const codes = [];
  for (let index = 0; index < 21; index++) {
    codes.push(
      await requestErrorCode(user, 'POST', index % 2 ? '/groups/join' : '/groups/join/preview', { code: 'ZZZZ ZZZZ' }),
    );
  }
  expect(codes).toEqual([...Array(20).fill('join_code_unknown'), 'rate_limited']);
});

it('never leaves a removed member with a net when removal races with an expense', async () => {
  const owner = await signIn();
  for (let runIndex = 0; runIndex < 8; runIndex++) {
    const group = await createApiGroup(owner, ['Guest']);
    const [ownerId, guestId] = group.memberIds;
    const requests = [
      ['DELETE', `${group.path}/members/${guestId}`],
      ['POST', `${group.path}/expenses`, buildSharedExpense(ownerId, 100, [guestId])],
    ];
    const codes = await Promise.all(
      (runIndex % 2 ? requests : requests.toReversed()).map((request) => requestErrorCode(owner, ...request)),
    );
    expect([
      { codes: ['member_has_balance'], nets: [100, -100] },
      { codes: ['member_removed'], nets: [0] },
    ]).toContainEqual({ codes: codes.filter(Boolean), nets: await group.readNets() });
  }
});

it('gives a guest to one of two claimants, and lets only the owner undo it', async () => {
  const [owner, ...claimants] = await createUsers(3);
  const group = await createApiGroup(owner, ['Carla']);
  const [ownerId, guestMemberId] = group.memberIds;
  await group.addExpense(ownerId, 100);
  const body = { code: group.joinCode.toLowerCase(), guestMemberId };
  expect((await claimants[0].requestBody('POST', '/groups/join/preview', body)).guests).toMatchObject([
    { name: 'Carla' },
  ]);
  const codes = await Promise.all(claimants.map((user) => requestErrorCode(user, 'POST', '/groups/join', body)));
  expect(codes.filter(Boolean)).toEqual(['guest_unavailable']);
  const claimant = claimants[codes.indexOf(undefined)];
  expect((await group.readDetail(claimant)).netMinor).toBe(-50);

  const claimPath = `${group.path}/members/${guestMemberId}/claim`;
  expect(await requestErrorCode(claimant, 'DELETE', claimPath)).toBe('owner_required');
  await owner.requestBody('DELETE', claimPath);
  const { members } = await group.readDetail();
  expect(members.slice(1)).toMatchObject([
    { name: 'Carla', userId: null, netMinor: -50 },
    { userId: claimant.id, netMinor: 0 },
  ]);
  expect((await owner.requestBody('GET', `${group.path}/activities`)).activities.slice(0, 2)).toMatchObject([
    { kind: 'claim_undone', actorMemberId: ownerId },
    { kind: 'guest_claimed', actorMemberId: members[2].id, details: { name: 'Carla' } },
  ]);
});

it('keeps a member who left named and at zero, and restores them when they rejoin', async () => {
  const [owner, member] = await createUsers(2);
  const group = await createApiGroup(owner, [member]);
  const [ownerId, memberId] = group.memberIds;
  const expense = await group.addExpense(ownerId, 100);
  const expensePath = `${group.path}/expenses/${expense.id}`;
  await group.addPayment(memberId, ownerId, 50);
  await member.requestBody('DELETE', `${group.path}/members/${memberId}`);
  expect((await group.readDetail()).formerMembers).toMatchObject([{ id: memberId, name: member.name }]);
  expect(await requestErrorCode(owner, 'PUT', expensePath, { ...expense, amountMinor: 200 })).toBe('member_removed');
  expect(await requestErrorCode(owner, 'DELETE', expensePath)).toBe('member_removed');
  await owner.requestBody('PUT', expensePath, { ...expense, description: 'Lunch' });
  expect((await member.requestBody('POST', '/groups/join', { code: group.joinCode })).membership.memberId).toBe(
    memberId,
  );
});

it('reserves deleting, replacing the code and removing an account holder for the owner', async () => {
  const [owner, member] = await createUsers(2);
  const group = await createApiGroup(owner, [member]);
  const [ownerPath, memberPath] = group.memberIds.map((id) => `${group.path}/members/${id}`);
  for (const request of [
    ['DELETE', group.path],
    ['POST', `${group.path}/join-code`],
    ['DELETE', ownerPath],
  ]) {
    expect(await requestErrorCode(member, ...request)).toBe('owner_required');
  }
  expect((await owner.requestBody('POST', `${group.path}/join-code`)).joinCode).not.toBe(group.joinCode);
  await owner.requestBody('DELETE', ownerPath);
  expect(await requestErrorCode(member, 'DELETE', memberPath)).toBe('last_account_holder');
  await member.requestBody('DELETE', group.path);
  expect(await member.requestBody('GET', '/groups')).toEqual({ groups: [] });
});

it('shows an alias only to a member who owes its holder, and announces each write', async () => {
  const [owner, debtor, otherMember] = await createUsers(3);
  const group = await createApiGroup(owner, [debtor, otherMember]);
  const { groupsVersion } = await debtor.requestBody('GET', '/sync/events');
  await group.addExpense(group.memberIds[0], 100, [group.memberIds[1]]);
  expect(await requestErrorCode(owner, 'PATCH', `${group.path}/membership`, { paymentAlias: 'ana' })).toBe(
    'payment_alias_invalid',
  );
  await owner.requestBody('PATCH', `${group.path}/membership`, { paymentAlias: 'ana.mate.mp' });
  expect((await group.readDetail(debtor)).members[0].paymentAlias).toBe('ana.mate.mp');
  expect((await group.readDetail(otherMember)).members[0].paymentAlias).toBe('');
  expect((await debtor.requestBody('GET', '/sync/events')).groupsVersion).toBe(groupsVersion + 2);
});

it('refuses member number 101', async () => {
  const [owner, user] = await createUsers(2);
  const group = await createApiGroup(owner);
  const [extraGuest, ...guests] = Array.from({ length: 100 }, () => ({ id: randomUUID(), guestName: 'Guest' }));
  await runTransaction(database, (transaction) =>
    GroupWriter.runLocked(transaction, owner.id, group.id, clock.nowMs, (writer) => addGuests(writer, guests)),
  );
  expect(await requestErrorCode(owner, 'POST', `${group.path}/members`, extraGuest)).toBe('too_many_members');
  expect(await requestErrorCode(user, 'POST', '/groups/join', { code: group.joinCode })).toBe('too_many_members');
});

it('refuses a repeated group or guest id whose content has changed', async () => {
  const owner = await signIn();
  const { id, path, memberIds } = await createApiGroup(owner, ['Bruno'], 'Trip');
  const guest = { id: memberIds[1], guestName: 'Bruno' };
  expect(await requestErrorCode(owner, 'POST', '/groups', { id, name: 'Trip', currency: 'USD' })).toBe('entry_exists');
  expect(await requestErrorCode(owner, 'POST', `${path}/members`, guest)).toBeUndefined();
  expect(await requestErrorCode(owner, 'POST', `${path}/members`, { ...guest, guestName: 'Eva' })).toBe('entry_exists');
});
