import { KeyboardAvoidingView } from 'react-native';

/** Android's edge-to-edge window no longer shrinks for the keyboard, so both platforms pad. */
export function KeyboardFrame({ style, ...props }) {
  return <KeyboardAvoidingView behavior="padding" style={[{ flex: 1 }, style]} {...props} />;
}
