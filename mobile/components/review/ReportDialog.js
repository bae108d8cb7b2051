import { useServerForm } from '@hanip/client';
import { REPORT_REASONS, reportSchema } from '@hanip/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportReview } from '../../api/reviews';
import Choice from '../form/Choice';
import Form from '../form/Form';
import RadioGroup from '../form/RadioGroup';
import SubmitButton from '../form/SubmitButton';
import { colors } from '../themes';
import { showToast } from '../Toasts';
import Dialog from '../modals/Dialog';

function HideAuthorField({ author }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'hideAuthor' });
  return (
    <View style={styles.hideAuthor}>
      <Choice
        role="checkbox"
        label={t('report.hideAuthor', { author })}
        checked={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </View>
  );
}

export default function ReportDialog({ review, onClose }) {
  const { t } = useTranslation();
  const reportReview = useReportReview(review);
  const { form, submit } = useServerForm({
    schema: reportSchema,
    defaultValues: { reason: null, hideAuthor: false },
    async send(report) {
      const isStored = await reportReview.mutateAsync(report);
      onClose();
      if (isStored) showToast(t('report.sent'));
      else showToast(report.hideAuthor ? t('report.goneNotHidden') : t('report.gone'));
    },
  });

  return (
    <Dialog
      title={t('report.title')}
      message={t('report.intro')}
      busy={reportReview.isPending}
      onClose={onClose}
    >
      <Form form={form} submit={submit}>
        <RadioGroup
          name="reason"
          values={REPORT_REASONS}
          labelOf={(reason) => t(`report.reasons.${reason}`)}
          requiredMessage={t('report.reasonRequired')}
        />
        <HideAuthorField author={review.authorName} />
        <SubmitButton title={t('report.send')} />
      </Form>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  hideAuthor: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.line },
});
