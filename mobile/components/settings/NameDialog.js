import { useServerForm } from '@hanip/client';
import { profileSchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { useUpdateMe } from '../../api/accounts';
import { NameField } from '../form/fields';
import Form from '../form/Form';
import SubmitButton from '../form/SubmitButton';
import Dialog from '../modals/Dialog';

export default function NameDialog({ displayName, onClose }) {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const { form, submit } = useServerForm({
    schema: profileSchema,
    defaultValues: { displayName },
    send: (changes) => updateMe.mutateAsync(changes).then(onClose),
  });

  return (
    <Dialog title={t('settings.changeName')} busy={updateMe.isPending} onClose={onClose}>
      <Form form={form} submit={submit}>
        <NameField autoFocus />
        <SubmitButton title={t('common.save')} />
      </Form>
    </Dialog>
  );
}
