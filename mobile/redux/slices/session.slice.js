import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, hasSeenPermissions: false },
  reducers: {
    signedIn(session, { payload: userId }) {
      session.userId = userId;
    },
    signedOut(session) {
      session.userId = null;
    },
    permissionsSeen(session) {
      session.hasSeenPermissions = true;
    },
  },
  selectors: {
    selectUserId: (session) => session.userId,
    selectStage(session) {
      if (!session.userId) return 'signedOut';
      return session.hasSeenPermissions ? 'ready' : 'permissions';
    },
  },
});

export const { signedIn, signedOut, permissionsSeen } = sessionSlice.actions;
export const { selectUserId, selectStage } = sessionSlice.selectors;
