import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'dev.pushToken';
const POLL_MS = 1000;

// A PushService with no platform behind it. It collects the server's alerts from the stand-in
// relay, and `deliver` and `tap` play the parts of the phone and of the user's finger.
export function createFakePush({ devServices, network }) {
  const receivers = new Set();
  const openers = new Set();
  let token = null;
  let waitingTap = null;
  let isOnline = false;

  function deliver(alert) {
    receivers.forEach((handler) => handler(alert));
  }

  function tap({ shopId }) {
    waitingTap = openers.size === 0 ? { shopId } : null;
    openers.forEach((handler) => handler({ shopId }));
  }

  async function collectAlerts() {
    if (!token || !isOnline) return;
    try {
      const alerts = await devServices.takeAlerts(token);
      alerts.forEach(deliver);
    } catch (error) {
      console.info('The stand-in relay did not answer.', error);
    }
  }

  network.subscribe((online) => (isOnline = online));
  setInterval(collectAlerts, POLL_MS);

  const service = {
    async register() {
      token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-${Math.random()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },

    // It needs no permission, and puts nothing in the phone's tray.
    async requestPermission() {},
    async dismissAll() {},

    onReceive(handler) {
      receivers.add(handler);
      return () => receivers.delete(handler);
    },

    onOpen(handler) {
      openers.add(handler);
      if (waitingTap) tap(waitingTap);
      return () => openers.delete(handler);
    },
  };

  return { service, deliver, tap };
}

export function scriptedAlert({ id, name, serviceItemName }) {
  return {
    shopId: id,
    title: '(광고) Hanip ad · Turn off in Settings',
    body: `${name} is offering ${serviceItemName ?? 'a free item'} now`,
  };
}
