import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useRef, useState } from 'react';
import { v4 as randomUuid } from 'uuid';
import { dropDraft, isAnswered, markAnswered, saveDraft, useStore } from '../../config/store';

// The [name, value] pairs of `values` that differ from `others`.
export function changedFields(values, others) {
  return Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(others[name]),
  );
}

// Keeps a form's changes as they are typed: a phone may reload the tab while the owner is in the
// camera or a map. The form shows them on top of the latest `defaultValues`, so untouched fields
// follow what another device saves. With no key, the form is left alone.
export default function useDraft(
  { getValues, setValue, reset, subscribe },
  { key, defaultValues },
) {
  const [isRestored, setIsRestored] = useState(() => key in useStore.getState().drafts);
  // As text, so that the effect runs only when a value has changed.
  const defaultsJson = JSON.stringify(defaultValues);

  // The form works on its own copy, since the same form in another tab may replace the stored one.
  const draft = useRef({});
  useEffect(() => {
    draft.current = useStore.getState().drafts[key] ?? {};
  }, [key]);

  useEffect(() => {
    if (!key) return;
    const defaults = JSON.parse(defaultsJson);
    const shown = { ...defaults, ...draft.current.changes };
    for (const [name, value] of changedFields(shown, getValues())) setValue(name, value);

    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const fields = changedFields(values, defaults);
        draft.current = { ...draft.current, changes: Object.fromEntries(fields) };
        if (fields.length > 0) saveDraft(key, draft.current);
        else dropDraft(key);
      },
    });
  }, [getValues, setValue, subscribe, key, defaultsJson]);

  // If another tab has replaced the stored draft, leaving would lose this one, so the browser asks.
  useWindowEvent('beforeunload', (event) => {
    const stored = useStore.getState().drafts[key];
    const unstored = changedFields(draft.current.changes ?? {}, stored?.changes ?? {});
    if (unstored.length > 0) event.preventDefault();
  });

  // The server takes an id that it knows for a retry, and overwrites what that id added. So a draft
  // gets its id when it is first sent, and keeps it only until a tab has had the reply.
  function takeRequestId() {
    const { requestId } = draft.current;
    if (!requestId || isAnswered(requestId)) {
      draft.current = { ...draft.current, requestId: randomUuid() };
    }
    if (key) saveDraft(key, draft.current);
    return draft.current.requestId;
  }

  function markSaved() {
    if (draft.current.requestId) markAnswered(draft.current.requestId);
    draft.current = {};
    dropDraft(key);
  }

  function discard() {
    draft.current = {};
    setIsRestored(false);
    reset(defaultValues);
  }

  return { isRestored, takeRequestId, markSaved, discard };
}
