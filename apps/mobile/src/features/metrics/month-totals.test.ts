import { computeMoneyTotals, getPeriodRange } from '@libreta/domain';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildDebt, buildMovement, buildRule } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { saveBudget } from '../budgets/mutations';
import { listBudgets } from '../budgets/read-budgets';
import { saveDebt, saveLoanMovement, setDebtStatus } from '../debts/mutations';
import { listMovements, sumMovements } from '../movements/read-movements';
import { createRule, updateFuturePostings } from '../recurring/mutations';
import { adjustFund } from '../transfers/mutations';
import { readMetrics } from './read-metrics';

const TODAY = '2027-03-15';
const testServer = await createTestServer();

function buildMonthlyRule(type, amountMinor, startDate, fields) {
  const template = { type, amountMinor, currency: 'ARS', categoryId: null, note: '' };
  return buildRule({ template, frequency: 'monthly', startDate, ...fields });
}

it('gives Home, the list, Metrics and budgets the same month on two devices', async () => {
  const user = await testServer.signIn();
  const devices = [await createTestDevice(testServer, user), await createTestDevice(testServer, user)];
  const userId = devices[0].user.id;
  const rentRule = buildMonthlyRule('expense', 450_000, '2027-02-05');
  const loan = buildDebt({ direction: 'owed_to_me', amountMinor: 50_000, date: TODAY });

  await adjustFund(devices[0], { userId, fund: 'balance', currency: 'ARS', targetMinor: 500_000, note: '' });
  await devices[0].writeRecords(async (writer) => {
    await createRule(writer, buildMonthlyRule('income', 1_800_000, '2027-03-01'));
    await createRule(writer, buildMonthlyRule('expense', 100_000, TODAY, { installmentCount: 3 }));
    await createRule(writer, rentRule);
    await updateFuturePostings(writer, rentRule.id, '2027-02-05', { amountMinor: 520_000 });
    await saveDebt(writer, loan);
    await saveLoanMovement(writer, loan, { id: randomUUID(), note: '' });
    await setDebtStatus(writer, loan.id, 'paid');
    await writer.saveRecords('movements', [
      buildMovement({ date: TODAY, type: 'saving', amountMinor: 100_000 }),
      buildMovement({ date: TODAY, type: 'withdrawal', amountMinor: 30_000 }),
      buildMovement({
        date: TODAY,
        type: 'usd_purchase_to_savings',
        currency: 'USD',
        amountMinor: 200,
        counterAmountMinor: 290_000,
      }),
    ]);
    await saveBudget(writer, userId, { categoryId: null, currency: 'ARS', amountMinor: 650_000 });
  });

  for (const device of devices) {
    await device.runSync();
    const { reader } = device.database;
    const expectedTotals = {
      ARS: { balanceMinor: 936_666, savingsMinor: 70_000 },
      USD: { balanceMinor: 0, savingsMinor: 200 },
    };
    expect(computeMoneyTotals(await sumMovements(reader, {}))).toMatchObject(expectedTotals);
    expect(computeMoneyTotals(await listMovements(reader, {}, 100))).toMatchObject(expectedTotals);
    const expenseFilter = { type: 'expense', ...getPeriodRange('month', TODAY) };
    expect(await sumMovements(reader, expenseFilter)).toMatchObject([{ amountMinor: 603_334, movementCount: 3 }]);
    expect(await listBudgets(reader, TODAY)).toMatchObject([{ spentMinor: 603_334, status: 'warning' }]);
    const view = { currency: 'ARS', usdArs: '1500' };
    const { totals } = await readMetrics(reader, { period: 'month', date: TODAY, today: TODAY, view });
    expect(totals).toEqual({ income: 1_850_000, expense: 603_334, saving: 370_000, result: 1_246_666 });
  }
});
