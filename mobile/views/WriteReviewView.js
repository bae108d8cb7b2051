import { useTranslation } from 'react-i18next';
import { useVisit } from '../api/visits';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import QueryFallback from '../components/states/QueryFallback';
import { showToast } from '../components/Toasts';
import DeleteReviewButton from '../components/writeReview/DeleteReviewButton';
import ReviewForm from '../components/writeReview/ReviewForm';
import ReviewFormSkeleton from '../components/writeReview/ReviewFormSkeleton';

export default function WriteReviewView({ navigation, route }) {
  const { t } = useTranslation();
  const query = useVisit(route.params.visitId);
  const visit = query.data;
  const leave = () => navigation.goBack();

  function thankAndLeave() {
    showToast(t('writeReview.saved'));
    leave();
  }

  return (
    <Screen hasForm>
      <Header
        title={visit?.review ? t('writeReview.editTitle') : t('writeReview.title')}
        action={visit?.review && <DeleteReviewButton visit={visit} onDeleted={leave} />}
      />
      {visit ? (
        <ReviewForm visit={visit} onSaved={thankAndLeave} />
      ) : (
        <QueryFallback query={query} skeleton={<ReviewFormSkeleton />} />
      )}
    </Screen>
  );
}
