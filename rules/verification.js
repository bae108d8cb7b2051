import { metresBetween } from './geo.js';
import { MAX_ACCURACY_METRES, MAX_DISTANCE_METRES } from './limits.js';
import { isOfferActive } from './offers.js';
import { idField } from './schemas/fields.js';
import { secondsUntil } from './time.js';
import { standingAfter } from './visits.js';

const REFUSALS = {
  WRONG_SHOP: { status: 422, message: 'Wrong shop code.' },
  SESSION_ENDED: { status: 409, message: 'Service ended.' },
  TOO_FAR: { status: 422, message: 'Too far away.' },
  COOLDOWN: { status: 409, message: 'You verified at this shop less than 6 hours ago.' },
};

export function formatQrPayload({ shopId, secret }) {
  return `svc:${shopId}:${secret}`;
}

// Gives null for a QR code that isn't one of Hanip's.
export function shopIdInQrPayload(qrPayload) {
  const [scheme, shopId, secret] = qrPayload.trim().split(':');
  return scheme === 'svc' && secret && idField.safeParse(shopId).success ? shopId : null;
}

export function isAccurate({ accuracy }) {
  return accuracy !== null && accuracy <= MAX_ACCURACY_METRES;
}

// Gives the first reason to refuse a visit, as the reply's status and body, or null to accept it.
export function findRefusal(attempt, { shop, qr, offer, lastVisit }, now = new Date()) {
  const { cooldownEndsAt, openVisitId } = standingAfter(lastVisit, now);
  const refuse = (code, details) => {
    const { status, message } = REFUSALS[code];
    return { status, body: { code, message, openVisitId, ...details } };
  };

  if (attempt.qrPayload !== formatQrPayload(qr)) return refuse('WRONG_SHOP');
  if (!isOfferActive(offer, now)) return refuse('SESSION_ENDED');

  const metresTooFar = metresBetween(attempt, shop) - MAX_DISTANCE_METRES;
  if (!isAccurate(attempt)) {
    // The signal is to blame only if a better one could place the customer at the shop.
    const weakSignal = attempt.accuracy === null || metresTooFar <= attempt.accuracy;
    return refuse('TOO_FAR', { weakSignal });
  }
  if (metresTooFar > 0) return refuse('TOO_FAR', { weakSignal: false });

  if (cooldownEndsAt) {
    return refuse('COOLDOWN', { remainingSeconds: secondsUntil(cooldownEndsAt, now) });
  }
  return null;
}
