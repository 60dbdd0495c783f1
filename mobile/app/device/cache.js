import AsyncStorage from '@react-native-async-storage/async-storage';

// On the web AsyncStorage is localStorage, which the tokens and the console also use.
const PREFIX = 'freight.cache.';

export const cache = {
  async read(key) {
    try {
      return JSON.parse(await AsyncStorage.getItem(PREFIX + key));
    } catch {
      // Whatever is cached can be fetched again, so an unreadable entry is a miss.
      return null;
    }
  },

  write: (key, value) => AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)),

  async clear() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
