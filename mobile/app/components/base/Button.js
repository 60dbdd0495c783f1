import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, Icon, isTextLarge, radius, sizes, space, Text } from '../../design-system';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

const INK = {
  main: colors.onStrong,
  secondary: colors.text,
  destructive: colors.destructive,
  link: colors.link,
};

/** `variant` is main (one a screen), secondary, destructive or link. `busy` also blocks taps. */
export function Button({
  title,
  icon,
  variant = 'main',
  compact,
  busy,
  disabled,
  label = title,
  style,
  ...props
}) {
  const ink = INK[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
      {...props}
    >
      {variant === 'main' && <Gradient />}
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && !isTextLarge() && <Icon icon={icon} color={ink} />}
      <Text variant="strong" color={ink} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** An icon alone, so `label` is required. `variant` is plain, tonal or main. */
export function IconButton({ icon, variant = 'plain', color = 'text', style, ...props }) {
  return (
    <Touchable style={[styles.round, variant === 'tonal' && styles.tonal, style]} {...props}>
      {variant === 'main' && <Gradient />}
      <Icon icon={icon} size="tab" color={variant === 'main' ? 'onStrong' : color} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.target, borderRadius: radius.input },
  main: { backgroundColor: colors.mainGradient[0] },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  destructive: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.destructive },
  link: { minHeight: sizes.target, paddingHorizontal: space.xs },
  title: { flexShrink: 1 },
  round: { ...centred, width: sizes.target, height: sizes.target, borderRadius: radius.pill },
  tonal: { backgroundColor: colors.tonal },
});
