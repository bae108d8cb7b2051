import * as SecureStore from 'expo-secure-store';

// Installed apps hold their tokens under these names.
const TOKEN_KEY = 'sessionToken';
const ENDED_TOKENS_KEY = 'endedTokens';

export const tokenStore = {
  read: () => readSecret(TOKEN_KEY),
  write: (token) => writeSecret(TOKEN_KEY, token),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),

  // The tokens of sign-ins that have ended on the phone, and not yet on the server.
  readEnded: async () => JSON.parse(await readSecret(ENDED_TOKENS_KEY)) ?? [],
  writeEnded: (tokens) => writeSecret(ENDED_TOKENS_KEY, JSON.stringify(tokens)),
};

async function readSecret(key) {
  try {
    return await SecureStore.getItemAsync(key);
  } catch (error) {
    console.warn(`Could not read ${key} from the secure store.`, error);
    return null;
  }
}

function writeSecret(key, text) {
  return SecureStore.setItemAsync(key, text, {
    // iOS may start the app ahead of time, while the phone is locked.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
