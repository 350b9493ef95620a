import * as SecureStore from 'expo-secure-store';

/** Creates the keychain adapter. */
export function createSecureStore() {
  return {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value),
    deleteItem: (key) => SecureStore.deleteItemAsync(key),
  };
}
