import { useTickingNow } from '@hanip/client';
import { isOfferActive, rewardExpiresAt, SECOND_MS } from '@hanip/rules';
import { Stack, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Columns from '../../shared/components/Columns';
import PageTitle from '../../shared/components/PageTitle';
import { useArrivals } from '../api/visits';
import useCurrentShop from '../components/frame/useCurrentShop';
import ObstacleNotice from '../components/shop/ObstacleNotice';
import { findObstacle, isSettingUp } from '../components/shop/standing';
import Checklist from '../components/today/Checklist';
import Counter from '../components/today/Counter';
import LiveOffer from '../components/today/LiveOffer';
import OfferChoices from '../components/today/OfferChoices';

export default function TodayView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const now = useTickingNow(5 * SECOND_MS);
  const arrivalsQuery = useArrivals(shop.id, now);

  const isOffering = isOfferActive(shop.session, now);
  const canStart = !isOffering && !findObstacle(shop);

  // Whoever takes the last item ends the offer, and mustn't drop below the form for the next one.
  const hasRecentArrival = arrivalsQuery.data?.some((visit) => rewardExpiresAt(visit) > now);
  const isCounterFirst = isOffering || hasRecentArrival;
  const counter = !isSettingUp(shop) && <Counter shop={shop} query={arrivalsQuery} now={now} />;

  return (
    <Stack gap="sm">
      <VisuallyHidden component="div">
        <PageTitle>{t('today.title')}</PageTitle>
      </VisuallyHidden>
      <ObstacleNotice shop={shop} />
      <Columns>
        {isSettingUp(shop) && <Checklist shop={shop} />}
        {isOffering && <LiveOffer offer={shop.session} />}
        {isCounterFirst && counter}
        {canStart && <OfferChoices shop={shop} now={now} />}
        {!isCounterFirst && counter}
      </Columns>
    </Stack>
  );
}
