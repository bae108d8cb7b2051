import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiShieldKeyOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Field from '../forms/Field';
import Form from '../forms/Form';
import PageTitle from '../PageTitle';
import { showErrorToast, showToast } from '../toasts';
import EmailField from './EmailField';

// Draws a flow made by useCodeFlow. The children are the fields that go with the code.
export default function CodeFlow({ flow, title, intro, submitLabel, children }) {
  const { t } = useTranslation();
  const { email, isCodeSent } = flow;

  return (
    <Stack>
      <PageTitle ta="center">{title}</PageTitle>
      <Text size="sm" c="dimmed" ta="center" role="status">
        {isCodeSent ? t('auth.codeSent', { email }) : intro}
      </Text>
      {isCodeSent ? (
        <CodeStep flow={flow} submitLabel={submitLabel}>
          {children}
        </CodeStep>
      ) : (
        <Form form={flow.emailForm} submitLabel={t('auth.sendCode')}>
          <EmailField />
        </Form>
      )}
      <Button component={Link} to="/sign-in" state={{ email }} variant="subtle" size="sm">
        {t('auth.backToSignIn')}
      </Button>
    </Stack>
  );
}

export function CodeStep({ flow, submitLabel, children }) {
  const { t } = useTranslation();
  const { email, codeForm, sendCode, expectNewCode, changeEmail } = flow;

  function resend() {
    function onSuccess() {
      expectNewCode();
      showToast(t('toasts.codeResent'));
    }
    sendCode.mutate({ email }, { onSuccess, onError: showErrorToast });
  }

  return (
    <>
      <Form form={codeForm} submitLabel={submitLabel}>
        <Field
          name="code"
          label={t('auth.code')}
          icon={mdiShieldKeyOutline}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        {children}
      </Form>
      <Group gap="xs" grow preventGrowOverflow={false}>
        <Button variant="default" size="sm" px="xs" loading={sendCode.isPending} onClick={resend}>
          {t('auth.resend')}
        </Button>
        <Button variant="default" size="sm" px="xs" onClick={changeEmail}>
          {t('auth.changeEmail')}
        </Button>
      </Group>
    </>
  );
}
