import { emailStartSchema, resetSchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import AuthScreen from '../components/auth/AuthScreen';
import CodeForm from '../components/auth/CodeForm';
import { CodeField, EmailField, PasswordField } from '../components/form/fields';

export default function ResetPasswordView({ navigation, route }) {
  const { t } = useTranslation();
  const codeAndPassword = (
    <>
      <CodeField next="password" />
      <PasswordField isNew label={t('fields.newPassword')} />
    </>
  );

  return (
    <AuthScreen title={t('auth.resetPassword')} onBack={() => navigation.goBack()}>
      <CodeForm
        purpose="reset"
        addressName="email"
        defaultValues={{ email: route.params.email, code: '', password: '' }}
        start={{ schema: emailStartSchema, fields: <EmailField hint={t('auth.resetHint')} /> }}
        verify={{ schema: resetSchema, fields: codeAndPassword, title: t('auth.savePassword') }}
      />
    </AuthScreen>
  );
}
