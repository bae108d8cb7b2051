import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useFormat from '../../hooks/useFormat';
import { selectDraft } from '../../redux/slices/drafts.slice';
import useOpenShop from '../shop/useOpenShop';
import useVisitStatus from '../reward/useVisitStatus';
import Card, { CardActions } from '../Card';
import ReportProblemLink from '../help/ReportProblemLink';
import Row from '../layout/Row';
import LinkButton from '../LinkButton';
import HiddenNotice from '../review/HiddenNotice';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';
import VisitHeading from './VisitHeading';

const TONES = { verified: 'warm', redeemed: 'good', expired: 'quiet' };

export default function VisitCard({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const openShop = useOpenShop();
  const { status, isOpen, canReview } = useVisitStatus(visit);
  const hasDraft = useSelector((state) => Boolean(selectDraft(state, visit.id)));
  const reviewTitle = visit.review ? t('reviews.edit') : t('history.review');
  // History's total adds up the redeemed visits only.
  const isInTotal = status === 'redeemed';

  return (
    <Card testID="visit-card">
      <Touchable onPress={() => openShop(visit.shopId)}>
        <VisitHeading visit={visit} when={format.dayAndTime(visit.verifiedAt)}>
          <View style={styles.outcome}>
            <Tag tone={TONES[status]}>{t(`history.statuses.${status}`)}</Tag>
            <Text
              bold={isInTotal}
              size="small"
              color={isInTotal ? 'text' : 'quiet'}
              style={status === 'expired' && styles.missed}
            >
              {format.won(visit.priceKrw)}
            </Text>
          </View>
        </VisitHeading>
      </Touchable>
      {visit.review && visit.reviewHiddenUntil && (
        <HiddenNotice isMine until={visit.reviewHiddenUntil} />
      )}
      <CardActions>
        {isOpen && (
          <LinkButton
            icon="gift-outline"
            title={t('history.showReward')}
            onPress={() => navigation.navigate('Reward', { visitId: visit.id })}
          />
        )}
        {(canReview || hasDraft) && (
          <Row gap={6}>
            <LinkButton
              icon={visit.review || hasDraft ? 'pencil-outline' : 'star-outline'}
              title={canReview ? reviewTitle : t('history.viewDraft')}
              onPress={() => navigation.navigate('WriteReview', { visitId: visit.id })}
            />
            {canReview && hasDraft && <Tag tone="warm">{t('history.draft')}</Tag>}
          </Row>
        )}
        <ReportProblemLink visit={visit} />
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
  missed: { textDecorationLine: 'line-through' },
});
