import { useClearRefusalOnEdit, useCodeEntry, useServerForm } from '@hanip/client';
import { CODE_LIFETIME_MINUTES, DOUBLE_TAP_MS, formatPhone } from '@hanip/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { useSendCode, useVerifyCode } from '../../api/accounts';
import useAnnouncement from '../../hooks/useAnnouncement';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
import Form from '../form/Form';
import SubmitButton from '../form/SubmitButton';
import Row from '../layout/Row';
import LinkButton from '../LinkButton';
import Text from '../Text';
import { showToast } from '../Toasts';

function SentNotice({ email, phone }) {
  const { t } = useTranslation();
  // Non-breaking hyphens and spaces keep a number on one line.
  const address = email ?? formatPhone(phone).replace(/-/g, '\u2011').replace(/ /g, '\u00a0');
  const notice = t('auth.codeSent', { address, minutes: CODE_LIFETIME_MINUTES });
  useAnnouncement(notice);
  return (
    <Text centred color="quiet">
      {notice}
    </Text>
  );
}

function CodeLinks({ addressName, isBusy, onResend, onChangeAddress }) {
  const { t } = useTranslation();
  const isLocked = useDoubleTapLock() || isBusy;
  // The second code of a double tap would cancel the first.
  const resendOnce = useThrottledCallback(onResend, DOUBLE_TAP_MS, { trailing: false });

  return (
    <Row style={styles.links}>
      <LinkButton title={t('auth.resend')} disabled={isLocked} onPress={resendOnce} />
      <LinkButton
        title={t(`auth.change.${addressName}`)}
        disabled={isLocked}
        onPress={onChangeAddress}
      />
    </Row>
  );
}

// Sign-up, reset and phone sign-in are one form in two steps: `start` sends a code to the
// address, and `verify` takes that code and signs in.
export default function CodeForm({ purpose, addressName, defaultValues, start, verify }) {
  const { t } = useTranslation();
  const sendCode = useSendCode(purpose);
  const verifyCode = useVerifyCode(purpose);
  // A phone has no password to sign in with, so after a lost reply it needs a new code.
  const entry = useCodeEntry(
    verifyCode.mutateAsync,
    purpose === 'phone' ? 'spentCode' : 'maybeDone',
  );
  const [sentTo, setSentTo] = useState(null);
  const names = Object.keys(defaultValues);

  const { form, submit } = useServerForm({
    schema: sentTo ? verify.schema : start.schema,
    defaultValues,
    shownFields: sentTo ? names.filter((name) => !start.schema.shape[name]) : names,
    send: sentTo ? entry.send : sendFirstCode,
    faultsByCode: entry.faultsByCode,
  });
  useClearRefusalOnEdit(form, sentTo ? 'code' : addressName);

  const isBusy = sendCode.isPending || verifyCode.isPending;
  // Back leads from the code to the first step, which still holds what was typed. Signing in isn't
  // held up: it swaps the stack's screens, and only a navigation action can be prevented.
  usePreventRemove(Boolean(sentTo), () => {
    if (!isBusy) changeAddress();
  });

  async function sendFirstCode(values) {
    const recipient = { [addressName]: values[addressName] };
    await sendCode.mutateAsync(recipient);
    entry.expectNewCode(form);
    setSentTo(recipient);
  }

  function resend() {
    Keyboard.dismiss();
    sendCode.mutate(sentTo, {
      onSuccess() {
        entry.expectNewCode(form);
        showToast(t('auth.resent'));
      },
      onError({ code, details }) {
        // The address has no field at this step, so its fault shows beside the code.
        const fault = details?.fields?.[addressName];
        if (fault) form.setError('code', { type: 'server', message: fault });
        else form.setError('root', { type: 'server', code, details });
      },
    });
  }

  function changeAddress() {
    form.clearErrors();
    setSentTo(null);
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
      <SentNotice {...sentTo} />
      {verify.fields}
      <SubmitButton title={verify.title} />
      <CodeLinks
        addressName={addressName}
        isBusy={isBusy}
        onResend={resend}
        onChangeAddress={changeAddress}
      />
    </Form>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
