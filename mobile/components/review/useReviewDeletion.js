import { useTranslation } from 'react-i18next';
import { useDeleteReview } from '../../api/reviews';
import useErrorMessage from '../../hooks/useErrorMessage';
import useConfirm from '../modals/useConfirm';
import { showToast } from '../Toasts';

// The question closes before the request leaves, so there is no Cancel that could come too late.
export default function useReviewDeletion({ reviewId, visitId, onDeleted }) {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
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
      showToast(messageFor(error));
    }
  }

  return { askAndDelete, isPending: deletion.isPending };
}
