import { signUpSchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import AuthScreen from '../components/auth/AuthScreen';
import CodeForm from '../components/auth/CodeForm';
import { CodeField, EmailField, NameField, PasswordField } from '../components/form/fields';

const detailsSchema = signUpSchema.omit({ code: true });

export default function CreateAccountView({ navigation, route }) {
  const { t } = useTranslation();
  const details = (
    <>
      <NameField next="email" />
      <EmailField next="password" />
      <PasswordField isNew />
    </>
  );

  return (
    <AuthScreen title={t('auth.createAccount')} onBack={() => navigation.goBack()}>
      <CodeForm
        purpose="signup"
        addressName="email"
        defaultValues={{ displayName: '', email: route.params.email, password: '', code: '' }}
        start={{ schema: detailsSchema, fields: details }}
        verify={{ schema: signUpSchema, fields: <CodeField />, title: t('auth.createAccount') }}
      />
    </AuthScreen>
  );
}
