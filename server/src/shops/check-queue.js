// Which shops the operator has to check, and why. A pending shop waits off the map. An approved one
// with a new name or address waits on it, and keeps the old values in `approvedDetails`.
import { isDeepStrictEqual } from 'node:util';
import { IsNull, Not } from 'typeorm';

export const WHERE_WAITING = [
  { status: 'pending' },
  { status: 'approved', approvedDetails: Not(IsNull()) },
];

export function isWaiting({ status, approvedDetails }) {
  return status === 'pending' || (status === 'approved' && approvedDetails !== null);
}

export function whyWaiting(shop) {
  if (!isWaiting(shop)) return null;
  if (!shop.wasApproved) return 'new';

  const approved = shop.approvedDetails ?? shop;
  if (hasMoved(approved, shop)) return 'moved';
  if (approved.name !== shop.name) return 'renamed';
  return approved.addressText === shop.addressText ? 'changed' : 'readdressed';
}

export function hasMoved(from, to) {
  return from.lat !== to.lat || from.lng !== to.lng;
}

// The status columns that an owner's edit sets. A shop already in the queue keeps its place.
export function statusAfterEdit(shop, edited) {
  const approved = shop.approvedDetails ?? checkedDetailsOf(shop);
  const differs = shop.wasApproved && !isDeepStrictEqual(approved, checkedDetailsOf(edited));
  const columns = {
    status: shop.status === 'sentBack' || hasMoved(shop, edited) ? 'pending' : shop.status,
    statusReason: null,
    approvedDetails: differs ? approved : null,
  };

  const joinsQueue = isWaiting(columns) && !isWaiting(shop);
  return joinsQueue ? { ...columns, statusSince: new Date() } : columns;
}

function checkedDetailsOf({ name, addressText, lat, lng }) {
  return { name, addressText, lat, lng };
}
