// Names what keeps a shop from starting an offer that only the operator can lift, or gives null.
export function findObstacle(shop) {
  if (shop.status === 'suspended') return 'suspended';
  if (!shop.regionOpen) return 'regionClosed';
  if (shop.status === 'pending') return 'pending';
  return null;
}

// A shop is being set up until its first offer.
export function isSettingUp(shop) {
  return shop.lastSession === null;
}
