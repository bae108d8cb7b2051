import { useResetOnReconnect } from '@hanip/client';
import { reviewFormSchema } from '@hanip/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSubmitReview } from '../../api/reviews';
import useErrorMessage from '../../hooks/useErrorMessage';
import useFormat from '../../hooks/useFormat';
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
import useDraft from './useDraft';
import usePhotoPicker from './usePhotoPicker';

export default function ReviewForm({ visit, onSaved, onFailed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const messageFor = useErrorMessage();
  const bodyRef = useRef(null);
  const draft = useDraft(visit);
  const { stars, text, photos } = draft.values;
  const picker = usePhotoPicker(photos, (allPhotos) => draft.change({ photos: allPhotos }));
  const submission = useSubmitReview(visit);
  useResetOnReconnect(submission);
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    values: { stars, text },
    resetOptions: { keepErrors: true },
  });

  function fieldProps(name) {
    return {
      value: draft.values[name],
      error: form.formState.errors[name],
      isLocked: submission.isPending,
      onChange(value) {
        form.clearErrors(name);
        draft.change({ [name]: value });
      },
    };
  }

  function submit() {
    Keyboard.dismiss();
    const send = (fields) => submission.mutateAsync({ ...fields, photos }).then(onSaved, onFailed);
    const scrollToErrors = () => bodyRef.current.scrollTo({ y: 0 });
    form.handleSubmit(send, scrollToErrors)();
  }

  return (
    <>
      <ScrollingBody ref={bodyRef} style={styles.body}>
        <VisitHeading visit={visit} when={format.dayAndTime(visit.verifiedAt)} />
        <StarsField {...fieldProps('stars')} />
        <ReviewTextField
          {...fieldProps('text')}
          note={draft.isStored && t('writeReview.draftSaved')}
        />
        <PhotosField
          photos={photos}
          picker={picker}
          isLocked={submission.isPending || picker.isBusy}
          onRemove={draft.removePhoto}
        />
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
          disabled={picker.isBusy}
          onPress={submit}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 20, paddingHorizontal: 20 },
});
