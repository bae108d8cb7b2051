// A job whose worker died is handed to another after expireInSeconds.
const UNTIL_DONE = { expireInSeconds: 15, retryLimit: 1000, retryDelay: 2 };
// The next minute's run makes up for one that failed.
const EVERY_MINUTE = { expireInSeconds: 120, retryLimit: 0 };

export const QUEUES = {
  sendAlerts: { name: 'send-alerts', ...UNTIL_DONE },
  announceShops: { name: 'announce-shops', ...UNTIL_DONE },
  removePhotoFiles: { name: 'remove-photo-files', ...UNTIL_DONE, retryBackoff: true },
  // Its tries span two days or more, and each may wait out several of the mail server's time-outs.
  sendMail: {
    name: 'send-mail',
    expireInSeconds: 60,
    retryLimit: 16,
    retryDelay: 3,
    retryBackoff: true,
  },

  startQuietHours: { name: 'start-quiet-hours', ...EVERY_MINUTE },
  endOffers: { name: 'end-offers', ...EVERY_MINUTE },
  expireVisits: { name: 'expire-visits', ...EVERY_MINUTE },
  unhideReviews: { name: 'unhide-reviews', ...EVERY_MINUTE },
  sweepAccounts: { name: 'sweep-accounts', ...EVERY_MINUTE },
  sweepPhotos: { name: 'sweep-photos', ...EVERY_MINUTE },
  sweepPositions: { name: 'sweep-positions', ...EVERY_MINUTE },
  sweepLocationUses: { name: 'sweep-location-uses', ...EVERY_MINUTE },
  sweepAlerts: { name: 'sweep-alerts', ...EVERY_MINUTE },
  sweepProblems: { name: 'sweep-problems', ...EVERY_MINUTE },
  sweepActivity: { name: 'sweep-activity', ...EVERY_MINUTE },
};
