import { Paper, Stack } from '@mantine/core';
import { mdiMessageStarOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../shared/components/EmptyState';
import MoreButton from '../../shared/components/MoreButton';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import { useReviews } from '../api/reviews';
import useCurrentShop from '../components/frame/useCurrentShop';
import RatingSummary from '../components/reviews/RatingSummary';
import ReviewList from '../components/reviews/ReviewList';
import CannotOfferNotice, { isSuspended } from '../components/shop/CannotOfferNotice';

export default function ReviewsView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const reviewsQuery = useReviews(shop.id);
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = reviewsQuery;

  const emptyState = (
    <Paper>
      <EmptyState
        icon={mdiMessageStarOutline}
        title={t('reviews.emptyTitle')}
        message={t('reviews.empty')}
      />
    </Paper>
  );

  return (
    <Page title={t('reviews.title')}>
      {isSuspended(shop) && <CannotOfferNotice shop={shop} />}
      <QueryState query={reviewsQuery} skeletonHeights={[82, 200, 200]}>
        {(reviews) => (
          <Stack gap="sm" maw={640}>
            {reviews.length === 0 ? emptyState : <RatingSummary shop={shop} />}
            <ReviewList shop={shop} reviews={reviews} hasNextPage={hasNextPage} />
            {hasNextPage && (
              <MoreButton loading={isFetchingNextPage} onClick={() => fetchNextPage()} />
            )}
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}
