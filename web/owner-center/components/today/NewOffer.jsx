import { Paper, Text, Title } from '@mantine/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../shared/components/forms/ChipsField';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { formatLength } from '../../../shared/config/format';
import { useStartOffer } from '../../api/offers';
import FreeItemField from '../forms/FreeItemField';
import QuantityField from '../forms/QuantityField';
import offerableItems from '../menu/offerableItems';
import { offerFormSchema, UNTIL } from './offerForm';

const USUAL_MINUTES = [30, 60, 120];

export default function NewOffer({ shop }) {
  const { t } = useTranslation();
  const items = offerableItems(shop);
  const form = useWebForm({
    schema: offerFormSchema,
    defaultValues: { menuItemId: items[0].id, duration: '60', until: '', quantity: '' },
    send: useStartOffer(shop.id).send,
  });
  const duration = useWatch({ control: form.methods.control, name: 'duration' });

  const durations = [
    ...USUAL_MINUTES.map((minutes) => ({ value: String(minutes), label: formatLength(minutes) })),
    { value: UNTIL, label: t('offer.chooseEnd') },
  ];

  return (
    <Paper p="md">
      <Title order={2}>{t('offer.quietNow')}</Title>
      <Text size="sm" c="dimmed" mb="sm">
        {shop.bookmarkCount > 0
          ? t('offer.followers', { count: shop.bookmarkCount })
          : t('offer.intro')}
      </Text>
      <Form form={form} submitLabel={t('offer.start')}>
        <FreeItemField menu={items} />
        <ChipsField name="duration" label={t('offer.duration')} options={durations} />
        {duration === UNTIL && (
          <Field
            name="until"
            type="time"
            label={t('offer.endTime')}
            description={t('offer.seoulTime')}
          />
        )}
        <QuantityField />
      </Form>
    </Paper>
  );
}
