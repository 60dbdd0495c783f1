import * as SecureStore from 'expo-secure-store';

const KEY = 'freight.session';

// The default would keep the tokens from the tracking task while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (value) => SecureStore.setItemAsync(KEY, JSON.stringify(value), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
