import { metresBetween } from './geo.js';
import { MAX_ACCURACY_METRES, MAX_DISTANCE_METRES } from './limits.js';
import { isOfferActive, isSoldOut } from './offers.js';
import { idField } from './schemas/fields.js';
import { secondsUntil } from './time.js';
import { cooldownAfterVisit } from './visits.js';

const REFUSAL_MESSAGES = {
  WRONG_SHOP: 'Wrong shop code.',
  SESSION_ENDED: 'Service ended.',
  TOO_FAR: 'Too far away.',
  COOLDOWN: 'You verified at this shop less than 6 hours ago.',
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

// Gives the first reason to refuse a visit, as { code, message, details }, or null to accept it.
// `offer` is the shop's latest, whether or not it is still on.
export function findRefusal(attempt, { shop, qr, offer, lastVisit }, now = new Date()) {
  const { cooldownEndsAt, openVisitId } = cooldownAfterVisit(lastVisit, now);
  // The name of a shop that was never approved isn't public yet.
  const shopName = shop.wasApproved ? shop.name : null;
  const refuse = (code, details) => ({
    code,
    message: REFUSAL_MESSAGES[code],
    details: { shopName, openVisitId, ...details },
  });

  if (attempt.qrPayload !== formatQrPayload(qr)) return refuse('WRONG_SHOP');
  if (!isOfferActive(offer, now)) {
    return refuse('SESSION_ENDED', { soldOut: isSoldOut(offer, now) });
  }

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
