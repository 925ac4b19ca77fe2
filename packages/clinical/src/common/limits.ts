export const MAX_FIELD_LENGTH = 200;
export const MAX_PROSE_LENGTH = 20_000;
export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

/** Upper bound for any array in a request. The stricter clinical limits apply at issue. */
export const MAX_LIST_LENGTH = 100;
