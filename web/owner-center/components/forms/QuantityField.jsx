import { mdiCounter } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';

export default function QuantityField({ description }) {
  const { t } = useTranslation();

  return (
    <Field
      name="quantity"
      label={t('offer.quantity')}
      description={description}
      placeholder={t('offer.noLimit')}
      icon={mdiCounter}
      inputMode="numeric"
      autoComplete="off"
    />
  );
}
