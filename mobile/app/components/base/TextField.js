import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { colors, Icon, MAX_TEXT_SCALE, space, Text } from '../../design-system';
import { boxStyle, Field, inputStyle } from './Field';

// Phones give the caret with the event, and a browser on the input.
const isMidText = ({ nativeEvent: { text, selection, target } }) =>
  (selection?.end ?? target.selectionEnd) < text.length;

/**
 * Regrouping text moves the caret, and the next digit would land elsewhere. So a mask rests from an
 * edit in the middle until typing goes on at the end, or the field is left.
 */
function useRestingMask(mask, onChangeText) {
  const [isResting, setIsResting] = useState(false);
  const editedInside = useRef(null);
  const props = {
    mask: isResting ? undefined : mask,
    onChange(event) {
      editedInside.current = isMidText(event) ? event.nativeEvent.text : null;
      setIsResting(isMidText(event));
    },
    onChangeText: (masked) => onChangeText(editedInside.current ?? masked),
  };
  return [props, () => setIsResting(false)];
}

/** Takes TextInput's props, and a react-native-mask-input `mask`. `unit` follows the value. */
export function TextField({
  label,
  error,
  hint,
  icon,
  unit,
  style,
  mask,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const [masking, regroup] = useRestingMask(mask, onChangeText);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={boxStyle({ focused, error })}>
        {icon && <Icon icon={icon} color="secondaryText" />}
        <MaskInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder=""
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          {...input}
          style={[inputStyle, styles.input, input.multiline && styles.multiline]}
          {...masking}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            regroup();
            onBlur?.(event);
          }}
        />
        {Boolean(unit) && <Text color="secondaryText">{unit}</Text>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'stretch', paddingVertical: space.xs, paddingHorizontal: 0 },
  multiline: { minHeight: 96, paddingTop: space.sm, textAlignVertical: 'top' },
});
