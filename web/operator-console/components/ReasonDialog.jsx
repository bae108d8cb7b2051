import { MAX_REASON_LENGTH, optionalReasonSchema, reasonSchema } from '@hanip/rules';
import { Text, Textarea } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Field from '../../shared/components/forms/Field';
import Form from '../../shared/components/forms/Form';
import useWebForm from '../../shared/components/forms/useWebForm';
import Dialog from '../../shared/components/modals/Dialog';

// The title holds a name, which in large text could cover the field if it stayed on top.
const SCROLLING_TITLE = { header: { position: 'static' } };

// Says what a decision will do, asks why it is made, and calls `send({ reason })`.
// Under its `draftKey`, the reason outlives closing the dialog and being timed out.
export default function ReasonDialog({ opened, title, onClose, ...form }) {
  return (
    <Dialog opened={opened} title={title} styles={SCROLLING_TITLE} onClose={onClose}>
      <ReasonForm {...form} onSent={onClose} />
    </Dialog>
  );
}

function ReasonForm({ message, hint, action, isOptional = false, draftKey, send, onSent }) {
  const { t } = useTranslation();
  const schema = isOptional ? optionalReasonSchema : reasonSchema;
  const defaultValues = { reason: '' };
  const form = useWebForm({ schema, defaultValues, draftKey, send, onSent });

  return (
    <Form form={form} submitLabel={action}>
      <Text>{message}</Text>
      <Field
        as={Textarea}
        name="reason"
        label={t(isOptional ? 'reason.optionalLabel' : 'reason.label')}
        description={hint ?? t('reason.hint')}
        maxCharacters={MAX_REASON_LENGTH}
        rows={3}
        data-autofocus
      />
    </Form>
  );
}
