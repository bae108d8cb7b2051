import { useEffect, useState } from 'react';
import { dropDraft, saveDraft, useSession } from '../config/session';

function changedFields(values, defaultValues) {
  return Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
}

// Keeps a form's changes as they are typed, and puts them back when it next opens: a phone may
// reload the tab while the owner is in the camera or a map. With no key, nothing is kept.
export default function useDraft({ reset, subscribe }, { key, defaultValues }) {
  const [defaults] = useState(defaultValues);
  const [restored, setRestored] = useState(() => useSession.getState().drafts[key]);

  useEffect(() => {
    if (restored) reset({ ...defaults, ...restored }, { keepDefaultValues: true });
  }, [reset, defaults, restored]);

  useEffect(() => {
    if (!key) return;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const changes = changedFields(values, defaults);
        if (changes.length > 0) saveDraft(key, Object.fromEntries(changes));
        else dropDraft(key);
      },
    });
  }, [subscribe, key, defaults]);

  function discard() {
    setRestored(undefined);
    reset();
  }

  return { isRestored: Boolean(restored), discard };
}
