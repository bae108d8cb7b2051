import { HOUR_MS, SECOND_MS } from './time.js';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 60;

export const MAP_DEBOUNCE_MS = 300;
// The two taps of a double tap are at most this far apart.
export const DOUBLE_TAP_MS = 500;
export const MAX_MAP_SHOPS = 200;
// The phones that show a changed offer spread their fetches over this long.
export const EVENT_SPREAD_MS = 500;
// From this many items left, an offer is marked as nearly gone, and each visit is announced.
export const FEW_LEFT = 5;

export const MAX_SEARCH_LENGTH = 60;
export const MAX_UPCOMING_SHOPS = 50;
export const UPCOMING_METRES = 3000;
export const UPCOMING_DAYS = 7;

export const MAX_DISTANCE_METRES = 100;
export const MAX_ACCURACY_METRES = 100;
export const VISIT_COOLDOWN_MS = 6 * HOUR_MS;
export const REWARD_LIFETIME_MS = 2 * HOUR_MS;
export const STAFF_CODE_DIGITS = 4;

export const MAX_STARS = 5;
export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_REVIEW_PHOTOS = 3;

export const MAX_PROBLEM_LENGTH = 1000;
export const MAX_PROBLEMS_PER_DAY = 10;

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_SIDE = 1600;

export const MAX_BOOKMARKS = 500;
export const ALERT_COOLDOWN_MS = 6 * HOUR_MS;

export const MAX_SHOPS_PER_OWNER = 20;
export const MAX_SHOP_PHOTOS = 10;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_SHOP_NOTE_LENGTH = 200;
export const MAX_MENU_ITEMS = 200;
export const MAX_PRICE_KRW = 10_000_000;

export const MAX_OFFER_MS = 12 * HOUR_MS;
export const MAX_OFFER_QUANTITY = 1000;
export const MAX_SLOTS = 70;
export const MAX_DAYS_OFF = 366;

export const MAX_COUNTERS = 10;
// A counter device sees the arrivals of this long.
export const COUNTER_HISTORY_MS = 24 * HOUR_MS;

export const OPERATOR_IDLE_MINUTES = 30;
export const MAX_REASON_LENGTH = 500;
export const MAX_CONSOLE_SEARCH_LENGTH = 254;
export const MAX_REVIEW_MATCHES = 100;
export const MAX_REGION_FILE_MEGABYTES = 50;
export const MAX_NAME_PROPERTIES = 4;
