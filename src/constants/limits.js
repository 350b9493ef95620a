export const MIN_PROMPT_LENGTH = 3;
export const MAX_PROMPT_LENGTH = 400;
export const MAX_TITLE_LENGTH = 60;
export const MAX_CHARACTER_NAME_LENGTH = 30;
export const MAX_TRAIT_COUNT = 5;
export const MAX_CAPTION_LENGTH = 140;
export const MAX_BOOK_PAGE_COUNT = 100;

/** The server enforces both daily limits. The app shows these values until its first reply. */
export const FREE_DAILY_LIMIT = 3;
export const PRO_DAILY_LIMIT = 100;

/** After this time the Generation screen offers Retry. The generation continues on the server. */
export const GENERATION_TIMEOUT_MS = 90_000;
export const GENERATION_RETENTION_DAYS = 30;

export const MAX_RECORDING_DURATION_MS = 20_000;
