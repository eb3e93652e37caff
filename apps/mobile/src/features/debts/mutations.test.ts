import { randomUUID } from 'node:crypto';
import { computeMoneyTotals } from '@libreta/domain';
import { expect, it } from 'vitest';
import { buildMovement } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { saveDebt, saveLoanMovement, setDebtStatus } from './mutations';

const testServer = await createTestServer();

async function createScenario() {
  const user = await testServer.signIn();
  const device = await createTestDevice(testServer, user);
  const debt = {
    id: randomUUID(),
    direction: 'owed_to_me',
    counterpart: 'Bruno',
    amountMinor: 5_000_000,
    currency: 'ARS',
  };
  await device.writeRecords((writer) => saveDebt(writer, debt));
  return {
    user,
    device,
    debt,
    setStatus: (status) => device.writeRecords((writer) => setDebtStatus(writer, debt.id, status)),
    async readSyncedBalance() {
      await device.runSync();
      return computeMoneyTotals(await device.listLiveRecords('movements')).ARS.balanceMinor;
    },
  };
}

it('changes no total for an open debt or a pushed movement of type debt', async () => {
  const { user, device, readSyncedBalance } = await createScenario();
  await user.seedRecords({ movements: [buildMovement({ type: 'debt' })] });
  expect(await readSyncedBalance()).toBe(0);
  expect(await device.listLiveRecords('movements')).toHaveLength(1);
});

it('creates one movement when marked paid, however often, and removes it on undo', async () => {
  const { device, setStatus, readSyncedBalance } = await createScenario();
  for (const [status, expectedBalance] of [
    ['paid', 5_000_000],
    ['paid', 5_000_000],
    ['open', 0],
    ['paid', 5_000_000],
  ]) {
    await setStatus(status);
    expect(await readSyncedBalance()).toBe(expectedBalance);
  }
  expect(await device.listRecords('movements')).toMatchObject([{ type: 'income', date: '2027-03-15', note: 'Bruno' }]);
});

it('leaves the balance where it started after lending and being repaid', async () => {
  const { device, debt, setStatus, readSyncedBalance } = await createScenario();
  await device.writeRecords((writer) => saveLoanMovement(writer, debt, { id: randomUUID(), note: 'Loan to Bruno' }));
  expect(await readSyncedBalance()).toBe(-5_000_000);
  await setStatus('paid');
  expect(await readSyncedBalance()).toBe(0);
});

it('edits and deletes the movement of a paid debt through the debt', async () => {
  const { device, debt, setStatus, readSyncedBalance } = await createScenario();
  await setStatus('paid');
  await device.writeRecords((writer) => saveDebt(writer, { ...debt, direction: 'i_owe', paidDate: '2027-03-01' }));
  expect(await device.listLiveRecords('movements')).toMatchObject([{ type: 'expense', date: '2027-03-01' }]);
  await device.writeRecords((writer) => writer.deleteRecords('debts', [debt.id]));
  expect(await readSyncedBalance()).toBe(0);
  await expect(setStatus('paid')).rejects.toMatchObject({ code: 'not_found' });
});
