import { useTickingNow } from '@hanip/client';
import { isOfferActive, isSoldOut, rewardExpiresAt, SECOND_MS } from '@hanip/rules';
import { Stack, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import PageTitle from '../../shared/components/PageTitle';
import { useArrivals } from '../api/visits';
import useIsCounter from '../components/counters/useIsCounter';
import useCurrentShop from '../components/frame/useCurrentShop';
import CannotOfferNotice, { whyShopCannotOffer } from '../components/shop/CannotOfferNotice';
import Arrivals from '../components/today/Arrivals';
import Checklist, { isSettingUp } from '../components/today/Checklist';
import LiveOffer from '../components/today/LiveOffer';
import OfferChoices from '../components/today/OfferChoices';
import QuietHoursCard from '../components/today/QuietHoursCard';
import SoldOut from '../components/today/SoldOut';
import useWakeLock from '../components/today/useWakeLock';
import classes from './TodayView.module.css';

export default function TodayView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const isCounter = useIsCounter();
  const now = useTickingNow(5 * SECOND_MS);
  const arrivalsQuery = useArrivals(shop.id, now);

  const isOffering = isOfferActive(shop.session, now);
  const canStart = !isOffering && !whyShopCannotOffer(shop);
  const showsChecklist = isSettingUp(shop) && !isCounter;
  useWakeLock(isOffering);

  // The customer who takes the last item ends the offer, and their code must stay on top.
  const hasRecentArrival = arrivalsQuery.data?.some((visit) => rewardExpiresAt(visit) > now);
  const areArrivalsFirst = isOffering || hasRecentArrival;
  // With the key, the card changes places without closing its dialog or missing a chime.
  const arrivals = !showsChecklist && (
    <div key="arrivals" className={classes.arrivals}>
      <Arrivals shop={shop} query={arrivalsQuery} now={now} />
    </div>
  );

  return (
    <Stack gap="sm">
      <VisuallyHidden component="div">
        <PageTitle>{t('today.title')}</PageTitle>
      </VisuallyHidden>
      <CannotOfferNotice shop={shop} />
      <div className={classes.cards}>
        {showsChecklist && <Checklist shop={shop} />}
        {isOffering && <LiveOffer key={shop.session.id} offer={shop.session} />}
        {isSoldOut(shop.lastSession, now) && <SoldOut offer={shop.lastSession} />}
        {areArrivalsFirst && arrivals}
        {canStart && <OfferChoices shop={shop} />}
        {isOffering && shop.next && <QuietHoursCard shop={shop} />}
        {!areArrivalsFirst && arrivals}
      </div>
    </Stack>
  );
}
