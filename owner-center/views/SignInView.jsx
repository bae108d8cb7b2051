import { loginSchema } from '@hanip/rules';
import { Button, Group, Stack } from '@mantine/core';
import { mdiLockClock } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { useSignIn } from '../api/accounts';
import EmailField from '../components/auth/EmailField';
import PasswordField from '../components/auth/PasswordField';
import Form from '../components/forms/Form';
import Notice from '../components/Notice';
import PageTitle from '../components/PageTitle';
import { useSession } from '../config/session';
import useWebForm from '../hooks/useWebForm';

export default function SignInView() {
  const { t } = useTranslation();
  const { state } = useLocation();
  const expiredOwner = useSession((session) => session.owner);

  const form = useWebForm({
    schema: loginSchema,
    defaultValues: { email: state?.email ?? expiredOwner?.email ?? '', password: '' },
    faultsByCode: { UNAUTHORIZED: { password: 'wrongPassword' } },
    send: useSignIn().mutateAsync,
  });
  const email = useWatch({ control: form.methods.control, name: 'email' });
  const link = { component: Link, state: { email }, variant: 'subtle', size: 'sm', px: 8 };

  return (
    <Stack>
      <PageTitle ta="center">{t('auth.signIn')}</PageTitle>
      {expiredOwner && <Notice icon={mdiLockClock}>{t('errors.UNAUTHORIZED')}</Notice>}
      <Form form={form} submitLabel={t('auth.signIn')}>
        <EmailField />
        <PasswordField label={t('auth.password')} />
        <Button {...link} to="/reset-password" ml="auto" my={-8}>
          {t('auth.forgotPassword')}
        </Button>
      </Form>
      <Group justify="center" gap={0} c="dimmed">
        {t('auth.newHere')}
        <Button {...link} to="/sign-up" fz="md">
          {t('auth.createAnAccount')}
        </Button>
      </Group>
    </Stack>
  );
}
