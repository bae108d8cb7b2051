import { resetSchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import CodeFlow from '../../shared/components/auth/CodeFlow';
import PasswordField from '../../shared/components/auth/PasswordField';
import useCodeFlow from '../../shared/components/auth/useCodeFlow';
import { useSendCode, useVerifyCode } from '../api/accounts';

export default function ResetPasswordView() {
  const { t } = useTranslation();
  const flow = useCodeFlow({
    sendCode: useSendCode('reset'),
    verifyCode: useVerifyCode('reset'),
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
