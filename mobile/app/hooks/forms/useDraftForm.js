import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { noting } from '../../device/errorLog';
import { showError, useAction } from '../useAction';
import { useCommands } from '../useCore';

// Only what the user changed is kept, so that a draft does not undo a change made elsewhere.
const changesFrom = (initial, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => String(value) !== String(initial[name])),
  );

/**
 * A form whose every change is written to the phone at once, so that it survives the app's death.
 *
 * It opens on `valuesOf(record)`, or on the input of a save that the server refused. `onSave(values)`
 * gets what the schema read, and may resolve to a refusal, `{message, fields}`, to show.
 */
export function useDraftForm({ draftKey, schema, record, valuesOf, onSave }) {
  const { drafts, outbox } = useCommands();
  const refusal = record?.refusal?.values && record.refusal;
  const initial = valuesOf({ ...record, ...refusal?.values });
  // A refused first save is all there is of its record, so only a refused edit can be discarded.
  const isRefusedEdit = Boolean(refusal && record.version && !record.isNew);
  const [opened] = useState({ draftKey, initial, refusal, isRefusedEdit });
  const form = useForm({
    defaultValues: initial,
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const { reset, setError, subscribe } = form;
  const [state, setState] = useState({ ready: false, restored: false, problem: null });
  const storageFailed = useRef(false);

  const [showRefusal] = useState(() => ({ message, fields = {} }) => {
    const blamed = Object.keys(opened.initial).filter((name) => fields[name]);
    blamed.forEach((name, index) =>
      setError(name, { type: 'worded', message: fields[name] }, { shouldFocus: index === 0 }),
    );
    setState((now) => ({ ...now, problem: blamed.length > 0 ? null : message }));
  });

  useEffect(() => {
    drafts
      .read(opened.draftKey)
      .catch(noting('forms/draft'))
      .then((draft) => {
        if (draft) reset({ ...opened.initial, ...draft });
        setState({ ready: true, restored: Boolean(draft) || opened.isRefusedEdit, problem: null });
      });
  }, [drafts, opened, reset]);

  useEffect(() => {
    if (state.ready && opened.refusal) showRefusal(opened.refusal);
  }, [state.ready, opened, showRefusal]);

  const baseline = JSON.stringify(initial);
  useEffect(() => {
    if (!state.ready) return undefined;
    function keep({ name, values }) {
      if (!name) return;
      const changes = changesFrom(JSON.parse(baseline), values);
      const isChanged = Object.keys(changes).length > 0;
      (isChanged ? drafts.write(draftKey, changes) : drafts.remove(draftKey)).catch((error) => {
        if (!storageFailed.current) showError(error);
        storageFailed.current = true;
      });
    }
    return subscribe({ formState: { values: true }, callback: keep });
  }, [state.ready, baseline, draftKey, drafts, subscribe]);

  const [save, saving] = useAction(async () => {
    let verdict;
    await form.handleSubmit(async (values) => void (verdict = await onSave(values)))();
    // After the submit has ended, since its end clears the errors.
    if (verdict) showRefusal(verdict);
  });

  const [discard] = useAction(async () => {
    await drafts.remove(draftKey);
    if (isRefusedEdit) await outbox.dismiss(refusal.entryId);
    reset(isRefusedEdit ? valuesOf(record) : initial);
    setState({ ready: true, restored: false, problem: null });
  });

  return { ...state, control: form.control, watch: form.watch, save, saving, discard };
}
