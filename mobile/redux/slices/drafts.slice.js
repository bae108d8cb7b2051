import { createSlice } from '@reduxjs/toolkit';
import { selectUserId } from './account.slice';

// Review drafts, by author and then by visit. A draft is { stars, text, photos, basedOn }.
// A photo is { key, thumbUrl } if it came from the review. A file on this phone is { name }, and
// gains the `key` of its latest upload.
// `basedOn` is the `updatedAt` of the review that the draft edits, or null for a new review.
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    // `initial` is what the draft starts from, if these are its first changes.
    draftChanged(drafts, { payload: { userId, visitId, initial, changes } }) {
      drafts[userId] ??= {};
      drafts[userId][visitId] = { ...initial, ...drafts[userId][visitId], ...changes };
    },
    photoUploaded(drafts, { payload: { userId, visitId, name, key } }) {
      const photo = drafts[userId]?.[visitId]?.photos.find((other) => other.name === name);
      if (photo) photo.key = key;
    },
    draftRemoved(drafts, { payload: { userId, visitId } }) {
      delete drafts[userId][visitId];
      if (Object.keys(drafts[userId]).length === 0) delete drafts[userId];
    },
  },
});

export const { draftChanged, photoUploaded } = draftsSlice.actions;
const { draftRemoved } = draftsSlice.actions;

// Drafts outlive a 401, so the phone may also hold those of another account.
const selectOwnDrafts = (state) => state.drafts[selectUserId(state)] ?? {};
export const selectDraft = (state, visitId) => selectOwnDrafts(state)[visitId];
export const selectHasDrafts = (state) => Object.keys(selectOwnDrafts(state)).length > 0;

// Removes a visit's draft, and the files of its photos.
export function discardDraft(visitId) {
  return async (dispatch, getState, device) => {
    const draft = selectDraft(getState(), visitId);
    if (!draft) return;
    dispatch(draftRemoved({ userId: selectUserId(getState()), visitId }));
    const files = draft.photos.filter((photo) => photo.name);
    await Promise.all(files.map((photo) => device.photos.discard(photo.name)));
  };
}

export function discardAllDrafts() {
  return (dispatch, getState) => {
    const visitIds = Object.keys(selectOwnDrafts(getState()));
    return Promise.all(visitIds.map((visitId) => dispatch(discardDraft(visitId))));
  };
}
