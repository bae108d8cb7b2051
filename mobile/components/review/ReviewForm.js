import { useResetOnReconnect } from '@hanip/client';
import { MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH, reviewFormSchema } from '@hanip/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSubmitReview } from '../../api/reviews';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
import useErrorMessage from '../../hooks/useErrorMessage';
import useFormat from '../../hooks/useFormat';
import Button from '../Button';
import ErrorText from '../form/ErrorText';
import TextArea from '../form/TextArea';
import VisitHeading from '../history/VisitHeading';
import ActionBar from '../layout/ActionBar';
import ScrollingBody from '../layout/ScrollingBody';
import useConfirm from '../modals/useConfirm';
import useVisitStatus from '../reward/useVisitStatus';
import Banner from '../states/Banner';
import Text from '../Text';
import PhotosField from './PhotosField';
import ReviewRulesLink from './ReviewRulesLink';
import StarsField from './StarsField';
import UploadProgress from './UploadProgress';
import useDraft from './useDraft';
import usePhotoPicker from './usePhotoPicker';

// Refusals that no change to the draft can mend.
const FINAL_REFUSALS = ['NO_VERIFIED_VISIT', 'OWN_SHOP', 'REVIEW_HIDDEN', 'REVIEW_REMOVED'];

// The error that says why the visit can't be reviewed, or null if it can.
function useFinalRefusal(visit, submitError) {
  const { canReview } = useVisitStatus(visit);
  if (visit.ownShop) return { code: 'OWN_SHOP' };
  if (visit.reviewHiddenUntil) return { code: 'REVIEW_HIDDEN' };
  if (!canReview) return { code: visit.reviewRemoved ? 'REVIEW_REMOVED' : 'NO_VERIFIED_VISIT' };
  return FINAL_REFUSALS.includes(submitError?.code) ? submitError : null;
}

function DraftNotice({ isOutdated, isPublished, isLocked, onDiscard }) {
  const { t } = useTranslation();
  const outdated = isPublished ? t('writeReview.changedSince') : t('writeReview.deletedSince');
  const resumed = isPublished ? t('writeReview.unsavedEdit') : t('writeReview.unsentDraft');
  return (
    <Banner
      icon="file-edit-outline"
      message={isOutdated ? outdated : resumed}
      action={{ title: t('writeReview.discard'), disabled: isLocked, onPress: onDiscard }}
    />
  );
}

export default function ReviewForm({ visit, onSaved, onFailed, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const messageFor = useErrorMessage();
  const confirm = useConfirm();
  const bodyRef = useRef(null);
  const hasJustAppeared = useDoubleTapLock();

  const draft = useDraft(visit);
  const [isResumed, setIsResumed] = useState(draft.isStored);
  const { stars, text, photos } = draft.values;
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    values: { stars, text },
    resetOptions: { keepErrors: true },
  });

  const picker = usePhotoPicker(photos, (allPhotos) => draft.change({ photos: allPhotos }));
  const submission = useSubmitReview(visit);
  useResetOnReconnect(submission);
  const refusal = useFinalRefusal(visit, submission.error);
  const isLocked = submission.isPending || Boolean(refusal);

  function fieldProps(name) {
    return {
      value: draft.values[name],
      error: form.formState.errors[name],
      isLocked,
      onChange(value) {
        form.clearErrors(name);
        draft.change({ [name]: value });
      },
    };
  }

  function submit() {
    Keyboard.dismiss();
    // A field's error or a notice about the draft would appear near the top.
    bodyRef.current.scrollTo({ y: 0 });
    form.handleSubmit((fields) =>
      submission.mutateAsync({ ...fields, photos }).then(onSaved, onFailed),
    )();
  }

  async function discard() {
    const isConfirmed = await confirm({
      title: t('writeReview.discardTitle'),
      message: visit.review ? t('writeReview.publishedStays') : t('reviews.deleteWarning'),
      confirmLabel: t('writeReview.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;

    draft.discard();
    if (refusal) return onClose();
    setIsResumed(false);
    form.clearErrors();
    submission.reset();
  }

  return (
    <>
      <ScrollingBody ref={bodyRef} style={styles.body}>
        <VisitHeading visit={visit} when={format.dayAndTime(visit.verifiedAt)} />
        {draft.isStored && (isResumed || draft.isOutdated) && !refusal && (
          <DraftNotice
            isOutdated={draft.isOutdated}
            isPublished={Boolean(visit.review)}
            isLocked={isLocked || picker.isBusy}
            onDiscard={discard}
          />
        )}
        <StarsField {...fieldProps('stars')} />
        <TextArea
          {...fieldProps('text')}
          label={t('writeReview.text')}
          placeholder={t('writeReview.placeholder')}
          limits={{ min: MIN_REVIEW_LENGTH, max: MAX_REVIEW_LENGTH }}
          note={draft.isStored && t('writeReview.draftSaved')}
        />
        <PhotosField
          photos={photos}
          picker={picker}
          isLocked={isLocked || picker.isBusy}
          onRemove={draft.removePhoto}
        />
        <ReviewRulesLink />
      </ScrollingBody>
      {refusal ? (
        <ActionBar>
          <ErrorText centred message={messageFor(refusal)} />
          {draft.isStored && (
            <Button
              look="neutral"
              title={t('writeReview.discardDraft')}
              disabled={picker.isBusy}
              onPress={discard}
            />
          )}
        </ActionBar>
      ) : (
        <ActionBar>
          {submission.isPending && submission.progress && (
            <UploadProgress {...submission.progress} />
          )}
          {submission.error && (
            <View>
              <ErrorText centred message={messageFor(submission.error)} />
              {draft.isStored && (
                <Text centred size="caption" color="quiet">
                  {t('writeReview.draftKept')}
                </Text>
              )}
            </View>
          )}
          <Button
            title={visit.review ? t('writeReview.submitChanges') : t('writeReview.submit')}
            busy={submission.isPending}
            disabled={picker.isBusy}
            locked={hasJustAppeared}
            onPress={submit}
          />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 20, paddingHorizontal: 20 },
});
