import { Text } from '@mantine/core';
import { mdiEyeOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import FoldedText from '../../../shared/components/FoldedText';
import Notice from '../../../shared/components/Notice';
import QueryState from '../../../shared/components/QueryState';
import Stars from '../../../shared/components/Stars';
import { formatDateAndTime, joinFacts } from '../../../shared/config/format';
import { useReview, useReviewPhotos } from '../../api/reviews';
import SubjectActivity from '../activity/SubjectActivity';
import Detail from '../lists/Detail';
import Facts from '../lists/Facts';
import Photos from '../lists/Photos';
import Quote from '../lists/Quote';
import TextLink from '../lists/TextLink';
import Decisions from './Decisions';
import Reports from './Reports';

export default function ReviewDetail({ id }) {
  const { t } = useTranslation();
  const query = useReview(id);

  if (query.error?.code === 'NOT_FOUND') {
    return (
      <Detail title={t('reviews.deleted')}>
        <Text c="dimmed">{t('reviews.gone')}</Text>
        <SubjectActivity subjectId={id} />
      </Detail>
    );
  }

  return (
    <QueryState query={query}>
      {(review) => (
        <Detail title={review.shopName} actions={<Decisions review={review} />}>
          {review.hiddenUntil && (
            <Notice icon={mdiEyeOffOutline}>
              {t('reviews.hiddenUntil', { time: formatDateAndTime(review.hiddenUntil) })}
            </Notice>
          )}
          <Stars rating={review.stars} size={20} />
          <FoldedText size="md">{review.text}</FoldedText>
          {review.photoKeys.length > 0 && <ReviewPhotos review={review} />}
          {review.reply && <Quote label={t('reviews.reply')}>{review.reply}</Quote>}
          <ReviewFacts review={review} />
          {review.reports.length > 0 && <Reports reports={review.reports} />}
          <SubjectActivity subjectId={review.id} />
        </Detail>
      )}
    </QueryState>
  );
}

function ReviewPhotos({ review }) {
  return (
    <QueryState query={useReviewPhotos(review)} skeletonHeights={[110]}>
      {(urls) => <Photos photos={urls.map((url) => ({ url }))} />}
    </QueryState>
  );
}

function ReviewFacts({ review }) {
  const { t } = useTranslation();
  const { author, shopId, shopName, serviceItemName, redeemed, createdAt, updatedAt } = review;
  const authorLink = <TextLink to={`/accounts/${author.id}`}>{author.displayName}</TextLink>;
  const shopLinks = (
    <>
      <TextLink to={`/shops/${shopId}`}>{shopName}</TextLink>
      {' · '}
      <TextLink to={`/reviews?shopId=${shopId}`}>{t('reviews.allOfShop')}</TextLink>
    </>
  );

  return (
    <Facts
      facts={[
        [t('reviews.author'), authorLink],
        [t('reviews.shop'), shopLinks],
        [t('reviews.item'), joinFacts(serviceItemName, !redeemed && t('reviews.notCollected'))],
        [t('reviews.written'), formatDateAndTime(createdAt)],
        [t('reviews.edited'), updatedAt !== createdAt && formatDateAndTime(updatedAt)],
      ]}
    />
  );
}
