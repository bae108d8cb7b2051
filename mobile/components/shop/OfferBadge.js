import { useNowAtDeadlines } from '@hanip/client';
import { FEW_LEFT, MINUTE_MS, timeAfter } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import Tag from '../Tag';

export const LAST_MINUTES = 30;

// Warns that an offer is nearly gone, in items or in time. Draws nothing otherwise.
export default function OfferBadge({ offer: { remaining, endsAt } }) {
  const { t } = useTranslation();
  const now = useNowAtDeadlines(
    Array.from({ length: LAST_MINUTES }, (_, index) => timeAfter(endsAt, -(index + 1) * MINUTE_MS)),
  );
  const minutes = Math.ceil((new Date(endsAt) - now) / MINUTE_MS);

  if (remaining > 0 && remaining <= FEW_LEFT) {
    return <Tag tone="bad">{t('offer.left', { remaining })}</Tag>;
  }
  if (minutes > 0 && minutes <= LAST_MINUTES) {
    return <Tag tone="bad">{t('offer.endsIn', { minutes })}</Tag>;
  }
  return null;
}
