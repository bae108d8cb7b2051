// How long each kind of record is kept. The purges and the public documents both read these, so a
// change here also needs a new version of those documents, in consents.js.
export const SIGN_IN_DAYS = 90;
export const VISIT_POSITION_KEPT_HOURS = 24;
export const SENT_MAIL_KEPT_HOURS = 24;
export const LOCATION_USE_KEPT_MONTHS = 6;
export const REVIEW_HIDDEN_DAYS = 30;
export const PROBLEM_KEPT_YEARS = 3;
export const BAN_KEPT_YEARS = 1;
export const ACTIVITY_KEPT_YEARS = 2;
