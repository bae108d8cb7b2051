import { useServerForm } from '@hanip/client';
import { CODE_LIFETIME_MINUTES } from '@hanip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSendCode, useVerifyCode } from '../../api/accounts';
import useAnnouncement from '../../hooks/useAnnouncement';
import Form from '../form/Form';
import SubmitButton from '../form/SubmitButton';
import Row from '../layout/Row';
import LinkButton from '../LinkButton';
import Text from '../Text';
import { showToast, useErrorToast } from '../Toasts';

function SentNotice({ address }) {
  const { t } = useTranslation();
  const notice = t('auth.codeSent', { address, minutes: CODE_LIFETIME_MINUTES });
  useAnnouncement(notice);
  return (
    <Text centred color="quiet">
      {notice}
    </Text>
  );
}

// Sign-up, reset and phone sign-in are one form in two steps: `start` sends a code to the
// address, and `verify` takes that code and signs in.
export default function CodeForm({ purpose, addressName, defaultValues, start, verify }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const sendCode = useSendCode(purpose);
  const verifyCode = useVerifyCode(purpose);
  const [sentTo, setSentTo] = useState(null);
  const names = Object.keys(defaultValues);

  const { form, submit } = useServerForm({
    schema: sentTo ? verify.schema : start.schema,
    defaultValues,
    shownFields: sentTo ? names.filter((name) => !start.schema.shape[name]) : names,
    send: sentTo ? verifyCode.mutateAsync : sendFirstCode,
    faultsByCode: { UNAUTHORIZED: { code: 'wrongCode' } },
  });

  async function sendFirstCode() {
    const address = form.getValues(addressName).trim();
    await sendCode.mutateAsync({ [addressName]: address });
    // A submitted form checks every keystroke, and would fault the code while it is being typed.
    form.reset({ ...form.getValues(), code: '' });
    setSentTo(address);
  }

  function resend() {
    Keyboard.dismiss();
    sendCode.mutate(
      { [addressName]: sentTo },
      { onSuccess: () => showToast(t('auth.resent')), onError: showError },
    );
  }

  if (!sentTo) {
    return (
      <Form key="start" form={form} submit={submit}>
        {start.fields}
        <SubmitButton title={t('auth.sendCode')} />
      </Form>
    );
  }

  return (
    <Form key="verify" form={form} submit={submit}>
      <SentNotice address={sentTo} />
      {verify.fields}
      <SubmitButton title={verify.title} />
      <Row style={styles.links}>
        <LinkButton title={t('auth.resend')} disabled={sendCode.isPending} onPress={resend} />
        <LinkButton title={t(`auth.change.${addressName}`)} onPress={() => setSentTo(null)} />
      </Row>
    </Form>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
