import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Avatar from '../Avatar';
import Card from '../Card';
import Row from '../layout/Row';
import Tag from '../Tag';
import Text from '../Text';
import { colors, radii } from '../themes';
import OwnReviewActions from './OwnReviewActions';
import ReportButton from './ReportButton';
import ReviewPhotos from './ReviewPhotos';
import Stars from './Stars';

function ReviewCard({ review, style }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card testID="review-card" style={style}>
      <Row>
        <Avatar name={review.authorName} size={44} />
        <View style={styles.author}>
          <Text bold numberOfLines={1}>
            {review.authorName}
          </Text>
          <View style={styles.verdict}>
            <Stars rating={review.stars} size={15} />
            <Text size="caption" color="quiet">
              {format.age(review.createdAt)}
            </Text>
          </View>
        </View>
        {!review.mine && <ReportButton review={review} />}
      </Row>
      <Text size="small">{review.text}</Text>
      <ReviewPhotos review={review} />
      <Tag tone="good" icon="check-decagram" style={styles.label}>
        {t('reviews.gotFree', { item: review.serviceItemName })}
      </Tag>
      {review.reply && (
        <View style={styles.reply}>
          <Text bold size="caption" color="quiet">
            {t('reviews.reply')}
          </Text>
          <Text size="small">{review.reply}</Text>
        </View>
      )}
      {review.mine && <OwnReviewActions review={review} />}
    </Card>
  );
}

export default memo(ReviewCard);

const styles = StyleSheet.create({
  author: { flex: 1, gap: 2 },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  label: { alignSelf: 'flex-start' },
  reply: { gap: 4, padding: 12, borderRadius: radii.photo, backgroundColor: colors.ground },
});
