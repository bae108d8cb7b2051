import { mdiEmailOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Field from '../forms/Field';

// Not type="email", with which Chrome rewrites a domain such as 예시가게.kr as xn--….
export default function EmailField() {
  const { t } = useTranslation();

  return (
    <Field
      name="email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect="off"
      spellCheck={false}
      label={t('auth.email')}
      icon={mdiEmailOutline}
      autoComplete="username"
    />
  );
}
