import { operatorPasswordSchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import CodeFlow from '../../shared/components/auth/CodeFlow';
import PasswordField from '../../shared/components/auth/PasswordField';
import useCodeFlow from '../../shared/components/auth/useCodeFlow';
import { useSendPasswordCode, useSetPassword } from '../api/signIn';

export default function SetPasswordView() {
  const { t } = useTranslation();
  const setPassword = useSetPassword();
  const flow = useCodeFlow({
    sendCode: useSendPasswordCode(),
    verifyCode: setPassword,
    schema: operatorPasswordSchema,
    defaultValues: { password: '' },
  });

  if (setPassword.isSuccess) {
    return <Navigate to="/sign-in" state={{ email: flow.email, hasNewPassword: true }} replace />;
  }

  return (
    <CodeFlow
      flow={flow}
      title={t('auth.setPassword')}
      intro={t('auth.setPasswordIntro')}
      submitLabel={t('auth.savePassword')}
    >
      <PasswordField label={t('auth.newPassword')} isNew />
    </CodeFlow>
  );
}
