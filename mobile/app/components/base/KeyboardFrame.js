import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

function watchKeyboard(listener) {
  const watches = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, listener),
  );
  return () => watches.forEach((watch) => watch.remove());
}

export const useKeyboardShown = () =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());

/** Android's edge-to-edge window no longer shrinks for the keyboard, so both platforms pad. */
export function KeyboardFrame({ style, ...props }) {
  return <KeyboardAvoidingView behavior="padding" style={[{ flex: 1 }, style]} {...props} />;
}
