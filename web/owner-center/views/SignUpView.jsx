import { ownerSignUpFormSchema } from '@hanip/rules';
import { mdiAccountOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import CodeFlow from '../../shared/components/auth/CodeFlow';
import PasswordField from '../../shared/components/auth/PasswordField';
import useCodeFlow from '../../shared/components/auth/useCodeFlow';
import Field from '../../shared/components/forms/Field';
import { useSendCode, useVerifyCode } from '../api/accounts';
import TermsField from '../components/forms/TermsField';

export default function SignUpView() {
  const { t } = useTranslation();
  const flow = useCodeFlow({
    sendCode: useSendCode('signup'),
    verifyCode: useVerifyCode('signup'),
    schema: ownerSignUpFormSchema,
    defaultValues: { displayName: '', password: '', ownerTerms: false },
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
      <TermsField />
    </CodeFlow>
  );
}
