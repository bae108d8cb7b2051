import { mdiEmailOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Field from '../forms/Field';

export default function EmailField() {
  const { t } = useTranslation();

  return (
    <Field
      name="email"
      type="email"
      label={t('auth.email')}
      icon={mdiEmailOutline}
      autoComplete="username"
    />
  );
}
