import { REQUEST_TIMEOUT_MS } from '@hanip/rules';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

// Left alone, NetInfo keeps calling an outside address on iOS to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while it is unknown, which is no reason to block the user.
  subscribe: (handler) => NetInfo.addEventListener((state) => handler(state.isConnected !== false)),

  // Any reply counts. The time in the address keeps the phone from answering out of its cache.
  canReach: (url) =>
    axios.get(url, { params: { at: Date.now() }, timeout: REQUEST_TIMEOUT_MS }).then(
      () => true,
      (error) => Boolean(error.response),
    ),
};
