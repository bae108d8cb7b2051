import { useTranslation } from 'react-i18next';
import { useRedeemVisit } from '../../api/visits';
import useDevice from '../../hooks/useDevice';
import useErrorMessage from '../../hooks/useErrorMessage';
import useOpenReview from '../../hooks/useOpenReview';
import useVisitStatus from '../../hooks/useVisitStatus';
import Button from '../Button';
import ErrorText from '../form/ErrorText';

export default function RewardActions({ visit }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const messageFor = useErrorMessage();
  const openReview = useOpenReview();
  const redeem = useRedeemVisit();
  const { isOpen, canReview } = useVisitStatus(visit);

  return (
    <>
      {isOpen && redeem.error && <ErrorText centred message={messageFor(redeem.error)} />}
      {isOpen && (
        <Button
          title={t('reward.markReceived')}
          busy={redeem.isPending}
          onPress={() => redeem.mutate(visit.id, { onSuccess: () => haptics.success() })}
        />
      )}
      {canReview && (
        <Button
          title={visit.review ? t('reviews.edit') : t('reviews.write')}
          look={isOpen ? 'secondary' : 'primary'}
          onPress={() => openReview(visit.id)}
        />
      )}
    </>
  );
}
