import { buildCategory, buildMovement } from '../../support/records';
import { defineCreation, defineUpdate } from './define-edits';

/** The movement of a paid debt is edited only through its debt. */
const isEditable = ({ debtId }) => debtId === null;

export const MOVEMENT_EDITS = {
  createMovement: defineCreation('movements', ({ writer, choice }) =>
    buildMovement({ date: writer.today, amountMinor: choice + 1 }),
  ),
  editMovement: defineUpdate(
    'movements',
    ({ choice, sequenceNumber }) => ({
      amountMinor: choice + 1,
      note: `Edit ${sequenceNumber}`,
    }),
    isEditable,
  ),
  deleteMovement: defineUpdate('movements', () => ({ deleted: true }), isEditable),
  createCategory: defineCreation('categories', () => buildCategory()),
  deleteCategory: defineUpdate('categories', () => ({ deleted: true })),
  changeTheme: defineUpdate('preferences', ({ choice }) => ({ theme: choice % 2 ? 'light' : 'dark' })),
};
