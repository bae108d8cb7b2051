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
