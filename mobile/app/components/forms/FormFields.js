import Check from 'lucide-react-native/icons/check';
import { createContext, useContext, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../content';
import { space } from '../../design-system';
import { DateField, Field, OptionPicker, Pill, Pills, TextField } from '../base';

/** `{control, scrollRef}` of the form that a field is in. */
export const FormContext = createContext(null);

// The schemas give a message's code; the server has already put its own into words.
const textOf = (error) =>
  error && (error.type === 'worded' ? error.message : t(`messages.${error.message}`));

/** Gives `render` a field's `{value, error, onChange, onBlur}`, and scrolls to it when it is wrong. */
export function FormField({ name, render, style }) {
  const { control, scrollRef } = useContext(FormContext);
  const { field, fieldState } = useController({ control, name });
  const view = useRef(null);

  function attach(node) {
    view.current = node;
    const scrollTo = (_x, y) => scrollRef.current.scrollTo({ y: Math.max(0, y - space.md) });
    field.ref({
      focus: () => view.current?.measureLayout(scrollRef.current.getInnerViewRef(), scrollTo),
    });
  }

  const { value, onChange, onBlur } = field;
  return (
    <View ref={attach} collapsable={false} style={style}>
      {render({ value, onChange, onBlur, error: textOf(fieldState.error) })}
    </View>
  );
}

export function FormText({ name, style, upperCase, ...props }) {
  return (
    <FormField
      name={name}
      style={style}
      render={({ onChange, onBlur, ...field }) => (
        <TextField
          autoCorrect={false}
          autoCapitalize={upperCase ? 'characters' : 'words'}
          {...props}
          {...field}
          onChangeText={onChange}
          onBlur={() => {
            // Not while typing: some Android keyboards double the letters of text that is recased.
            if (upperCase) onChange(field.value.toUpperCase());
            // Passing through an empty box is not yet a mistake.
            if (field.value) onBlur();
          }}
        />
      )}
    />
  );
}

export const FormDate = ({ name, ...props }) => (
  <FormField name={name} render={(field) => <DateField {...props} {...field} />} />
);

export const FormPicker = ({ name, ...props }) => (
  <FormField name={name} render={(field) => <OptionPicker {...props} {...field} />} />
);

/** Two or three options, all in view. */
export function FormPills({ name, label, hint, options }) {
  return (
    <FormField
      name={name}
      render={({ value, error, onChange }) => (
        <Field label={label} error={error} hint={hint}>
          <Pills role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Pill
                key={option.label}
                role="radio"
                title={option.label}
                icon={String(option.value) === String(value) ? Check : undefined}
                selected={String(option.value) === String(value)}
                onPress={() => onChange(option.value)}
              />
            ))}
          </Pills>
        </Field>
      )}
    />
  );
}
