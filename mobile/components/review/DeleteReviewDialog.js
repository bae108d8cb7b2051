import { useTranslation } from 'react-i18next';
import { useDeleteReview } from '../../api/reviews';
import { showToast } from '../Toasts';
import ConfirmDialog from '../modals/ConfirmDialog';

export default function DeleteReviewDialog({ reviewId, visitId, onDeleted, onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteReview({ reviewId, visitId });

  function finish() {
    onClose();
    showToast(t('reviews.deleted'));
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={t('reviews.deleteTitle')}
      message={t('reviews.deleteWarning')}
      confirm={{
        title: t('common.delete'),
        look: 'danger',
        busy: deletion.isPending,
        onPress: () => deletion.mutate(undefined, { onSuccess: finish }),
      }}
      error={deletion.error}
      onClose={onClose}
    />
  );
}
