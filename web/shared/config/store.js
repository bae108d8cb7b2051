// All that this browser keeps: the token, the language, the drafts, and whatever an entry adds.
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const useStore = create(
  persist(() => ({ token: null, drafts: {}, answeredRequestIds: [] }), {
    version: 1,
    skipHydration: true,
  }),
);

// Each entry keeps its store under its own localStorage key, so that their sign-ins stay apart.
export function openStore(name) {
  useStore.persist.setOptions({ name });
  useStore.persist.rehydrate();
  // Signing in or out in one tab does so in the others.
  window.addEventListener('storage', () => useStore.persist.rehydrate());
}

// A draft is { changes, requestId }: the fields that were changed in its form, and the id under which
// it was sent to be added, if it has been.
export function saveDraft(key, draft) {
  useStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function dropDraft(key) {
  const drafts = { ...useStore.getState().drafts };
  delete drafts[key];
  useStore.setState({ drafts });
}

export function markAnswered(requestId) {
  useStore.setState((last) => ({ answeredRequestIds: [...last.answeredRequestIds, requestId] }));
}

export function isAnswered(requestId) {
  return useStore.getState().answeredRequestIds.includes(requestId);
}

// Drops the drafts that the server has saved though their replies were lost, so that the next shop
// or item gets a new id instead of replacing the saved one.
export function dropSavedDrafts(savedRecords) {
  const savedRequestIds = savedRecords.map(({ requestId }) => requestId);
  for (const [key, draft] of Object.entries(useStore.getState().drafts)) {
    if (savedRequestIds.includes(draft.requestId)) dropDraft(key);
  }
}
