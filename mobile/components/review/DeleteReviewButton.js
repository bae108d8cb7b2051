import { useTranslation } from 'react-i18next';
import useDialog from '../modals/useDialog';
import IconButton from '../IconButton';
import DeleteReviewDialog from './DeleteReviewDialog';

export default function DeleteReviewButton({ visit, onDeleted }) {
  const { t } = useTranslation();
  const dialog = useDialog();
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('reviews.delete')}
        color="bad"
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DeleteReviewDialog
          reviewId={visit.review.id}
          visitId={visit.id}
          onDeleted={onDeleted}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
