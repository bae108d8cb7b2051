import { useServerForm } from '@hanip/client';
import { useEffect, useRef } from 'react';
import { showErrorToast } from '../toasts';
import useDraft, { changedFields } from './useDraft';
import useSending from './useSending';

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

  // A form can be closed, or its page left, before the reply comes.
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  function finish(reply, values) {
    if (isShown.current) onSent?.(reply, values);
  }
  const { isSending, waitFor } = useSending(draftKey, finish);

  function toRequest(values) {
    if (isAdding) return { ...values, requestId: draft.takeRequestId() };
    if (!isEditing) return values;
    const changed = changedFields(methods.getValues(), options.defaultValues);
    return Object.fromEntries(changed.map(([name]) => [name, values[name]]));
  }

  async function sendValues(values) {
    if (!(await confirm(values))) return;
    try {
      const reply = await waitFor(send(toRequest(values)));
      draft.markSaved();
      finish(reply, values);
    } catch (error) {
      // The sign-in page explains an ended sign-in itself.
      if (!isShown.current && error.code !== 'UNAUTHORIZED') showErrorToast(error);
      throw error;
    }
  }

  return { methods, draft, isSending, submit };
}
