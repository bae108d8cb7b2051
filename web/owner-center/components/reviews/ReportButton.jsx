import { MAX_REASON_LENGTH, OWNER_REPORT_REASONS, ownerReportSchema } from '@hanip/rules';
import { Text, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiFlagOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../shared/components/forms/ChipsField';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import IconButton from '../../../shared/components/IconButton';
import Dialog from '../../../shared/components/modals/Dialog';
import { useReportReview } from '../../api/reviews';

export default function ReportButton({ shop, review }) {
  const { t } = useTranslation();
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      {!review.report && (
        <IconButton icon={mdiFlagOutline} label={t('report.title')} ml="auto" onClick={open} />
      )}
      <Dialog opened={isOpen} title={t('report.title')} onClose={close}>
        <ReportForm shop={shop} review={review} onSent={close} />
      </Dialog>
    </>
  );
}

function ReportForm({ shop, review, onSent }) {
  const { t } = useTranslation();
  const { send } = useReportReview(shop.id, review.id);
  const form = useWebForm({
    schema: ownerReportSchema,
    defaultValues: { reason: '', note: '' },
    draftKey: `report/${review.id}`,
    send,
    onSent,
  });
  const options = OWNER_REPORT_REASONS.map((value) => ({
    value,
    label: t(`reviews.reasons.${value}`),
  }));

  return (
    <Form form={form} submitLabel={t('report.send')}>
      <Text>{t('report.intro')}</Text>
      <ChipsField name="reason" label={t('report.reason')} options={options} />
      <Field
        as={Textarea}
        name="note"
        label={t('report.note')}
        description={t('report.noteHint')}
        maxCharacters={MAX_REASON_LENGTH}
        rows={3}
      />
    </Form>
  );
}
