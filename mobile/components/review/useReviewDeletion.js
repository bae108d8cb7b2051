import { useTranslation } from 'react-i18next';
import { useDeleteReview } from '../../api/reviews';
import useConfirm from '../modals/useConfirm';
import { showToast, useErrorToast } from '../Toasts';

// The question closes before the request leaves, so there is no Cancel that could come too late.
export default function useReviewDeletion({ reviewId, visitId, onDeleted }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const confirm = useConfirm();
  const deletion = useDeleteReview({ reviewId, visitId });

  async function askAndDelete() {
    const isConfirmed = await confirm({
      title: t('reviews.deleteTitle'),
      message: t('reviews.deleteWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;

    try {
      await deletion.mutateAsync();
      showToast(t('reviews.deleted'));
      onDeleted?.();
    } catch (error) {
      showError(error);
    }
  }

  return { askAndDelete, isPending: deletion.isPending };
}
