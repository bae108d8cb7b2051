import { signUpSchema } from '@hanip/rules';
import { mdiAccountOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import CodeFlow from '../components/auth/CodeFlow';
import PasswordField from '../components/auth/PasswordField';
import Field from '../components/forms/Field';
import useCodeFlow from '../hooks/useCodeFlow';

export default function SignUpView() {
  const { t } = useTranslation();
  const flow = useCodeFlow({
    purpose: 'signup',
    schema: signUpSchema,
    defaultValues: { displayName: '', password: '' },
  });

  return (
    <CodeFlow
      flow={flow}
      title={t('auth.createAnAccount')}
      intro={t('auth.signUpIntro')}
      submitLabel={t('auth.createAccount')}
    >
      <Field
        name="displayName"
        label={t('auth.name')}
        icon={mdiAccountOutline}
        autoComplete="name"
      />
      <PasswordField label={t('auth.password')} isNew />
    </CodeFlow>
  );
}
