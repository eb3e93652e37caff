import {
  computeMoneyTotals,
  EXCHANGE_TYPES,
  EXCHANGE_TYPES_BY_FUND,
  fundAmountDraftField,
  getFundChange,
  listValidationIssues,
  MAX_AMOUNT_MINOR,
} from '@libreta/domain';
import { expect, it, onTestFinished } from 'vitest';
import { buildMovement } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { sumMovements } from '../movements/read-movements';
import { adjustFund } from './mutations';

const testServer = await createTestServer();
const createDevice = async (user) => createTestDevice(testServer, user ?? (await testServer.signIn()));
const readTotals = async (device, filter = {}) =>
  computeMoneyTotals(await sumMovements(device.database.reader, filter));

function setFundAmount(device, targetMinor, fields) {
  return adjustFund(device, {
    userId: device.user.id,
    fund: 'balance',
    currency: 'ARS',
    note: '',
    targetMinor,
    ...fields,
  });
}

it('sets one fund of one currency, also to zero, outside the result', async () => {
  const device = await createDevice();
  await device.saveRecord('movements', buildMovement({ amountMinor: 300 }));
  await setFundAmount(device, 1_000);
  await setFundAmount(device, 50, { fund: 'savings', currency: 'USD' });
  expect(await readTotals(device)).toEqual({
    ARS: { balanceMinor: 1_000, savingsMinor: 0, resultMinor: -300 },
    USD: { balanceMinor: 0, savingsMinor: 50, resultMinor: 0 },
  });

  await setFundAmount(device, 0);
  await setFundAmount(device, 0);
  expect((await readTotals(device)).ARS).toEqual({ balanceMinor: 0, savingsMinor: 0, resultMinor: -300 });
  expect((await readTotals(device, { type: 'adjustment' })).ARS.balanceMinor).toBe(300);
  expect(await device.listRecords('movements')).toHaveLength(4);
});

it('does not absorb a movement dated after today', async () => {
  const device = await createDevice();
  await device.saveRecord('movements', buildMovement({ amountMinor: 300, date: '2027-03-16' }));
  await setFundAmount(device, 1_000);
  expect((await readTotals(device, { endDate: '2027-03-15' })).ARS.balanceMinor).toBe(1_000);
});

it('applies once an opening balance entered on two offline devices', async () => {
  const user = await testServer.signIn();
  const devices = [await createDevice(user), await createDevice(user)];
  for (const device of devices) await setFundAmount(device, 1_000);
  for (const device of [...devices, ...devices]) await device.runSync();
  for (const device of devices) expect((await readTotals(device)).ARS.balanceMinor).toBe(1_000);
});

it.each([
  ['amount', 900, '', 0],
  ['note', 1_000, 'Cash', 0],
  ['date', 1_000, '', 86_400_000],
])('keeps the adjustments of two offline devices that differ in %s', async (_field, targetMinor, note, delayMs) => {
  const { nowMs } = testServer.clock;
  onTestFinished(() => void (testServer.clock.nowMs = nowMs));
  const user = await testServer.signIn();
  const devices = [await createDevice(user), await createDevice(user)];
  await setFundAmount(devices[0], 1_000);
  testServer.clock.nowMs += delayMs;
  await setFundAmount(devices[1], targetMinor, { note });
  const expectedMovements = (await Promise.all(devices.map((device) => device.listRecords('movements')))).flat();

  for (const device of [...devices, ...devices]) await device.runSync();
  for (const device of devices) {
    expect(new Set(await device.listRecords('movements'))).toEqual(new Set(expectedMovements));
  }
});

it('records an equal difference again when one device needs it twice in a day', async () => {
  const device = await createDevice();
  for (const targetMinor of [1_000, 2_000]) await setFundAmount(device, targetMinor);
  expect((await readTotals(device)).ARS.balanceMinor).toBe(2_000);
});

it('refuses a difference above the largest amount', async () => {
  const device = await createDevice();
  await device.saveRecord('movements', buildMovement());
  await expect(setFundAmount(device, MAX_AMOUNT_MINOR)).rejects.toMatchObject({ code: 'adjustment_too_large' });
});

it.each([
  ['0', undefined],
  ['$ 0,00', undefined],
  ['1.500', undefined],
  ['', 'fund_amount_required'],
  ['-50', 'fund_amount_required'],
  ['0x', 'amount_invalid'],
])('validates the fund amount "%s" with the error %s', (text, expectedCode) => {
  expect(listValidationIssues(fundAmountDraftField, text)[0]?.code).toBe(expectedCode);
});

it.each(EXCHANGE_TYPES)('maps %s to the form fields that produce it', (type) => {
  const { fund, direction } = getFundChange(type);
  expect(EXCHANGE_TYPES_BY_FUND[fund][direction]).toBe(type);
});
