export const MAX_AMOUNT_MINOR = 99_999_999_999;
export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2100-12-31';

/** Bounds of one push request and of one pull page. */
export const MAX_SYNC_RECORD_COUNT = 5_000;
export const MAX_SYNC_BYTES = 8 * 1024 * 1024;

export const MAX_NOTE_BYTES = 1024 * 1024;
export const MAX_WALK_POINT_COUNT = 50_000;
export const MAX_RECURRING_RULE_COUNT = 500;
export const MAX_RULE_AGE_YEARS = 20;
export const MAX_GROUP_MEMBER_COUNT = 100;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;
