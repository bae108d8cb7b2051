import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Avatar from '../Avatar';
import Card, { CardActions } from '../Card';
import IconButton from '../IconButton';
import Row from '../layout/Row';
import LinkButton from '../LinkButton';
import Photo from '../Photo';
import Tag from '../Tag';
import Text from '../Text';
import { colors, radii } from '../themes';
import Touchable from '../Touchable';
import FoldedText from '../FoldedText';
import HiddenNotice from './HiddenNotice';
import PhotoTiles from './PhotoTiles';
import ReportDialog from './ReportDialog';
import Stars from './Stars';
import useReviewDeletion from './useReviewDeletion';

function ReportButton({ review }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('report.open', { author: review.authorName })}
        color="quiet"
        fill="white"
        onPress={() => setIsOpen(true)}
        style={styles.report}
      />
      {isOpen && <ReportDialog review={review} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Photos({ review, shopId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PhotoTiles>
      {review.thumbUrls.map((path, index) => (
        <Touchable
          key={path}
          aria-label={t('photos.open', { number: index + 1, total: review.thumbUrls.length })}
          onPress={() =>
            navigation.navigate('Photos', { shopId, reviewId: review.id, firstIndex: index })
          }
          style={StyleSheet.absoluteFill}
        >
          <Photo path={path} style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
    </PhotoTiles>
  );
}

function AuthorActions({ review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useReviewDeletion({ reviewId: review.id, visitId: review.visitId });

  return (
    <CardActions>
      {review.hiddenUntil ? (
        <LinkButton
          icon="lifebuoy"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      ) : (
        <LinkButton
          icon="pencil-outline"
          title={t('reviews.edit')}
          disabled={deletion.isPending}
          onPress={() => navigation.navigate('WriteReview', { visitId: review.visitId })}
        />
      )}
      <LinkButton
        icon="trash-can-outline"
        title={deletion.isPending ? t('reviews.deleting') : t('reviews.delete')}
        color="bad"
        disabled={deletion.isPending}
        onPress={deletion.askAndDelete}
      />
    </CardActions>
  );
}

function ReviewCard({ review, shopId, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const item = review.serviceItemName;

  if (review.hiddenUntil) {
    return (
      <Card testID="review-card" style={style}>
        <HiddenNotice until={review.hiddenUntil} isMine={review.mine} />
        {review.mine && <AuthorActions review={review} />}
      </Card>
    );
  }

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
              {format.facts(format.age(review.createdAt), review.edited && t('reviews.edited'))}
            </Text>
          </View>
        </View>
        {!review.mine && <ReportButton review={review} />}
      </Row>
      <Tag tone="good" icon="check-decagram" style={styles.label}>
        {review.redeemed ? t('reviews.gotFree', { item }) : t('reviews.wasOffered', { item })}
      </Tag>
      <FoldedText text={review.text} />
      <Photos review={review} shopId={shopId} />
      {review.reply && (
        <View style={styles.reply}>
          <Text bold size="caption" color="quiet">
            {t('reviews.reply')}
          </Text>
          <FoldedText text={review.reply} />
        </View>
      )}
      {review.mine && <AuthorActions review={review} />}
    </Card>
  );
}

export default memo(ReviewCard);

const styles = StyleSheet.create({
  author: { flex: 1, gap: 2 },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  report: { marginHorizontal: -8 },
  label: { alignSelf: 'flex-start' },
  reply: { gap: 4, padding: 12, borderRadius: radii.photo, backgroundColor: colors.ground },
});
