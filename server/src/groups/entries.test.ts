import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildPayment, buildSharedExpense, createApiGroup } from '../../../test/support/groups';
import { createTestServer } from '../../../test/support/test-server';

const { signIn } = await createTestServer();
const owner = await signIn();

function buildTransfer(fromMemberId, toMemberId, amountMinor) {
  return { fromMemberId, toMemberId, amountMinor };
}

it('computes nets and the settlement of an equal split, with leftovers in join order', async () => {
  const group = await createApiGroup(owner, ['B', 'C']);
  const [first, second, third] = group.memberIds;
  await group.addExpense(first, 20_000, [third, second, first]);
  expect(await group.readNets()).toEqual([13_333, -6_667, -6_666]);
  expect((await group.readDetail()).settlement).toEqual([
    buildTransfer(second, first, 6_667),
    buildTransfer(third, first, 6_666),
  ]);
  expect((await owner.requestBody('GET', '/groups')).groups).toContainEqual(
    expect.objectContaining({ id: group.id, name: 'Trip', currency: 'ARS', netMinor: 13_333 }),
  );
});

it('accepts a payer who is not a participant', async () => {
  const group = await createApiGroup(owner, ['B', 'C']);
  const [first, second] = group.memberIds;
  await group.addExpense(first, 2_436);
  await group.addExpense(second, 1_912, [first]);
  await group.addExpense(first, 2_200, [first, second]);
  expect(await group.readNets()).toEqual([812, 0, -812]);
});

it('keeps the other transfers when one is paid, and recomputes when the payment is undone', async () => {
  const group = await createApiGroup(owner, ['B', 'C', 'D', 'E']);
  const [first, second, third, fourth, fifth] = group.memberIds;
  await group.addExpense(first, 100, [fifth]);
  await group.addExpense(second, 90, [fourth]);
  await group.addExpense(first, 20, [third]);
  await group.addExpense(second, 20, [third]);

  await group.addPayment(third, first, 20);
  const payment = await group.addPayment(fifth, first, 60);
  expect((await group.readDetail()).settlement).toEqual([
    buildTransfer(fifth, first, 40),
    buildTransfer(fourth, second, 90),
    buildTransfer(third, second, 20),
  ]);
  await owner.requestBody('DELETE', `${group.path}/payments/${payment.id}`);
  expect(await group.readNets()).toEqual([100, 110, -20, -90, -100]);
  expect((await group.readDetail()).settlement[0]).toEqual(buildTransfer(fifth, second, 100));
});

it('stores a repeated id once, also after its deletion, and refuses other content under it', async () => {
  const group = await createApiGroup(owner, ['B']);
  const [first, second] = group.memberIds;
  const expense = buildSharedExpense(first, 1_000, group.memberIds);
  const payment = buildPayment(second, first, 200);
  const postExpense = (fields) => owner.sendRequest('POST', `${group.path}/expenses`, { ...expense, ...fields });
  const postPayment = () => owner.requestBody('POST', `${group.path}/payments`, payment);
  await Promise.all([postExpense(), postExpense(), postPayment(), postPayment()]);
  expect(await group.readNets()).toEqual([300, -300]);
  expect((await postExpense({ amountMinor: 5 })).body.code).toBe('entry_exists');

  await owner.requestBody('DELETE', `${group.path}/expenses/${expense.id}`);
  await owner.requestBody('DELETE', `${group.path}/expenses/${expense.id}`);
  await postExpense();
  expect(await group.readNets()).toEqual([-200, 200]);
});

it('refuses the second of two concurrent edits and logs the first', async () => {
  const member = await signIn();
  const group = await createApiGroup(owner, [member]);
  const expense = await group.addExpense(group.memberIds[0], 1_000);
  const expensePath = `${group.path}/expenses/${expense.id}`;
  const editAmount = (user, amountMinor) =>
    user.sendRequest('PUT', expensePath, { ...expense, amountMinor, version: 1 });
  const responses = await Promise.all([editAmount(owner, 2_000), editAmount(member, 4_000)]);
  const [accepted, refused] = responses.toSorted((first, second) => first.status - second.status);
  expect(refused).toMatchObject({ status: 409, body: { code: 'expense_changed' } });

  const { amountMinor } = accepted.body;
  expect(await editAmount(owner, amountMinor)).toMatchObject({ status: 200, body: { version: 2 } });
  expect((await owner.sendRequest('DELETE', `${expensePath}?version=1`)).body.code).toBe('expense_changed');
  expect(await group.readNets()).toEqual([amountMinor / 2, -amountMinor / 2]);
  expect((await owner.requestBody('GET', `${group.path}/activities`)).activities[0]).toMatchObject({
    kind: 'expense_changed',
    details: { previousAmountMinor: 1_000, amountMinor },
  });
});

it('refuses an invalid entry and changes no net', async () => {
  const group = await createApiGroup(owner, ['B']);
  const [foreignId] = (await createApiGroup(owner)).memberIds;
  const [memberId, otherId] = group.memberIds;
  const buildExpense = (fields) => buildSharedExpense(memberId, 100, group.memberIds, fields);
  for (const [collection, body, code] of [
    ['expenses', buildExpense({ payerMemberId: foreignId }), 'member_not_found'],
    ['expenses', buildExpense({ participants: [{ memberId: foreignId }] }), 'member_not_found'],
    ['expenses', buildExpense({ participants: [] }), 'participants_required'],
    ['expenses', buildExpense({ participants: [null] }), 'invalid_value'],
    ['expenses', buildExpense({ participants: [{ memberId }, { memberId }] }), 'participant_repeated'],
    [
      'expenses',
      buildExpense({ splitMode: 'exact', participants: [{ memberId, shareMinor: 99 }] }),
      'exact_sum_mismatch',
    ],
    ['expenses', buildExpense({ splitMode: 'percent' }), 'percent_sum_mismatch'],
    ['expenses', buildExpense({ amountMinor: 1.5 }), 'amount_invalid'],
    ['payments', buildPayment(memberId, memberId, 1), 'payment_to_self'],
    ['payments', buildPayment(foreignId, memberId, 1), 'member_not_found'],
    ['payments', buildPayment(memberId, randomUUID(), 1), 'member_not_found'],
    ['payments', buildPayment(memberId, otherId, 0), 'amount_not_positive'],
  ]) {
    expect(await owner.sendRequest('POST', `${group.path}/${collection}`, body)).toMatchObject({
      status: 400,
      body: { code },
    });
  }
  expect(await group.readNets()).toEqual([0, 0]);
});

it('pages entries and activities newest first without gaps', async () => {
  const group = await createApiGroup(owner, ['B']);
  const expectedIds = [];
  for (let index = 0; index < 52; index++) expectedIds.unshift((await group.addExpense(group.memberIds[0], 100)).id);
  const payment = await group.addPayment(group.memberIds[1], group.memberIds[0], 5);
  const readAllIds = async (collection, cursor = '') => {
    const page = await owner.requestBody('GET', `${group.path}/${collection}?cursor=${cursor}`);
    return [
      ...page[collection].map(({ id }) => id),
      ...(page.nextCursor ? await readAllIds(collection, page.nextCursor) : []),
    ];
  };
  expect(await readAllIds('expenses')).toEqual(expectedIds);
  expect(await readAllIds('payments')).toEqual([payment.id]);
  expect(await readAllIds('entries')).toEqual([payment.id, ...expectedIds]);
  expect(new Set(await readAllIds('activities')).size).toBe(55);
  expect((await owner.sendRequest('GET', `${group.path}/entries?cursor=2027-02-30_1`)).body.code).toBe(
    'cursor_invalid',
  );
});

it('totals the live expenses by payer, with the share of the caller and without payments', async () => {
  const group = await createApiGroup(owner, ['B', 'C']);
  const [first, second, third] = group.memberIds;
  await group.addExpense(first, 100);
  await group.addExpense(second, 60, [second, third]);
  await group.addPayment(third, first, 33);
  await owner.requestBody('DELETE', `${group.path}/expenses/${(await group.addExpense(third, 900)).id}`);
  expect(await owner.requestBody('GET', `${group.path}/totals`)).toEqual({
    spentMinor: 160,
    shareMinor: 34,
    paidMinorByMemberId: { [first]: 100, [second]: 60 },
  });
});

it('searches the expenses of the current groups of the caller, ignoring case and accents', async () => {
  const [user, otherUser] = [await signIn(), await signIn()];
  const [group, formerGroup] = [await createApiGroup(user, ['B']), await createApiGroup(otherUser, [user])];
  for (const [{ addExpense, memberIds }, description, amountMinor] of [
    [group, 'LIMÓN y puré', 150_000],
    [group, 'Limonada 50%', 100],
    [formerGroup, 'Limón', 100],
    [await createApiGroup(otherUser), 'Limón', 100],
  ]) {
    await addExpense(memberIds[0], amountMinor, [memberIds[0]], { description });
  }
  await user.requestBody('DELETE', `${formerGroup.path}/members/${formerGroup.memberIds[1]}`);

  for (const [q, expectedDescriptions] of [
    ['limon', ['Limonada 50%', 'LIMÓN y puré']],
    ['PURE 1.500', ['LIMÓN y puré']],
    ['%', ['Limonada 50%']],
    [' ', []],
  ]) {
    const { expenses } = await user.requestBody('GET', `/groups/expenses?${new URLSearchParams({ q })}`);
    expect(expenses.map(({ description }) => description)).toEqual(expectedDescriptions);
  }
});
