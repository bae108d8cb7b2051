import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    userId: null,
    // The server's last word on whether this account agreed to the present documents.
    hasAgreed: false,
    hasSeenPermissions: false,
    wereAlertsOffered: false,
    // A deletion was sent, and the server has yet to say what became of it.
    mayBeDeleted: false,
  },
  reducers: {
    signedIn(account, { payload: user }) {
      account.userId = user.id;
      account.hasAgreed = user.hasAgreed;
    },
    signedOut(account) {
      account.userId = null;
      account.hasAgreed = false;
      account.wereAlertsOffered = false;
      account.mayBeDeleted = false;
    },
    deletionAsked(account) {
      account.mayBeDeleted = true;
    },
    deletionRuledOut(account) {
      account.mayBeDeleted = false;
    },
    // A late reply may be about the account that was signed in before.
    agreementChecked(account, { payload: user }) {
      if (user.id === account.userId) account.hasAgreed = user.hasAgreed;
    },
    alertsOffered(account) {
      account.wereAlertsOffered = true;
    },
    permissionsSeen(account) {
      account.hasSeenPermissions = true;
    },
  },
  selectors: {
    selectUserId: (account) => account.userId,
    selectMayBeDeleted: (account) => account.mayBeDeleted,
    selectWereAlertsOffered: (account) => account.wereAlertsOffered,
    selectStage(account) {
      if (!account.userId) return 'signedOut';
      if (!account.hasAgreed) return 'agreements';
      return account.hasSeenPermissions ? 'ready' : 'permissions';
    },
  },
});

export const {
  signedIn,
  signedOut,
  deletionAsked,
  deletionRuledOut,
  agreementChecked,
  alertsOffered,
  permissionsSeen,
} = accountSlice.actions;
export const { selectUserId, selectMayBeDeleted, selectWereAlertsOffered, selectStage } =
  accountSlice.selectors;
