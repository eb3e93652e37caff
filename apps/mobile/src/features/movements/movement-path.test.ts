import { expect, it } from 'vitest';
import { buildMovement } from '../../../../../test/support/records';
import { getMovementPath, isEditableMovement } from './movement-path';

it.each([
  [{ type: 'saving' }, '/movements/1', true],
  [{ type: 'debt' }, '/movements/1', true],
  [{ recurringRuleId: '2' }, '/movements/1', true],
  [{ debtId: '2' }, '/debts/2', false],
  [{ groupId: '2' }, '/groups/2', false],
  [{ type: 'withdrawal' }, '/transfers/1', false],
  [{ type: 'balance_increase' }, '/transfers/1', false],
  [{ type: 'usd_sale' }, '/transfers/1', false],
])('opens a movement with %o at %s', (fields, expectedPath, isEditable) => {
  const movement = buildMovement({ id: '1', ...fields });
  expect(getMovementPath(movement)).toBe(expectedPath);
  expect(isEditableMovement(movement)).toBe(isEditable);
});
