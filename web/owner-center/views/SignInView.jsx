import { useClearRefusalOnEdit } from '@hanip/client';
import { loginSchema } from '@hanip/rules';
import { Button, Group, Stack } from '@mantine/core';
import { mdiLockClock } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import EmailField from '../../shared/components/auth/EmailField';
import PasswordField from '../../shared/components/auth/PasswordField';
import Form from '../../shared/components/forms/Form';
import useWebForm from '../../shared/components/forms/useWebForm';
import Notice from '../../shared/components/Notice';
import PageTitle from '../../shared/components/PageTitle';
import { useStore } from '../../shared/config/store';
import { useSignIn } from '../api/accounts';

export default function SignInView() {
  const { t } = useTranslation();
  const { state } = useLocation();
  const expiredOwner = useStore((state) => state.owner);

  const form = useWebForm({
    schema: loginSchema,
    defaultValues: { email: state?.email ?? expiredOwner?.email ?? '', password: '' },
    faultsByCode: { UNAUTHORIZED: { password: 'wrongPassword' } },
    send: useSignIn().mutateAsync,
  });
  useClearRefusalOnEdit(form.methods, 'email');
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
