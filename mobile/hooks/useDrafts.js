import { useSelector, useStore } from 'react-redux';
import { draftRemoved, draftSaved, selectDraftsOf } from '../redux/slices/drafts.slice';
import { selectUserId } from '../redux/slices/session.slice';
import useDevice from './useDevice';

// The signed-in user's review drafts. They are read on demand, so typing re-renders no caller.
export default function useDrafts() {
  const { photos } = useDevice();
  const store = useStore();
  const userId = useSelector(selectUserId);
  const readAll = () => selectDraftsOf(store.getState(), userId);
  const visitIds = () => Object.keys(readAll());

  async function discard(visitId) {
    const draft = readAll()[visitId];
    if (!draft) return;
    store.dispatch(draftRemoved({ userId, visitId }));
    const files = draft.photos.filter((photo) => photo.name);
    await Promise.all(files.map((photo) => photos.discard(photo.name)));
  }

  return {
    hasAny: () => visitIds().length > 0,
    read: (visitId) => readAll()[visitId],
    save: (visitId, draft) => store.dispatch(draftSaved({ userId, visitId, draft })),
    discard,
    discardAll: () => Promise.all(visitIds().map(discard)),
  };
}
