import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSubmitReview } from '../../api/reviews';
import useErrorMessage from '../../hooks/useErrorMessage';
import useFormat from '../../hooks/useFormat';
import { useIsAddingPhotos } from './usePhotoPicker';
import useReviewForm from './useReviewForm';
import Button from '../Button';
import ErrorText from '../form/ErrorText';
import VisitHeading from '../history/VisitHeading';
import ActionBar from '../layout/ActionBar';
import ScrollingBody from '../layout/ScrollingBody';
import Text from '../Text';
import PhotosField from './PhotosField';
import ReviewTextField from './ReviewTextField';
import StarsField from './StarsField';
import UploadProgress from './UploadProgress';

export default function ReviewForm({ visit, onSaved, onFailed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const messageFor = useErrorMessage();
  const { form, hasDraft, saveDraft } = useReviewForm(visit);
  const submission = useSubmitReview(visit);
  const isAddingPhotos = useIsAddingPhotos();
  const bodyRef = useRef(null);
  const field = { control: form.control, isLocked: submission.isPending, onChange: saveDraft };

  function submit() {
    Keyboard.dismiss();
    const send = (draft) => submission.mutateAsync(draft).then(onSaved, onFailed);
    const showFaults = () => bodyRef.current.scrollTo({ y: 0 });
    form.handleSubmit(send, showFaults)();
  }

  return (
    <>
      <ScrollingBody ref={bodyRef} style={styles.body}>
        <VisitHeading visit={visit} when={format.dayAndTime(visit.verifiedAt)} />
        <StarsField {...field} />
        <ReviewTextField {...field} hasDraft={hasDraft} />
        <PhotosField {...field} />
      </ScrollingBody>
      <ActionBar>
        {submission.isPending && submission.progress && <UploadProgress {...submission.progress} />}
        {submission.error && (
          <View>
            <ErrorText centred message={messageFor(submission.error)} />
            <Text centred size="caption" color="quiet">
              {t('writeReview.draftKept')}
            </Text>
          </View>
        )}
        <Button
          title={visit.review ? t('writeReview.submitChanges') : t('writeReview.submit')}
          busy={submission.isPending}
          disabled={isAddingPhotos}
          onPress={submit}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 20, paddingHorizontal: 20 },
});
