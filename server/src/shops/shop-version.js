import { hash } from 'node:crypto';

// A digest of all that an operator decides on. It changes with any edit or decision, and not with a
// review or a day off. A decision names the version that the operator saw.
export function versionOf(shop, menu) {
  const { ratingAvg, ratingCount, daysOff, region, ...decidedOn } = shop;
  return hash('sha256', JSON.stringify([decidedOn, menu]));
}
