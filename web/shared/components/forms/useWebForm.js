import { useServerForm } from '@hanip/client';
import { dropDraft } from '../../config/store';
import useDraft from './useDraft';

// A form for <Form> to draw. With a `draftKey`, what is typed is kept until it has been sent.
export default function useWebForm({
  draftKey,
  isAdding = false,
  confirm = () => true,
  send,
  onSent,
  ...options
}) {
  const { form: methods, submit } = useServerForm({ ...options, send: sendValues });
  const draft = useDraft(methods, { key: draftKey, defaultValues: options.defaultValues });

  async function sendValues(values) {
    if (!(await confirm(values))) return;
    const reply = await send(isAdding ? { ...values, requestId: draft.requestId } : values);
    dropDraft(draftKey);
    onSent?.(reply, values);
  }

  return { methods, draft, submit };
}
