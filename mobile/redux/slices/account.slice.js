import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    userId: null,
    hasSeenPermissions: false,
    // A deletion was sent, and the server has yet to say what became of it.
    mayBeDeleted: false,
  },
  reducers: {
    signedIn(account, { payload: userId }) {
      account.userId = userId;
    },
    signedOut(account) {
      account.userId = null;
      account.mayBeDeleted = false;
    },
    deletionAsked(account) {
      account.mayBeDeleted = true;
    },
    deletionRuledOut(account) {
      account.mayBeDeleted = false;
    },
    permissionsSeen(account) {
      account.hasSeenPermissions = true;
    },
  },
  selectors: {
    selectUserId: (account) => account.userId,
    selectMayBeDeleted: (account) => account.mayBeDeleted,
    selectStage(account) {
      if (!account.userId) return 'signedOut';
      return account.hasSeenPermissions ? 'ready' : 'permissions';
    },
  },
});

export const { signedIn, signedOut, deletionAsked, deletionRuledOut, permissionsSeen } =
  accountSlice.actions;
export const { selectUserId, selectMayBeDeleted, selectStage } = accountSlice.selectors;
