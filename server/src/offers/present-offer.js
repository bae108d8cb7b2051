import { isOfferActive } from '@hanip/rules';

export function presentOffer(offer) {
  if (!offer) return null;
  return {
    id: offer.id,
    shopId: offer.shopId,
    menuItemId: offer.menuItemId,
    serviceItemName: offer.serviceItemName,
    priceKrw: offer.priceKrw,
    quantity: offer.quantity,
    remaining: offer.remaining,
    status: isOfferActive(offer) ? 'active' : 'ended',
    startedAt: offer.startedAt,
    endsAt: offer.endsAt,
  };
}
