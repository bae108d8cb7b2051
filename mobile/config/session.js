import { keys } from '../api/keys';
import { hideToast, showToast } from '../components/Toasts';
import { discardAllDrafts } from '../redux/slices/drafts.slice';
import {
  selectMayBeDeleted,
  selectUserId,
  signedIn,
  signedOut,
} from '../redux/slices/session.slice';

// Keeps the token, the signed-in user and all that the phone holds of theirs in step.
export default function createSession({ device, endedTokens, store, queryClient, i18n }) {
  const { tokenStore } = device;
  const userId = () => selectUserId(store.getState());
  const discardDrafts = () => store.dispatch(discardAllDrafts());
  // Read once, because the secure store is too slow to ask before every call.
  let token = null;

  async function start(reply) {
    await tokenStore.write(reply.token);
    token = reply.token;
    // A reply that came late for the last account may have been cached since it left.
    queryClient.clear();
    queryClient.setQueryData(keys.me, reply.user);
    store.dispatch(signedIn(reply.user.id));
  }

  async function end() {
    token = null;
    store.dispatch(signedOut());
    queryClient.clear();
    hideToast();
    await tokenStore.clear();
  }

  // All at once, so that a write that fails cannot keep the user signed in.
  function signOut() {
    return Promise.all([endedTokens.add(token), discardDrafts(), end()]);
  }

  async function finishDeletion() {
    await Promise.all([discardDrafts(), end()]);
    showToast(i18n.t('settings.deleted'));
  }

  // The server no longer knows the token. Drafts wait for their author, if there still is one.
  async function expire() {
    if (selectMayBeDeleted(store.getState())) return finishDeletion();
    await end();
    showToast(i18n.t('errors.UNAUTHORIZED'));
  }

  async function restore() {
    token = await tokenStore.read();
    await endedTokens.restore();
    if (!token) return end();
    // iOS keeps the secure store across a reinstall.
    if (!userId()) return signOut();
  }

  return { getToken: () => token, start, signOut, finishDeletion, expire, restore };
}
