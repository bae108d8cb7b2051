import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { useVisit } from '../api/visits';
import IconButton from '../components/IconButton';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ReviewForm from '../components/review/ReviewForm';
import useReviewDeletion from '../components/review/useReviewDeletion';
import QueryFallback from '../components/states/QueryFallback';
import Skeleton from '../components/states/Skeleton';
import SkeletonRows from '../components/states/SkeletonRows';
import { radii } from '../components/themes';
import { showToast } from '../components/Toasts';
import { selectDraft } from '../redux/slices/drafts.slice';

function FormSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonRows count={1} pictureSize={46} Frame={View} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={150} radius={radii.card} />
    </View>
  );
}

function DeleteButton({ visit, onDeleted }) {
  const { t } = useTranslation();
  const deletion = useReviewDeletion({ reviewId: visit.review.id, visitId: visit.id, onDeleted });
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('reviews.delete')}
      color="bad"
      disabled={deletion.isPending}
      onPress={deletion.askAndDelete}
    />
  );
}

export default function WriteReviewView({ navigation, route }) {
  const { t } = useTranslation();
  const store = useStore();
  const query = useVisit(route.params.visitId);
  const visit = query.data;

  // A request can be slow, so the user may have left this screen by the time it ends.
  function close() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleSaved() {
    showToast(t('writeReview.saved'));
    close();
  }

  function handleFailed() {
    // Signing out fails a submit too, and leaves no draft to speak of.
    const hasDraft = Boolean(selectDraft(store.getState(), visit.id));
    if (hasDraft && !navigation.isFocused()) showToast(t('writeReview.failed'));
  }

  return (
    <Screen hasForm>
      <Header
        title={visit?.review ? t('writeReview.editTitle') : t('writeReview.title')}
        action={visit?.review && <DeleteButton visit={visit} onDeleted={close} />}
      />
      {visit ? (
        <ReviewForm visit={visit} onSaved={handleSaved} onFailed={handleFailed} onClose={close} />
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 20, paddingTop: 12, paddingHorizontal: 20 },
});
