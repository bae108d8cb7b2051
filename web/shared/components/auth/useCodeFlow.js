import { useClearRefusalOnEdit, useCodeEntry } from '@hanip/client';
import { emailStartSchema } from '@hanip/rules';
import { useLocation, useNavigate } from 'react-router';
import useWebForm from '../forms/useWebForm';

// Sign-up and reset both mail a code, then take it with fields of their own. The step is kept in
// the browser's history, since a phone may reload the tab while the owner reads the mail.
export default function useCodeFlow({ sendCode, verifyCode, schema, defaultValues }) {
  const navigate = useNavigate();
  const { email = '', isCodeSent = false } = useLocation().state ?? {};
  const showStep = (state) => navigate('.', { state, replace: true });
  const entry = useCodeEntry((values) => verifyCode.mutateAsync({ ...values, email }));

  const codeForm = useWebForm({
    schema: schema.omit({ email: true }),
    defaultValues: { ...defaultValues, code: '' },
    faultsByCode: entry.faultsByCode,
    send: entry.send,
  });
  useClearRefusalOnEdit(codeForm.methods, 'code');
  const expectNewCode = () => entry.expectNewCode(codeForm.methods);

  const emailForm = useWebForm({
    schema: emailStartSchema,
    defaultValues: { email },
    send: sendCode.mutateAsync,
    onSent(reply, values) {
      expectNewCode();
      showStep({ email: values.email, isCodeSent: true });
    },
  });
  useClearRefusalOnEdit(emailForm.methods, 'email');

  const changeEmail = () => showStep({ email });
  return { email, isCodeSent, emailForm, codeForm, sendCode, expectNewCode, changeEmail };
}
