import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, hasSeenPermissions: false, mayBeDeleted: false },
  reducers: {
    signedIn(session, { payload: userId }) {
      session.userId = userId;
    },
    signedOut(session) {
      session.userId = null;
      session.mayBeDeleted = false;
    },
    deletionAsked(session) {
      session.mayBeDeleted = true;
    },
    deletionRuledOut(session) {
      session.mayBeDeleted = false;
    },
    permissionsSeen(session) {
      session.hasSeenPermissions = true;
    },
  },
  selectors: {
    selectUserId: (session) => session.userId,
    selectMayBeDeleted: (session) => session.mayBeDeleted,
    selectStage(session) {
      if (!session.userId) return 'signedOut';
      return session.hasSeenPermissions ? 'ready' : 'permissions';
    },
  },
});

export const { signedIn, signedOut, deletionAsked, deletionRuledOut, permissionsSeen } =
  sessionSlice.actions;
export const { selectUserId, selectMayBeDeleted, selectStage } = sessionSlice.selectors;
