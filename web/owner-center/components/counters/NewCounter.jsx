import { newCounterSchema } from '@hanip/rules';
import { mdiTabletCellphone } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { useAddCounter } from '../../api/counters';
import Invitation from './Invitation';

// Asks for the device's name, and then shows the link that pairs it.
export default function NewCounter({ shop, onDone }) {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState(null);
  const form = useWebForm({
    schema: newCounterSchema,
    defaultValues: { name: '' },
    isAdding: true,
    send: useAddCounter(shop.id).send,
    onSent: setInvitation,
  });

  if (invitation) {
    return (
      <Invitation
        shop={shop}
        invitation={invitation}
        onRetry={() => setInvitation(null)}
        onDone={onDone}
      />
    );
  }

  return (
    <Form form={form} submitLabel={t('counters.showCode')}>
      <Field
        name="name"
        label={t('counters.name')}
        placeholder={t('counters.namePlaceholder')}
        icon={mdiTabletCellphone}
        autoComplete="off"
        data-autofocus
      />
    </Form>
  );
}
