import { BackHandler } from 'react-native';

const listeners = new Set();

// Every modal listens for Android's back button, which react-native-web reports as an error.
BackHandler.addEventListener = (event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Offers a press of Back to the listeners, newest first as Android does. True if one took it. */
export const pressBack = () => [...listeners].reverse().some((listener) => listener());
