import { resetSchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import CodeFlow from '../components/auth/CodeFlow';
import PasswordField from '../components/auth/PasswordField';

export default function ResetPasswordView() {
  const { t } = useTranslation();

  return (
    <CodeFlow
      purpose="reset"
      title={t('auth.resetPassword')}
      intro={t('auth.resetIntro')}
      schema={resetSchema}
      defaultValues={{ password: '' }}
      submitLabel={t('auth.savePassword')}
    >
      <PasswordField label={t('auth.newPassword')} isNew />
    </CodeFlow>
  );
}
