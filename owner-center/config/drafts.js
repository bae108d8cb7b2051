// A draft is { requestId, changes }: the fields that differ from what its form opened with.
import { useSession } from './session';

export function readDraft(key) {
  return useSession.getState().drafts[key];
}

export function saveDraft(key, draft) {
  useSession.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function dropDraft(key) {
  const drafts = { ...useSession.getState().drafts };
  delete drafts[key];
  useSession.setState({ drafts });
}

// A draft whose reply was lost may have been saved after all. Typed over to add something else,
// it would replace the shop or item that it made.
export function dropDraftsSavedAs(shopsOrItems) {
  const savedRequestIds = shopsOrItems.map(({ requestId }) => requestId);
  for (const [key, draft] of Object.entries(useSession.getState().drafts)) {
    if (savedRequestIds.includes(draft.requestId)) dropDraft(key);
  }
}
