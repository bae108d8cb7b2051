import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useOpenReview from '../review/useOpenReview';
import useOpenShop from '../shop/useOpenShop';
import useVisitStatus from '../reward/useVisitStatus';
import Card, { CardActions } from '../Card';
import LinkButton from '../LinkButton';
import Tag from '../Tag';
import Touchable from '../Touchable';
import VisitHeading from './VisitHeading';

const TONES = { verified: 'warm', redeemed: 'good', expired: 'quiet' };

export default function VisitCard({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const openShop = useOpenShop();
  const openReview = useOpenReview();
  const { status, isOpen, canReview } = useVisitStatus(visit);

  return (
    <Card testID="visit-card">
      <Touchable onPress={() => openShop(visit.shopId)}>
        <VisitHeading visit={visit} when={format.day(visit.verifiedAt)}>
          <Tag tone={TONES[status]}>{t(`history.statuses.${status}`)}</Tag>
        </VisitHeading>
      </Touchable>
      {(isOpen || canReview) && (
        <CardActions>
          {isOpen && (
            <LinkButton
              icon="gift-outline"
              title={t('history.showReward')}
              onPress={() => navigation.navigate('Reward', { visitId: visit.id })}
            />
          )}
          {canReview && (
            <LinkButton
              icon={visit.review ? 'pencil-outline' : 'star-outline'}
              title={visit.review ? t('reviews.edit') : t('history.review')}
              onPress={() => openReview(visit.id)}
            />
          )}
        </CardActions>
      )}
    </Card>
  );
}
