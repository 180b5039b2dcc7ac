export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 120_000_000;
export const MAX_SCANS_PER_MINUTE = 30;
export const MAX_CARDS_PER_PHOTO = 8;
export const MAX_FIELD_LENGTH = 500;
export const MAX_MEMO_LENGTH = 2000;
export const MAX_BOOK_NAME_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
/** Maximum number of cards that one bulk request may name. */
export const MAX_BATCH_SIZE = 200;
export const TRASH_RETENTION_DAYS = 30;
export const STAFF_IDLE_TIMEOUT_MINUTES = 15;
