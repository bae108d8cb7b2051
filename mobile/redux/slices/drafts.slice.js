import { createSlice } from '@reduxjs/toolkit';
import { selectUserId } from './session.slice';

// Review drafts, by author and then by visit. A draft is { stars, text, photos }, where a photo is
// { name } while it is a file on this phone, or { key, thumbUrl } if the review already has it.
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved(drafts, { payload: { userId, visitId, draft } }) {
      drafts[userId] = { ...drafts[userId], [visitId]: draft };
    },
    draftRemoved(drafts, { payload: { userId, visitId } }) {
      delete drafts[userId][visitId];
      if (Object.keys(drafts[userId]).length === 0) delete drafts[userId];
    },
  },
});

export const { draftSaved, draftRemoved } = draftsSlice.actions;

export const selectDraftsOf = (state, userId) => state.drafts[userId] ?? {};
export const selectDraftPhotos = (state, visitId) =>
  selectDraftsOf(state, selectUserId(state))[visitId]?.photos;
