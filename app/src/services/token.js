// The session token, in the iOS keychain or under an Android keystore key.
import * as SecureStore from 'expo-secure-store';

const KEY = 'flipwren.token';
// Still readable if the phone locks while checks are on their way, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const token = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  save: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
