// expo-secure-store, over a keychain that a test can fill and read.
export const keychain = new Map();

export const getItemAsync = jest.fn(async (key) => keychain.get(key) ?? null);
export const setItemAsync = async (key, value) => keychain.set(key, value);
export const deleteItemAsync = async (key) => keychain.delete(key);
