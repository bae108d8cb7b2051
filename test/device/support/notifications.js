import { EventEmitter } from 'node:events';

// expo-notifications as its native code behaves: a tap goes to whoever listens at that moment,
// and also stays the "last response" until that is cleared.
const events = new EventEmitter();
let lastResponse = null;

export const AndroidImportance = { HIGH: 6 };
export const getDevicePushTokenAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();

export const addNotificationReceivedListener = (listener) => listen('received', listener);
export const addNotificationResponseReceivedListener = (listener) => listen('tapped', listener);
export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export const phone = {
  receive(content) {
    events.emit('received', { request: { content } });
  },

  tap(content) {
    lastResponse = { notification: { request: { content } } };
    events.emit('tapped', lastResponse);
  },

  reset() {
    events.removeAllListeners();
    lastResponse = null;
  },
};

function listen(name, listener) {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
}
