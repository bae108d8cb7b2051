import { Anchor, Text } from '@mantine/core';
import {
  mdiMapMarkerOffOutline,
  mdiPauseCircleOutline,
  mdiPencilOutline,
  mdiTimerSand,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Notice from '../../../shared/components/Notice';
import useIsCounter from '../counters/useIsCounter';

const LOOKS = {
  pending: { tone: 'note', icon: mdiTimerSand },
  sentBack: { tone: 'problem', icon: mdiPencilOutline },
  suspended: { tone: 'problem', icon: mdiPauseCircleOutline },
  regionClosed: { tone: 'problem', icon: mdiMapMarkerOffOutline },
};

export function isSuspended(shop) {
  return shop.status === 'suspended';
}

// Gives the reason, or null if the shop can start an offer.
export function whyShopCannotOffer(shop) {
  if (isSuspended(shop)) return 'suspended';
  if (shop.status === 'sentBack') return 'sentBack';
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
      {shop.statusReason && (
        <Text inherit fw={700} my={4} style={{ whiteSpace: 'pre-line' }}>
          “{shop.statusReason}”
        </Text>
      )}
      {t(isCounter ? 'counter.cannotOffer' : `cannotOffer.${reason}.advice`)}
      {reason === 'sentBack' && !isCounter && (
        <Anchor component={Link} to={`/shops/${shop.id}/details`} display="block" fw={700} py="xs">
          {t('cannotOffer.sentBack.edit')}
        </Anchor>
      )}
    </Notice>
  );
}
