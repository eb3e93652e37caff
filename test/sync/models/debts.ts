import { DEBT_DIRECTIONS } from '@libreta/domain';
import { saveDebt, setDebtStatus } from '@libreta/mobile/src/features/debts/mutations';
import { expect } from 'vitest';
import { chooseRecord, createRecordId } from './define-edits';

function buildDebtInput(id, choice) {
  return { id, direction: DEBT_DIRECTIONS[choice % 2], counterpart: 'Bruno', amountMinor: choice + 1, currency: 'ARS' };
}

export const DEBT_EDITS = {
  createDebt: ({ writer, choice, sequenceNumber }) =>
    saveDebt(writer, buildDebtInput(createRecordId(sequenceNumber), choice)),
  async toggleDebtStatus(edit) {
    const debt = await chooseRecord(edit, 'debts');
    if (debt) await setDebtStatus(edit.writer, debt.id, debt.status === 'open' ? 'paid' : 'open');
  },
  async editOrDeleteDebt(edit) {
    const { writer, choice } = edit;
    const debt = await chooseRecord(edit, 'debts');
    if (debt)
      await (choice % 3 ? saveDebt(writer, buildDebtInput(debt.id, choice)) : writer.deleteRecords('debts', [debt.id]));
  },
};

function expectMovementExactlyWhenPaid({ serverRecords }) {
  for (const { id, deleted, status, direction, amountMinor } of serverRecords.debts) {
    const liveMovements = serverRecords.movements.filter((movement) => movement.debtId === id && !movement.deleted);
    const type = direction === 'i_owe' ? 'expense' : 'income';
    expect(liveMovements).toMatchObject(status === 'paid' && !deleted ? [{ type, amountMinor }] : []);
  }
}

export const DEBT_INVARIANTS = [expectMovementExactlyWhenPaid];
