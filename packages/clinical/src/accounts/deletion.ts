/** Days between a deletion request and the purge. */
export const PURGE_DELAY_DAYS = 7;
