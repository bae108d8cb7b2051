import { takeEach } from './controls';

async function openSettings() {
  window.alert('A phone would open its settings. Here, the controls set the permissions.');
}

export const links = {
  openPage: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings,
  openLocationSettings: openSettings,
  findMapApps: async () => ['naver', 'kakao', 'apple'],
  openDirections: async ({ name }) => window.alert(`A phone would open that maps app at ${name}.`),
  call: async (phone) => window.alert(`A phone would offer to call ${phone}.`),
  share: async (message) => window.alert(`A phone would open its share sheet with:\n\n${message}`),
  onOpen: (handler) => takeEach('tappedLink', handler),
};
