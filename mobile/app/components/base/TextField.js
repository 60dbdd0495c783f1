import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { colors, Icon, MAX_TEXT_SCALE, space, Text } from '../../design-system';
import { boxStyle, Field, inputStyle } from './Field';

/** Takes TextInput's props, and a react-native-mask-input `mask`. `unit` follows the value. */
export function TextField({
  label,
  error,
  hint,
  icon,
  unit,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}) {
  const [focused, setFocused] = useState(false);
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
          onChangeText={(masked) => onChangeText(masked)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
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
