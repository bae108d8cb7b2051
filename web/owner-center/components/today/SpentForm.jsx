import { spentSchema } from '@hanip/rules';
import { mdiCurrencyKrw } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { formatNumber } from '../../../shared/config/format';
import { useNoteSpent } from '../../api/visits';

// Nothing typed takes the figure away.
const schema = z.object({
  spentKrw: z.preprocess((typed) => typed.trim() || null, spentSchema.shape.spentKrw),
});

export default function SpentForm({ shop, visit, onSaved }) {
  const { t } = useTranslation();
  const form = useWebForm({
    schema,
    defaultValues: { spentKrw: visit.spentKrw === null ? '' : formatNumber(visit.spentKrw) },
    send: useNoteSpent(shop.id, visit.id).send,
    onSent: onSaved,
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Field
        name="spentKrw"
        label={t('spent.amount', { code: visit.code })}
        description={t('spent.hint')}
        icon={mdiCurrencyKrw}
        inputMode="numeric"
        autoComplete="off"
        data-autofocus
      />
    </Form>
  );
}
