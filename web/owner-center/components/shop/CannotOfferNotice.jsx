import { mdiMapMarkerOffOutline, mdiPauseCircleOutline, mdiTimerSand } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Notice from '../../../shared/components/Notice';
import useIsCounter from '../counters/useIsCounter';

const LOOKS = {
  pending: { tone: 'note', icon: mdiTimerSand },
  suspended: { tone: 'problem', icon: mdiPauseCircleOutline },
  regionClosed: { tone: 'problem', icon: mdiMapMarkerOffOutline },
};

export function isSuspended(shop) {
  return shop.status === 'suspended';
}

// Gives the reason, which only the operator can remove, or null if the shop can start an offer.
export function whyShopCannotOffer(shop) {
  if (isSuspended(shop)) return 'suspended';
  if (!shop.regionOpen) return 'regionClosed';
  if (shop.status === 'pending') return 'pending';
  return null;
}

export default function CannotOfferNotice({ shop }) {
  const { t } = useTranslation();
  const isCounter = useIsCounter();
  const reason = whyShopCannotOffer(shop);
  if (!reason) return null;

  return (
    <Notice {...LOOKS[reason]} title={t(`cannotOffer.${reason}.title`)}>
      {t(isCounter ? 'counter.cannotOffer' : `cannotOffer.${reason}.advice`)}
    </Notice>
  );
}
