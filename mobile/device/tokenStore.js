import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

// The iOS keychain outlives the app. This mark does not, so a reinstalled app starts signed out.
const WRITTEN_MARK = 'sessionTokenWritten';

export const tokenStore = {
  async read() {
    try {
      if (!(await AsyncStorage.getItem(WRITTEN_MARK))) return null;
      return await SecureStore.getItemAsync(TOKEN_KEY);
    } catch (error) {
      console.warn('Could not read the session token, so the user must sign in again.', error);
      return null;
    }
  },

  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      // iOS may start the app ahead of time, while the phone is locked.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(WRITTEN_MARK, 'yes');
  },

  async clear() {
    await AsyncStorage.removeItem(WRITTEN_MARK);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
