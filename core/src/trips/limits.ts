export const MAX_MEMBERS = 64;
export const MAX_TRIP_DAYS = 60;
/** Counts every tee time too. */
export const MAX_ITEMS = 1000;
export const MAX_TEE_SHEETS = 30;
export const MAX_GROUPS = 32;
export const MAX_GROUP_SIZE = 5;
export const MAX_SHEET_GAMES = 5;
export const MAX_POST_LENGTH = 1000;
export const MAX_NAME_LENGTH = 40;
export const MAX_ADJUSTMENT = 99;

/** An item may lie this many days outside the trip's dates, for the journey there and back. */
export const SPARE_DAYS = 7;
