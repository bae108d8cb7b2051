import { draftRemoved, draftSaved, selectDraftsOf } from '../redux/slices/drafts.slice';

// One author's review drafts, kept in step with the files of their photos.
export default function draftsOf(userId, { store, device }) {
  const readAll = () => selectDraftsOf(store.getState(), userId);
  const visitIds = () => Object.keys(readAll());

  async function discard(visitId) {
    const draft = readAll()[visitId];
    if (!draft) return;
    store.dispatch(draftRemoved({ userId, visitId }));
    const files = draft.photos.filter((photo) => photo.name);
    await Promise.all(files.map((photo) => device.photos.discard(photo.name)));
  }

  return {
    hasAny: () => visitIds().length > 0,
    read: (visitId) => readAll()[visitId],
    save: (visitId, draft) => store.dispatch(draftSaved({ userId, visitId, draft })),
    discard,
    discardAll: () => Promise.all(visitIds().map(discard)),
  };
}
