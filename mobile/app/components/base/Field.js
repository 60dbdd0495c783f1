import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, radius, sizes, space, Text, typography } from '../../design-system';
import { Fact } from './Rows';
import { Touchable } from './Touchable';

/** A label above any control, and its error or hint below. */
export function Field({ label, error, hint, children, style }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <View accessible role="alert" aria-live="polite">
          <Fact icon={CircleAlert} color={colors.errorText}>
            {error}
          </Fact>
        </View>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const boxStyle = ({ focused, error }) => [
  styles.box,
  focused && styles.focused,
  Boolean(error) && styles.invalid,
];

export const inputStyle = {
  flex: 1,
  minWidth: 0,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  color: colors.text,
  // The box around the input shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** Looks like an input and opens a picker. */
export function FieldButton({ label, text, placeholder, icon, error, ...props }) {
  return (
    <Touchable label={`${label}: ${text || placeholder}`} style={boxStyle({ error })} {...props}>
      <Text color={text ? 'text' : 'secondaryText'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon icon={icon} color="secondaryText" />
    </Touchable>
  );
}

const ring = (color) => ({ borderColor: color, boxShadow: `0 0 0 1px ${color}` });

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: ring(colors.text),
  invalid: ring(colors.destructive),
  text: { flex: 1, paddingVertical: space.xs },
});
