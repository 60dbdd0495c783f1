import { MESSAGES } from '@freight/domain/messages/index';
import { useId } from 'react';
import { FormProvider, get, useFormContext, useFormState } from 'react-hook-form';
import { useLanguage, useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { Notice } from './Notice';
import { texts } from './texts';

// In a dialog that scrolls, the message would otherwise appear below the fold.
const bringIntoView = (element) => void element?.scrollIntoView({ block: 'nearest' });

/** Lays out a `useServerForm`: its fields, a failed save's message, and its two buttons. */
export function Form({
  serverForm,
  submitLabel,
  submitKind = 'main',
  isReadOnly,
  onLeave,
  children,
}) {
  const t = useTexts(texts);
  const { form, submit, failure, discard, wasRestored, clashes } = serverForm;
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const hasText = isDirty || wasRestored;

  function leave() {
    if (hasText && !confirm(t('discardQuestion'))) return;
    discard();
    onLeave();
  }

  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={submit}>
        {wasRestored && <Notice tone="neutral">{t('restored')}</Notice>}
        <fieldset className="stack" disabled={isReadOnly}>
          {children}
        </fieldset>
        {failure && (
          <Notice ref={failure.fields ? undefined : bringIntoView} tone="error">
            {failure.code === 'id_reused' ? t('savedEarlier') : failure.message}
          </Notice>
        )}
        <div className="row end">
          <Button onClick={leave}>{hasText ? t('discard') : t('back')}</Button>
          <Button
            type="submit"
            kind={submitKind}
            isBusy={isSubmitting}
            disabled={isReadOnly || clashes.length > 0}
          >
            {submitLabel}
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}

/** A label, a hint and an error around `children(props)`, which draws the control. */
export function FieldFrame({ name, label, hint, children }) {
  const id = useId();
  const language = useLanguage();
  const { errors } = useFormState({ name });
  const message = get(errors, name)?.message;
  // The schemas name a message by its key; the server sends it as text.
  const problem = MESSAGES[message]?.[language] ?? message;
  const note = problem ?? hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        'aria-invalid': Boolean(problem),
        'aria-describedby': note ? `${id}-note` : undefined,
      })}
      {note && (
        <span id={`${id}-note`} className={`small ${problem ? 'problem' : 'muted'}`}>
          {note}
        </span>
      )}
    </div>
  );
}

/** An input, or a text area when it has `rows`. */
export function TextField({ name, label, hint, onChange, ...rest }) {
  const { register } = useFormContext();
  const Control = rest.rows ? 'textarea' : 'input';
  return (
    <FieldFrame name={name} label={label} hint={hint}>
      {(props) => (
        <Control autoComplete="off" {...props} {...rest} {...register(name, { onChange })} />
      )}
    </FieldFrame>
  );
}

/** `blank` names the empty choice, and null leaves it out. */
export function SelectField({ name, label, hint, blank, options, nameOf }) {
  const t = useTexts(texts);
  const { register } = useFormContext();
  return (
    <FieldFrame name={name} label={label} hint={hint}>
      {(props) => (
        <select {...props} {...register(name)}>
          {blank !== null && <option value="">{blank ?? t('choose')}</option>}
          {options.map((option) => (
            <option key={option} value={option}>
              {nameOf(option)}
            </option>
          ))}
        </select>
      )}
    </FieldFrame>
  );
}
