import { resetSchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import CodeFlow from '../components/auth/CodeFlow';
import PasswordField from '../components/auth/PasswordField';
import useCodeFlow from '../hooks/useCodeFlow';

export default function ResetPasswordView() {
  const { t } = useTranslation();
  const flow = useCodeFlow({
    purpose: 'reset',
    schema: resetSchema,
    defaultValues: { password: '' },
  });

  return (
    <CodeFlow
      flow={flow}
      title={t('auth.resetPassword')}
      intro={t('auth.resetIntro')}
      submitLabel={t('auth.savePassword')}
    >
      <PasswordField label={t('auth.newPassword')} isNew />
    </CodeFlow>
  );
}
