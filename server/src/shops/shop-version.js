import { hash } from 'node:crypto';

// A digest of all that an operator decides on. It changes with any edit or decision, and not with a
// review. A decision names the version that the operator saw.
export function versionOf(shop, menu) {
  const decidedOn = [{ ...shop, ratingAvg: null, ratingCount: null }, menu];
  return hash('sha256', JSON.stringify(decidedOn));
}
