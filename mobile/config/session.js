import { keys } from '../api/keys';
import { hideToast, showToast } from '../components/Toasts';
import { selectUserId, signedIn, signedOut } from '../redux/slices/session.slice';

// Keeps the token, the signed-in user and the cached server data in step.
export default function createSession({ tokenStore, store, queryClient, i18n }) {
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

  async function expire() {
    await end();
    showToast(i18n.t('errors.UNAUTHORIZED'));
  }

  async function restore() {
    token = await tokenStore.read();
    if (!token || !selectUserId(store.getState())) await end();
  }

  return { getToken: () => token, start, end, expire, restore };
}
