import { useSyncExternalStore } from 'react';

// What the preview's controls are set to. They and the app are separate pages of one site, so
// they meet in localStorage.
const DEFAULTS = {
  siteUrl: null,
  shops: [],
  shopId: null,
  distance: 'inside',
  signal: 'good',
  code: 'own',
  network: 'online',
  location: 'undetermined',
  camera: 'undetermined',
  notifications: 'granted',
  sentAlert: null,
  shownAlert: null,
  tappedAlert: null,
  tappedLink: null,
};

const listeners = new Set();
let controls = readControls();

window.addEventListener('storage', ({ key }) => {
  if (key?.startsWith('preview.')) refresh();
});

export function getControls() {
  return controls;
}

export function setControl(name, value) {
  localStorage.setItem(`preview.${name}`, JSON.stringify(value));
  refresh();
}

export function useControls() {
  return useSyncExternalStore(subscribe, getControls);
}

// Calls the handler with what `select` picks from the controls, now and whenever that changes.
export function watchControls(select, handler) {
  let last;
  function check() {
    const value = select(controls);
    if (JSON.stringify(value) === last) return;
    last = JSON.stringify(value);
    handler(value);
  }

  const stop = subscribe(check);
  check();
  return stop;
}

// For a control that stands for an event: hands over each value once, and clears it.
export function takeEach(name, handler) {
  return watchControls(
    (current) => current[name],
    (value) => {
      if (!value) return;
      setControl(name, null);
      handler(value);
    },
  );
}

export function shopWhereIStand({ shops, shopId }) {
  return shops.find((shop) => shop.id === shopId);
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function refresh() {
  controls = readControls();
  listeners.forEach((listener) => listener());
}

function readControls() {
  const entries = Object.entries(DEFAULTS).map(([name, fallback]) => [
    name,
    JSON.parse(localStorage.getItem(`preview.${name}`)) ?? fallback,
  ]);
  return Object.fromEntries(entries);
}
