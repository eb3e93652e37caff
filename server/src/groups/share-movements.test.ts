import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createApiGroup } from '../../../test/support/groups';
import { createTestServer } from '../../../test/support/test-server';

const { signIn, runJobs } = await createTestServer();

async function createRentGroup() {
  const [user, roommate] = await Promise.all([signIn(), signIn()]);
  const group = await createApiGroup(user, [roommate]);
  const rent = await group.addExpense(group.memberIds[0], 60_000_000, group.memberIds, { description: 'Rent' });
  const updateMembership = (changes) => user.requestBody('PATCH', `${group.path}/membership`, changes);
  await updateMembership({ countsShareAsSpending: true });
  return { user, roommate, group, rent, updateMembership };
}

async function listLiveMovements(user) {
  await runJobs();
  return (await user.pullRecords('movements')).filter(({ deleted }) => !deleted);
}

it('keeps one movement per share in step with edits and deletions, and none for a payment', async () => {
  const { user, roommate, group, rent } = await createRentGroup();
  expect((await group.readDetail()).netMinor).toBe(30_000_000);
  await group.addPayment(group.memberIds[1], group.memberIds[0], 30_000_000);
  expect(await listLiveMovements(user)).toMatchObject([
    { type: 'expense', amountMinor: 30_000_000, note: 'Rent', groupId: group.id },
  ]);
  expect(await listLiveMovements(roommate)).toEqual([]);

  const rentPath = `${group.path}/expenses/${rent.id}`;
  await roommate.requestBody('PUT', rentPath, { ...rent, participants: rent.participants.slice(1) });
  expect(await listLiveMovements(user)).toEqual([]);
  await roommate.requestBody('PUT', rentPath, { ...rent, amountMinor: 700, date: '2027-02-01' });
  expect(await listLiveMovements(user)).toMatchObject([{ amountMinor: 350, date: '2027-02-01' }]);
  await roommate.requestBody('DELETE', rentPath);
  expect(await listLiveMovements(user)).toEqual([]);
});

it('follows the switch and the category', async () => {
  const { user, updateMembership } = await createRentGroup();
  const [movement] = await listLiveMovements(user);
  await updateMembership({ countsShareAsSpending: false });
  expect(await listLiveMovements(user)).toEqual([]);
  const shareCategoryId = randomUUID();
  await updateMembership({ countsShareAsSpending: true, shareCategoryId });
  expect(await listLiveMovements(user)).toMatchObject([{ id: movement.id, categoryId: shareCategoryId }]);
});

it('ignores a push to a linked movement, which becomes an ordinary one when the group is deleted', async () => {
  const { user, group } = await createRentGroup();
  const [movement] = await listLiveMovements(user);
  const changes = { movements: [{ ...movement, deleted: true, groupId: null, updatedAt: '2027-03-15T15:01:00.000Z' }] };
  expect((await user.pushChanges(changes)).supersededRecords).toEqual({ movements: [movement] });

  await user.requestBody('DELETE', group.path);
  expect(await listLiveMovements(user)).toMatchObject([{ amountMinor: 30_000_000, groupId: null }]);
  await user.pushChanges(changes);
  expect(await listLiveMovements(user)).toEqual([]);
});
