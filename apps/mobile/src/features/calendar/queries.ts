import { localValues } from '../../database';
import { defineQuery } from '../../state';
import { readServerStatus } from '../../sync';

export const useIsCalendarRevoked = defineQuery(
  'isCalendarRevoked',
  [localValues],
  async ({ database }) => (await readServerStatus(database.reader)).calendarError === 'calendar_revoked',
);
