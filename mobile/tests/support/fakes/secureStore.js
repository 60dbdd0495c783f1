import { hardware } from '../hardware';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

// A locked keychain throws; only a missing item gives null.
function keychain() {
  if (hardware.isKeychainLocked) throw new Error('User interaction is not allowed');
  return hardware.keychain;
}

export const getItemAsync = async (key) => keychain().get(key) ?? null;
export const setItemAsync = async (key, value) => void keychain().set(key, value);
export const deleteItemAsync = async (key) => void hardware.keychain.delete(key);
