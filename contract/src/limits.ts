export const FREE_CHECKS_PER_DAY = 3;
/** Holds everyone: premium users, and free ones with bonus checks. */
export const FAIR_USE_CHECKS_PER_DAY = 100;
export const REFERRAL_BONUS_CHECKS = 5;
export const REFERRAL_WINDOW_DAYS = 7;
/** How many invites pay their inviter in any 30 days. */
export const PAID_INVITES_PER_MONTH = 10;
/** How long a deleted account's usage is remembered: a day short of the promise that everything is gone within 30. */
export const FORMER_ACCOUNT_DAYS = 29;
export const COLOR_SEASON_INTERVAL_DAYS = 7;
export const CHALLENGE_PASS_SCORE = 60;
export const MOST_CORRECTIONS = 30;

export const PHOTO_LONG_EDGE = 1280;
/** For an upload, which the app has already shrunk. */
export const PHOTO_MAX_BYTES = 8 * 1024 * 1024;
/** These two are for a photo as a camera saved it. The largest phone sensors have 200 megapixels. */
export const PHOTO_FILE_MAX_BYTES = 100 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 210_000_000;
/** Fills transparency. Against white or black, a cutout's clothes of that color would vanish and its edges glare. */
export const PHOTO_BACKDROP = "#808080";
export const DISPLAY_NAME_MAX_LENGTH = 40;

/** How long the app waits for a check. The server gives up sooner, so a timeout is never charged. */
export const CHECK_TIMEOUT_MS = 45_000;

/** Carries the device's IANA zone, which decides the local day. UTC when absent. */
export const TIME_ZONE_HEADER = "x-time-zone";
/** Minutes east of UTC. It stands in for a zone that the server does not know. */
export const UTC_OFFSET_HEADER = "x-utc-offset";
