// What befalls the app from outside. Each event waits for all that follows from it.
import { DEFAULT_CENTRE, EVENT_SPREAD_MS, MAP_DEBOUNCE_MS } from '@hanip/rules';
import { screen } from '@testing-library/react-native';
import { qrPayloadOf } from '../../fake-server/queries';
import { happen, passTime } from './clock';
import { fire } from './touch';
import { live, phone, traffic } from './world';

function fromPhone(event, value) {
  return happen(() => phone.emit(event, value));
}

export function goOffline() {
  phone.isOnline = false;
  return fromPhone('network', false);
}

export function goOnline() {
  phone.isOnline = true;
  return fromPhone('network', true);
}

export function leaveApp() {
  return fromPhone('appState:change', 'background');
}

export function returnToApp() {
  return fromPhone('appState:change', 'active');
}

export function walkTo({ lat, lng }) {
  phone.position = { ...phone.position, lat, lng };
  return fromPhone('position', phone.position);
}

// The phone works out its position anew, where it started.
export function getFix({ accuracy = 10 } = {}) {
  phone.position = { ...DEFAULT_CENTRE, accuracy, mocked: false };
  return fromPhone('position', phone.position);
}

export function receiveAlert(shop) {
  const body = `${shop.name} is offering ${shop.offer.serviceItemName} now`;
  const title = '(광고) Hanip ad · Turn off in Settings';
  return fromPhone('alertReceived', { shopId: shop.id, title, body });
}

export function tapAlert(shop) {
  return fromPhone('alertTapped', { shopId: shop.id });
}

export function openLink(link) {
  return fromPhone('linkOpened', link);
}

// Presses a button of the system's alert.
export function answerQuestion(label) {
  const { confirmLabel, cancelLabel, resolve } = phone.question;
  expect([confirmLabel, cancelLabel]).toContain(label);
  phone.question = null;
  return happen(() => resolve(label === confirmLabel));
}

export function chooseOption(label) {
  const { labels, cancelLabel, resolve } = phone.choice;
  expect([...labels, cancelLabel]).toContain(label);
  phone.choice = null;
  return happen(() => resolve(label === cancelLabel ? null : labels.indexOf(label)));
}

export function scan(text) {
  return fire(screen.getByTestId('scanner'), 'scan', text);
}

export function scanCodeOf(shop) {
  return scan(qrPayloadOf(shop));
}

export function readyMap() {
  return fire(screen.getByTestId('map'), 'mapReady');
}

export function stopMapAt({ lat, lng }, span = { latitudeDelta: 0.01, longitudeDelta: 0.01 }) {
  const region = { latitude: lat, longitude: lng, ...span };
  return fire(screen.getByTestId('map'), 'regionChangeComplete', region);
}

// Stops the map there, and leaves it still for long enough to be queried.
export async function panTo(centre, span) {
  await stopMapAt(centre, span);
  await passTime(MAP_DEBOUNCE_MS);
}

export function announce(event) {
  return happen(() => live.announce(event));
}

export async function announceOfferOf(shop) {
  await happen(() => live.announceOfferOf(shop));
  await passTime(EVENT_SPREAD_MS);
}

export function releaseReplies() {
  return happen(() => traffic.release());
}

// Makes a mocked part of the phone wait. Gives the function that lets it answer.
export function leavePending(part) {
  let answer;
  part.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return (value) => happen(() => answer(value));
}
