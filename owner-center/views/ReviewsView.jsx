import { Paper, Stack } from '@mantine/core';
import { mdiMessageStarOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useReviews } from '../api/reviews';
import EmptyState from '../components/EmptyState';
import MoreButton from '../components/MoreButton';
import Page from '../components/Page';
import QueryState from '../components/QueryState';
import RatingSummary from '../components/reviews/RatingSummary';
import ReviewCard from '../components/reviews/ReviewCard';
import useCurrentShop from '../hooks/useCurrentShop';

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
      <QueryState query={reviewsQuery} skeletonHeights={[82, 200, 200]}>
        {(reviews) => (
          <Stack gap="sm" maw={640}>
            {reviews.length === 0 ? emptyState : <RatingSummary shop={shop} />}
            {reviews.map((review) => (
              <ReviewCard key={review.id} shop={shop} review={review} />
            ))}
            {hasNextPage && (
              <MoreButton loading={isFetchingNextPage} onClick={() => fetchNextPage()} />
            )}
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}
