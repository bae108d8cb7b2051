import { useTranslation } from 'react-i18next';
import { useVisit } from '../api/visits';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import QueryFallback from '../components/states/QueryFallback';
import { showToast } from '../components/Toasts';
import DeleteReviewButton from '../components/review/DeleteReviewButton';
import ReviewForm from '../components/review/ReviewForm';
import ReviewFormSkeleton from '../components/review/ReviewFormSkeleton';

export default function WriteReviewView({ navigation, route }) {
  const { t } = useTranslation();
  const query = useVisit(route.params.visitId);
  const visit = query.data;

  // Uploads can be slow, so the user may have left by the time either of these is called.
  function handleSaved() {
    showToast(t('writeReview.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleFailed() {
    if (!navigation.isFocused()) showToast(t('writeReview.failed'));
  }

  return (
    <Screen hasForm>
      <Header
        title={visit?.review ? t('writeReview.editTitle') : t('writeReview.title')}
        action={
          visit?.review && (
            <DeleteReviewButton visit={visit} onDeleted={() => navigation.goBack()} />
          )
        }
      />
      {visit ? (
        <ReviewForm visit={visit} onSaved={handleSaved} onFailed={handleFailed} />
      ) : (
        <QueryFallback query={query} skeleton={<ReviewFormSkeleton />} />
      )}
    </Screen>
  );
}
