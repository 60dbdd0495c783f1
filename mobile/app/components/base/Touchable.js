import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped: a button unless told otherwise, and it shows the press. */
export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      accessible
      role={role}
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.9, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.5 },
});
