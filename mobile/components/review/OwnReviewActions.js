import { useTranslation } from 'react-i18next';
import useDialog from '../modals/useDialog';
import useOpenReview from './useOpenReview';
import { CardActions } from '../Card';
import LinkButton from '../LinkButton';
import DeleteReviewDialog from './DeleteReviewDialog';

export default function OwnReviewActions({ review }) {
  const { t } = useTranslation();
  const openReview = useOpenReview();
  const dialog = useDialog();

  return (
    <CardActions>
      <LinkButton
        icon="pencil-outline"
        title={t('reviews.edit')}
        onPress={() => openReview(review.visitId)}
      />
      <LinkButton
        icon="trash-can-outline"
        title={t('reviews.delete')}
        color="bad"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DeleteReviewDialog reviewId={review.id} visitId={review.visitId} onClose={dialog.close} />
      )}
    </CardActions>
  );
}
