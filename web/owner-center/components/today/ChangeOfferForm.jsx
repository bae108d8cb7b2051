import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { useChangeOffer } from '../../api/offers';
import QuantityField from '../forms/QuantityField';
import { changesSchemaFor, clockTimeOf } from './offerForm';

export default function ChangeOfferForm({ offer, onSaved }) {
  const { t } = useTranslation();
  const form = useWebForm({
    schema: changesSchemaFor(offer),
    defaultValues: { until: clockTimeOf(offer.endsAt), quantity: `${offer.quantity ?? ''}` },
    send: useChangeOffer(offer.shopId).send,
    onSent: onSaved,
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Field
        name="until"
        type="time"
        label={t('offer.endTime')}
        description={t('offer.seoulTime')}
      />
      <QuantityField description={t('offer.countsTaken')} />
    </Form>
  );
}
