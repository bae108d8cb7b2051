import { useEffect, useState } from 'react';
import { v4 as randomUuid } from 'uuid';
import { dropDraft, saveDraft, useStore } from '../../config/store';

function changedFields(values, defaultValues) {
  return Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
}

// Keeps a form's changes as they are typed, and puts them back when it next opens: a phone may
// reload the tab while the owner is in the camera or a map. With no key, nothing is kept.
export default function useDraft({ reset, subscribe }, { key, defaultValues }) {
  const [defaults] = useState(defaultValues);
  const [restored, setRestored] = useState(() => useStore.getState().drafts[key]);
  // Lasts as long as the draft, so that the server can tell a retry from a new shop or item.
  const [requestId, setRequestId] = useState(() => restored?.requestId ?? randomUuid());

  useEffect(() => {
    if (restored) reset({ ...defaults, ...restored.changes }, { keepDefaultValues: true });
  }, [reset, defaults, restored]);

  useEffect(() => {
    if (!key) return;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const fields = changedFields(values, defaults);
        if (fields.length > 0) saveDraft(key, { requestId, changes: Object.fromEntries(fields) });
        else dropDraft(key);
      },
    });
  }, [subscribe, key, defaults, requestId]);

  function discard() {
    setRestored(undefined);
    setRequestId(randomUuid());
    reset();
  }

  return { requestId, isRestored: Boolean(restored), discard };
}
