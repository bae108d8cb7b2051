import { useClearRefusalOnEdit, useCodeEntry } from '@hanip/client';
import { OPERATOR_IDLE_MINUTES, operatorLoginSchema, operatorSignInSchema } from '@hanip/rules';
import { Button, Stack, Text } from '@mantine/core';
import { mdiCheckCircleOutline, mdiLockClock } from '@mdi/js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { CodeStep } from '../../shared/components/auth/CodeFlow';
import EmailField from '../../shared/components/auth/EmailField';
import PasswordField from '../../shared/components/auth/PasswordField';
import Form from '../../shared/components/forms/Form';
import useWebForm from '../../shared/components/forms/useWebForm';
import Notice from '../../shared/components/Notice';
import PageTitle from '../../shared/components/PageTitle';
import { useStore } from '../../shared/config/store';
import { useSendSignInCode, useSignIn } from '../api/signIn';

export default function SignInView() {
  const { t } = useTranslation();
  // The email and password that the server accepted. They stay in memory, never in the history.
  const [login, setLogin] = useState(null);

  return (
    <Stack>
      <PageTitle ta="center">{t('auth.signIn')}</PageTitle>
      {login ? (
        <SecondFactor login={login} onBack={() => setLogin(null)} />
      ) : (
        <PasswordStep onAccepted={setLogin} />
      )}
    </Stack>
  );
}

function PasswordStep({ onAccepted }) {
  const { t } = useTranslation();
  const { state } = useLocation();
  const expiredOperator = useStore((store) => store.operator);

  const form = useWebForm({
    schema: operatorLoginSchema,
    defaultValues: { email: state?.email ?? expiredOperator?.email ?? '', password: '' },
    faultsByCode: { UNAUTHORIZED: { password: 'wrongPassword' } },
    send: useSendSignInCode().mutateAsync,
    onSent: (reply, login) => onAccepted(login),
  });
  useClearRefusalOnEdit(form.methods, 'email');
  const email = useWatch({ control: form.methods.control, name: 'email' });

  return (
    <>
      {state?.hasNewPassword && (
        <Notice icon={mdiCheckCircleOutline}>{t('auth.passwordSaved')}</Notice>
      )}
      {expiredOperator && !state?.hasNewPassword && (
        <Notice icon={mdiLockClock}>{t('auth.ended', { minutes: OPERATOR_IDLE_MINUTES })}</Notice>
      )}
      <Form form={form} submitLabel={t('auth.continue')}>
        <EmailField />
        <PasswordField label={t('auth.password')} />
      </Form>
      <Stack gap={0} align="center">
        <Text size="sm" c="dimmed">
          {t('auth.noPassword')}
        </Text>
        <Button component={Link} to="/set-password" state={{ email }} variant="subtle" size="sm">
          {t('auth.setPassword')}
        </Button>
      </Stack>
    </>
  );
}

function SecondFactor({ login, onBack }) {
  const { t } = useTranslation();
  const entry = useCodeEntry(useSignIn(login).mutateAsync, 'spentCode');

  const codeForm = useWebForm({
    schema: operatorSignInSchema.pick({ code: true }),
    defaultValues: { code: '' },
    faultsByCode: entry.faultsByCode,
    send: entry.send,
  });
  useClearRefusalOnEdit(codeForm.methods, 'code');

  const flow = {
    email: login.email,
    codeForm,
    sendCode: useSendSignInCode(login),
    expectNewCode: () => entry.expectNewCode(codeForm.methods),
    changeEmail: onBack,
  };

  return (
    <>
      <Text size="sm" c="dimmed" ta="center" role="status">
        {t('auth.codeSent', { email: login.email })}
      </Text>
      <CodeStep flow={flow} submitLabel={t('auth.signIn')} />
    </>
  );
}
