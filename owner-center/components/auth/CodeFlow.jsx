import { emailStartSchema } from '@hanip/rules';
import { Button, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';
import { useSendCode } from '../../api/accounts';
import useServerForm from '../../hooks/useServerForm';
import Form from '../forms/Form';
import PageTitle from '../PageTitle';
import CodeStep from './CodeStep';
import EmailField from './EmailField';

// Sign-up and reset both mail a code, then take it with their own fields. The step is kept in the
// browser's history, since a phone may reload the tab while the owner reads the mail.
export default function CodeFlow({ purpose, title, intro, ...codeStep }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { email = '', isCodeSent = false } = useLocation().state ?? {};
  const showStep = (state) => navigate('.', { state, replace: true });

  const emailForm = useServerForm({
    schema: emailStartSchema,
    defaultValues: { email },
    send: useSendCode(purpose).mutateAsync,
    onSent: (reply, values) => showStep({ email: values.email, isCodeSent: true }),
  });

  return (
    <Stack>
      <PageTitle ta="center">{title}</PageTitle>
      <Text size="sm" c="dimmed" ta="center" role="status">
        {isCodeSent ? t('auth.codeSent', { email }) : intro}
      </Text>
      {isCodeSent ? (
        <CodeStep
          {...codeStep}
          purpose={purpose}
          email={email}
          onChangeEmail={() => showStep({ email })}
        />
      ) : (
        <Form form={emailForm} submitLabel={t('auth.sendCode')}>
          <EmailField />
        </Form>
      )}
      <Button component={Link} to="/sign-in" state={{ email }} variant="subtle" size="sm">
        {t('auth.backToSignIn')}
      </Button>
    </Stack>
  );
}
