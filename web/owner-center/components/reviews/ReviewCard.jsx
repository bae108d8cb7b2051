import { MAX_REVIEW_PHOTOS } from '@hanip/rules';
import { AspectRatio, Avatar, Group, Image, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { mdiCheckDecagram, mdiFlagOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import FoldedText from '../../../shared/components/FoldedText';
import Stars from '../../../shared/components/Stars';
import Tag from '../../../shared/components/Tag';
import { formatDate } from '../../../shared/config/format';

export default function ReviewCard({ review, action, children }) {
  const { t } = useTranslation();
  // A flag or an emoji is several code points, and must stay whole.
  const [{ segment: initial }] = new Intl.Segmenter().segment(review.authorName);
  const item = review.serviceItemName;

  return (
    <Paper component="article" aria-label={review.authorName} p="md">
      <Stack gap="xs">
        <Group gap="sm" wrap="nowrap">
          <Avatar color="brand" size={44} aria-hidden>
            {initial}
          </Avatar>
          <div>
            <Text fw={700}>{review.authorName}</Text>
            <Group gap={6}>
              <Stars rating={review.stars} />
              <Text size="xs" c="dimmed">
                {formatDate(review.createdAt)}
                {review.edited && ` · ${t('reviews.edited')}`}
              </Text>
            </Group>
          </div>
          {action}
        </Group>
        <Tag icon={mdiCheckDecagram}>
          {review.redeemed ? t('reviews.gotFree', { item }) : t('reviews.wasOffered', { item })}
        </Tag>
        <FoldedText>{review.text}</FoldedText>
        {review.photoUrls.length > 0 && <Photos review={review} />}
        {review.report && (
          <Tag tone="quiet" icon={mdiFlagOutline}>
            {t(review.report.settled ? 'report.settled' : 'report.waiting')}
          </Tag>
        )}
        {children}
      </Stack>
    </Paper>
  );
}

function Photos({ review }) {
  const { t } = useTranslation();

  return (
    <SimpleGrid cols={MAX_REVIEW_PHOTOS} spacing={8} maw={400}>
      {review.photoUrls.map((url, index) => (
        <AspectRatio key={url} component="a" href={url} target="_blank">
          <Image
            src={review.thumbUrls[index]}
            alt={t('photos.open', { number: index + 1 })}
            radius="sm"
            loading="lazy"
          />
        </AspectRatio>
      ))}
    </SimpleGrid>
  );
}
