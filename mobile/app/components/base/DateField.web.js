import { useState } from 'react';
import { View } from 'react-native';
import { sizes } from '../../design-system';
import { boxStyle, Field, inputStyle } from './Field';

const style = {
  ...inputStyle,
  height: sizes.target - 2,
  padding: 0,
  border: 0,
  background: 'none',
};

export function DateField({ label, value, onChange, min, error, hint }) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={boxStyle({ focused, error })}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          min={min}
          max="9999-12-31"
          style={style}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </Field>
  );
}
