import { Button, Group } from '@mantine/core';
import { mdiShieldKeyOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSendCode, useVerifyCode } from '../../api/accounts';
import useServerForm from '../../hooks/useServerForm';
import Field from '../forms/Field';
import Form from '../forms/Form';
import { showErrorToast, showToast } from '../Toast';

export default function CodeStep({
  purpose,
  email,
  schema,
  defaultValues,
  submitLabel,
  onChangeEmail,
  children,
}) {
  const { t } = useTranslation();
  const sendCode = useSendCode(purpose);
  const form = useServerForm({
    schema,
    defaultValues: { ...defaultValues, email, code: '' },
    faultsByCode: { UNAUTHORIZED: { code: 'wrongCode' } },
    send: useVerifyCode(purpose).mutateAsync,
  });

  function resend() {
    const onSuccess = () => showToast(t('news.codeResent'));
    sendCode.mutate({ email }, { onSuccess, onError: showErrorToast });
  }

  return (
    <>
      <Form form={form} submitLabel={submitLabel}>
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
        <Button variant="default" size="sm" px="xs" onClick={onChangeEmail}>
          {t('auth.changeEmail')}
        </Button>
      </Group>
    </>
  );
}
