import { useServerForm } from '@hanip/client';
import { dropDraft } from '../../config/store';
import useDraft, { changedFields } from './useDraft';

// A form for <Form> to draw. With a `draftKey`, what is typed is kept until it has been sent.
// `isAdding` sends a `requestId` too, and `isEditing` sends only the fields that were changed.
export default function useWebForm({
  draftKey,
  isAdding = false,
  isEditing = false,
  confirm = () => true,
  send,
  onSent,
  ...options
}) {
  const { form: methods, submit } = useServerForm({ ...options, send: sendValues });
  const draft = useDraft(methods, { key: draftKey, defaultValues: options.defaultValues });

  function toRequest(values) {
    if (isAdding) return { ...values, requestId: draft.requestId };
    if (!isEditing) return values;
    const changed = changedFields(methods.getValues(), options.defaultValues);
    return Object.fromEntries(changed.map(([name]) => [name, values[name]]));
  }

  async function sendValues(values) {
    if (!(await confirm(values))) return;
    const reply = await send(toRequest(values));
    dropDraft(draftKey);
    onSent?.(reply, values);
  }

  return { methods, draft, submit };
}
