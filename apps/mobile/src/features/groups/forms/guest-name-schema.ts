import { guestNameSchema, normalizeSearchText, type GroupDetail } from '@libreta/domain';
import type { Schema } from 'yup';

/** Also refuses the name of another member, because every list tells members apart by name. */
export function createGuestNameSchema({ members }: GroupDetail, guestId: string): Schema {
  const otherNames = members.filter(({ id }) => id !== guestId).map(({ name }) => normalizeSearchText(name));
  return guestNameSchema.test(
    ({ guestName }, { createError }) =>
      !otherNames.includes(normalizeSearchText(guestName.trim())) ||
      createError({ path: 'guestName', message: 'member_name_taken' }),
  );
}
