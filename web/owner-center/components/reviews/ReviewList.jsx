import { Button, Paper, Stack, Text } from '@mantine/core';
import { mdiEyeOffOutline, mdiMessageOffOutline } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../../shared/components/Notice';
import { showToast } from '../../../shared/components/toasts';
import { formatDate } from '../../../shared/config/format';
import { dropDraft, useStore } from '../../../shared/config/store';
import Reply from './Reply';
import { replyDraftKey } from './ReplyForm';
import ReportButton from './ReportButton';
import ReviewCard from './ReviewCard';

const newestFirst = (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt);

// A review leaves `reviews` when it is deleted, or when newer ones push it on to a page that isn't
// loaded. If a reply to it was being typed, its place in the list is kept.
export default function ReviewList({ shop, reviews, hasNextPage }) {
  const drafts = useStore((state) => state.drafts);
  const answeredReviews = useStore((state) => state.answeredReviews) ?? [];
  useArrivalToast(reviews);

  const isListed = (review) => reviews.some(({ id }) => id === review.id);
  const isOnLaterPage = (review) => hasNextPage && review.createdAt <= reviews.at(-1).createdAt;
  const withDrafts = answeredReviews.filter((review) => replyDraftKey(review) in drafts);
  const kept = withDrafts.filter((review) => review.shopId === shop.id && !isListed(review));

  // Stored like the draft, since the review may be deleted while the owner is on another page.
  function remember(review) {
    const others = withDrafts.filter(({ id }) => id !== review.id);
    useStore.setState({ answeredReviews: [...others, { ...review, shopId: shop.id }] });
  }

  return [...reviews, ...kept].sort(newestFirst).map((review) => {
    if (review.hiddenUntil) return <HiddenReview key={review.id} review={review} />;
    if (!isListed(review) && !isOnLaterPage(review)) {
      return (
        <DeletedReview key={review.id} review={review} draft={drafts[replyDraftKey(review)]} />
      );
    }
    return (
      <ReviewCard
        key={review.id}
        review={review}
        action={<ReportButton shop={shop} review={review} />}
      >
        <Reply shop={shop} review={review} onType={() => remember(review)} />
      </ReviewCard>
    );
  });
}

function useArrivalToast(reviews) {
  const { t } = useTranslation();
  const newestAt = reviews[0]?.createdAt ?? '';
  const seenUpTo = useRef(newestAt);

  useEffect(() => {
    if (newestAt <= seenUpTo.current) return;
    seenUpTo.current = newestAt;
    showToast(t('toasts.reviewArrived'));
  }, [newestAt, t]);
}

function HiddenReview({ review }) {
  const { t } = useTranslation();
  const date = formatDate(review.hiddenUntil);

  return (
    <Paper component="article" aria-label={review.authorName} p="md">
      <Notice icon={mdiEyeOffOutline}>
        {t('reviews.hidden', { name: review.authorName, date })}
      </Notice>
    </Paper>
  );
}

function DeletedReview({ review, draft }) {
  const { t } = useTranslation();

  return (
    <Paper p="md">
      <Stack gap="xs">
        <Notice tone="problem" icon={mdiMessageOffOutline}>
          {t('reviews.deleted', { name: review.authorName })}
        </Notice>
        <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
          {draft.changes.text}
        </Text>
        <Button variant="default" size="sm" onClick={() => dropDraft(replyDraftKey(review))}>
          {t('forms.discard')}
        </Button>
      </Stack>
    </Paper>
  );
}
