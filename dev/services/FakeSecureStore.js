import AsyncStorage from '@react-native-async-storage/async-storage';

/** A stand-in for the keychain that keeps its values, unencrypted, in AsyncStorage. */
export class FakeSecureStore {
  getItem(key) {
    return AsyncStorage.getItem(`secure:${key}`);
  }

  setItem(key, value) {
    return AsyncStorage.setItem(`secure:${key}`, value);
  }

  deleteItem(key) {
    return AsyncStorage.removeItem(`secure:${key}`);
  }
}
