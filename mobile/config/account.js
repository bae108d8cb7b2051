import { createApiClient } from '@hanip/client';
import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@hanip/rules';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { keys } from '../api/keys';
import { hideToast, showToast } from '../components/Toasts';
import {
  deletionAsked,
  deletionRuledOut,
  selectMayBeDeleted,
  selectUserId,
  signedIn,
  signedOut,
} from '../redux/slices/account.slice';
import { discardAllDrafts } from '../redux/slices/drafts.slice';

const RECOVER_EVERY_MS = 30 * SECOND_MS;

// Signs in, signs out and deletes the account, and gives the `api` that calls the server as it.
export default function createAccount({
  apiUrl,
  device,
  i18n,
  queryClient,
  store,
  storePersistor,
}) {
  const { tokenStore } = device;
  // Read once, because the secure store is too slow to ask before every call.
  let token = null;
  // Signed out on the phone, but not yet on the server, which sends their alerts until it hears.
  let endedTokens = [];
  let isDeleting = false;

  const getToken = () => token;
  const api = createApiClient({ baseURL: apiUrl, i18n, getToken, onTokenRefused });

  async function restore() {
    token = await tokenStore.read();
    endedTokens = await tokenStore.readEnded();
    // iOS keeps the secure store across a reinstall.
    if (token && !selectUserId(store.getState())) return signOut();
    if (!token) await forgetSignIn();
    recover();
  }

  async function signIn(reply) {
    await tokenStore.write(reply.token);
    token = reply.token;
    // A reply that came late for the last account may have been cached since it left.
    queryClient.clear();
    queryClient.setQueryData(keys.me, reply.user);
    store.dispatch(signedIn(reply.user));
  }

  async function signOut() {
    endedTokens = [...endedTokens, token];
    // All at once, so that a write that fails cannot keep the user signed in.
    await Promise.all([
      tokenStore.writeEnded(endedTokens),
      store.dispatch(discardAllDrafts()),
      forgetSignIn(),
    ]);
    recover();
  }

  async function deleteAccount() {
    // Once the token is known to be good, any later 401 means that the account is deleted.
    await api.get('/me');
    isDeleting = true;
    try {
      store.dispatch(deletionAsked());
      await storePersistor.flush();
      await api.delete('/me');
      await finishDeletion();
    } finally {
      isDeleting = false;
      recover();
    }
  }

  // Tells the server of ended tokens, and asks it about a deletion that it never confirmed.
  // Whatever fails is left for the next time.
  function recover() {
    if (!onlineManager.isOnline()) return;

    const calls = endedTokens.map(endOnServer);
    if (token && !isDeleting && selectMayBeDeleted(store.getState())) {
      calls.push(api.get('/me').then(() => store.dispatch(deletionRuledOut())));
    }
    Promise.allSettled(calls);
  }

  // Gives the function that stops it.
  function keepRecovering() {
    const timer = setInterval(recover, RECOVER_EVERY_MS);
    const unsubscribe = onlineManager.subscribe(recover);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  // Not through `api`, which sends the present token. A 401 means that this one has ended already.
  async function endOnServer(endedToken) {
    await axios.post(`${apiUrl}/auth/logout`, undefined, {
      timeout: REQUEST_TIMEOUT_MS,
      headers: { Authorization: `Bearer ${endedToken}` },
      validateStatus: (status) => status === 204 || status === 401,
    });
    endedTokens = endedTokens.filter((other) => other !== endedToken);
    await tokenStore.writeEnded(endedTokens);
  }

  // After a 401, drafts wait for their author to sign in again, unless the author is deleted.
  async function onTokenRefused() {
    if (selectMayBeDeleted(store.getState())) return finishDeletion();
    await forgetSignIn();
    showToast(i18n.t('errors.UNAUTHORIZED'));
  }

  async function finishDeletion() {
    await Promise.all([store.dispatch(discardAllDrafts()), forgetSignIn()]);
    showToast(i18n.t('settings.deleted'));
  }

  async function forgetSignIn() {
    token = null;
    store.dispatch(signedOut());
    queryClient.clear();
    hideToast();
    await Promise.all([tokenStore.clear(), device.push.dismissAll()]);
  }

  return { api, getToken, restore, signIn, signOut, deleteAccount, keepRecovering };
}
