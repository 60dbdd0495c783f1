import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { draftOf } from '../api/drafts';
import { useConsole } from './useConsole';

const differ = (one, other) => JSON.stringify(one) !== JSON.stringify(other);

const changesFrom = (initial, typed) =>
  Object.fromEntries(Object.entries(typed).filter(([name, value]) => differ(value, initial[name])));

/**
 * A form checked by the server's own schema. What is typed is kept under `draftName` until it is
 * saved or discarded, so a failed save, a reload or a visit to another page loses nothing.
 * `save(values, {changed, id})` gets the clean values, those of them that were edited, and an id
 * that is the same on every try. What it throws is shown in the form.
 */
export function useServerForm({ schema, initialValues, draftName, save, onSaved }) {
  const { session } = useConsole();
  const [draft] = useState(() => draftOf(session.agent, draftName));
  const [restored] = useState(() => draft.read()?.typed ?? {});
  const [id, setId] = useState(() => draft.read()?.id ?? uuid());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...initialValues, ...restored },
  });

  // When the record is loaded again, the fields that were left alone take its new values.
  const initial = useRef(initialValues);
  useEffect(() => {
    const edited = changesFrom(initial.current, form.getValues());
    const moved = changesFrom(initial.current, initialValues);
    initial.current = initialValues;
    for (const [name, value] of Object.entries(moved)) {
      if (!(name in edited)) form.setValue(name, value);
    }
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.write({ id, typed: changesFrom(initial.current, values) }),
      }),
    [form, draft, id],
  );

  const [failure, setFailure] = useState(null);
  const validateAndSave = form.handleSubmit(async (values) => {
    const edited = changesFrom(initial.current, form.getValues());
    const changed = Object.fromEntries(Object.entries(values).filter(([name]) => name in edited));
    try {
      const saved = await save(values, { changed, id });
      draft.remove();
      onSaved(saved);
    } catch (error) {
      for (const [name, problem] of Object.entries(error.fields ?? {})) {
        if (get(initialValues, name) !== undefined) form.setError(name, { message: problem });
      }
      if (error.code === 'id_reused') setId(uuid());
      setFailure(error);
    }
  });

  function submit(event) {
    setFailure(null);
    return validateAndSave(event);
  }

  return {
    form,
    submit,
    failure,
    discard: draft.remove,
    wasRestored: Object.keys(restored).length > 0,
  };
}
