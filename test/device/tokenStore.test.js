import { tokenStore } from '@hanip/mobile/device/tokenStore';
import { getItemAsync, keychain } from './support/secureStore';

jest.mock('expo-secure-store', () => jest.requireActual('./support/secureStore'));

beforeEach(() => keychain.clear());

test('has no token at first', async () => {
  expect(await tokenStore.read()).toBeNull();
});

test('gives back the token that was written', async () => {
  await tokenStore.write('secret');

  expect(await tokenStore.read()).toBe('secret');
});

test('keeps the token in the keychain', async () => {
  await tokenStore.write('secret');

  expect([...keychain.values()]).toEqual(['secret']);
});

test('keeps ended tokens in the keychain, since the server still takes them', async () => {
  await tokenStore.writeEnded(['secret']);

  expect([...keychain.values()]).toEqual([expect.stringContaining('secret')]);
});

test('leaves nothing in the keychain once cleared', async () => {
  await tokenStore.write('secret');

  await tokenStore.clear();

  expect(keychain.size).toBe(0);
});

test('has no ended tokens at first', async () => {
  expect(await tokenStore.readEnded()).toEqual([]);
});

test('keeps ended tokens apart from the present one', async () => {
  await tokenStore.writeEnded(['first', 'second']);

  await tokenStore.clear();

  expect(await tokenStore.readEnded()).toEqual(['first', 'second']);
});

test('treats a token that cannot be read as none', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await tokenStore.write('secret');
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await tokenStore.read()).toBeNull();
  warn.mockRestore();
});
