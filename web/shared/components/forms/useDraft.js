import { useEffect, useState } from 'react';
import { v4 as randomUuid } from 'uuid';
import { dropDraft, saveDraft, useStore } from '../../config/store';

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
  const [restored, setRestored] = useState(() => useStore.getState().drafts[key]);
  // Lasts as long as the draft, so that the server can tell a retry from a new shop or item.
  const [requestId, setRequestId] = useState(() => restored?.requestId ?? randomUuid());
  // As text, so that the effect runs only when a value has changed.
  const defaultsJson = JSON.stringify(defaultValues);

  useEffect(() => {
    if (!key) return;
    const defaults = JSON.parse(defaultsJson);
    const shown = { ...defaults, ...useStore.getState().drafts[key]?.changes };
    for (const [name, value] of changedFields(shown, getValues())) setValue(name, value);

    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const fields = changedFields(values, defaults);
        if (fields.length > 0) saveDraft(key, { requestId, changes: Object.fromEntries(fields) });
        else dropDraft(key);
      },
    });
  }, [getValues, setValue, subscribe, key, defaultsJson, requestId]);

  function discard() {
    setRestored(undefined);
    setRequestId(randomUuid());
    reset(defaultValues);
  }

  return { requestId, isRestored: Boolean(restored), discard };
}
