export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const MEBIBYTE = 1024 * 1024;

export const MAX_PDF_BYTES = 100 * MEBIBYTE;
export const UPLOAD_TIMEOUT_MS = 60 * MINUTE_MS;

export const DEFAULT_EXPIRY_DAYS = 30;
export const MAX_EXPIRY_DAYS = 365;

export const MAX_SHEET_COUNT = 1000;
/** A sheet title joins two of the app's 500-character fields. */
export const MAX_TITLE_LENGTH = 1100;
export const MAX_JSON_BYTES = 4 * MEBIBYTE;

export const MAX_NAME_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 2000;
export const MAX_FORM_BYTES = 256 * 1024;
