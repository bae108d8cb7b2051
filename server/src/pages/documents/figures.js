import * as rules from '@hanip/rules';

// The documents' periods and distances, worded from the constants that the code itself obeys.
export function figuresIn(language) {
  const word = (count, unit) =>
    new Intl.NumberFormat(language, { style: 'unit', unit, unitDisplay: 'long' }).format(count);
  const hours = (milliseconds) => word(milliseconds / rules.HOUR_MS, 'hour');

  return {
    distance: `${rules.MAX_DISTANCE_METRES}\u00a0m`,
    cooldown: hours(rules.VISIT_COOLDOWN_MS),
    reward: hours(rules.REWARD_LIFETIME_MS),
    hiddenReview: word(rules.REVIEW_HIDDEN_DAYS, 'day'),
    kept: {
      code: word(rules.CODE_LIFETIME_MINUTES, 'minute'),
      signIn: word(rules.SIGN_IN_DAYS, 'day'),
      sentAlert: hours(rules.MAX_OFFER_MS),
      sentMail: word(rules.SENT_MAIL_KEPT_HOURS, 'hour'),
      position: word(rules.VISIT_POSITION_KEPT_HOURS, 'hour'),
      locationUse: word(rules.LOCATION_USE_KEPT_MONTHS, 'month'),
      problem: word(rules.PROBLEM_KEPT_YEARS, 'year'),
      ban: word(rules.BAN_KEPT_YEARS, 'year'),
      activity: word(rules.ACTIVITY_KEPT_YEARS, 'year'),
    },
  };
}
