import Check from 'lucide-react-native/icons/check';
import { createContext, useContext, useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatDate } from '../../content/format';
import { space } from '../../design-system';
import { DateField, Field, OptionPicker, Pill, Pills, TextField } from '../base';
import { Clash } from './Clash';

/** `{form, scrollRef, openAt}` of the screen that a field is in. */
export const FormContext = createContext(null);

// The schemas give a message's code; the server has already put its own into words.
const textOf = (error) =>
  error && (error.type === 'worded' ? error.message : t(`messages.${error.message}`));

function FieldClash({ names, label, show }) {
  const { control, theirs, settle } = useContext(FormContext).form;
  const mine = useWatch({ control });
  const [name] = names;
  return (
    <Clash
      label={label}
      mine={show(mine[name], mine)}
      theirs={show(theirs[name], theirs)}
      onChoose={(keepsMine) => settle({ names, keepsMine })}
    />
  );
}

function scrollTo(view, scroller) {
  const move = (_x, y) => scroller.scrollTo({ y: Math.max(0, y - space.md) });
  view?.measureLayout(scroller.getInnerViewRef(), move);
}

/**
 * Gives `render` a field's `{value, error, onChange, onBlur}`, and scrolls to it when it is wrong.
 * In a clash, `show(value, allValues)` gives each side's value under the field's `label`.
 */
export function FormField({ name, label, show, render, style }) {
  const { form, scrollRef, openAt } = useContext(FormContext);
  const { field, fieldState } = useController({ control: form.control, name });
  const view = useRef(null);
  const clash = form.clashes.find(([first]) => first === name);
  const isNextToSettle = Boolean(clash) && clash === form.clashes[0];

  useEffect(() => {
    if (isNextToSettle) scrollTo(view.current, scrollRef.current);
  }, [isNextToSettle, scrollRef]);

  // Until it is laid out, a field has no place to scroll to.
  const wasLaidOut = useRef(false);
  function onLayout() {
    if (!wasLaidOut.current && name === openAt) scrollTo(view.current, scrollRef.current);
    wasLaidOut.current = true;
  }

  function attach(node) {
    view.current = node;
    field.ref({ focus: () => scrollTo(view.current, scrollRef.current) });
  }

  const { value, onChange, onBlur } = field;
  return (
    <View ref={attach} collapsable={false} style={[styles.field, style]} onLayout={onLayout}>
      {render({ value, onChange, onBlur, error: textOf(fieldState.error) })}
      {clash && <FieldClash names={clash} label={label} show={show} />}
    </View>
  );
}

export function FormText({ name, style, upperCase, ...props }) {
  return (
    <FormField
      name={name}
      style={style}
      label={props.label}
      show={(value) => [value, value && props.unit].filter(Boolean).join(' ')}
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
  <FormField
    name={name}
    label={props.label}
    show={(day) => day && formatDate(day)}
    render={(field) => <DateField {...props} {...field} />}
  />
);

const labelIn = (options) => (value) =>
  options.find((option) => String(option.value) === String(value))?.label;

export const FormPicker = ({ name, ...props }) => (
  <FormField
    name={name}
    label={props.label}
    show={labelIn(props.options)}
    render={(field) => <OptionPicker {...props} {...field} />}
  />
);

/** Two or three options, all in view. */
export function FormPills({ name, label, hint, options, show = labelIn(options) }) {
  return (
    <FormField
      name={name}
      label={label}
      show={show}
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

const styles = StyleSheet.create({ field: { gap: space.xs } });
