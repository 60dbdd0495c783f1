import { editableIn } from '@freight/domain/edits/editable';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../useAction';
import { useCommands } from '../useCore';
import { formValuesOf } from './formValues';
import { useEdit } from './useEdit';

/**
 * The form of a `record` of some `kind`, or of a new one. Every change is written to the phone at
 * once, so that it survives the app's death. It opens on the input of a refused save, if any.
 *
 * `onSave(values, seen)` gets what the schema read and the record as its user saw it. It may
 * resolve to a refusal, `{message, fields}`, to show. `together` lists boxes that mean one thing.
 */
export function useDraftForm({ schema, valuesOf = formValuesOf, together, onSave, ...subject }) {
  const { kind, draftKey, record } = subject;
  const { drafts, outbox } = useCommands();
  const refusal = record?.refusal?.values && record.refusal;
  // A refused first save is all there is of its record, so only a refused edit can be discarded.
  const isRefusedEdit = Boolean(refusal && record.version && !record.isNew);
  const [openedOnRefusal] = useState(isRefusedEdit);
  const [problem, setProblem] = useState(null);
  const form = useForm({
    defaultValues: valuesOf(editableIn(kind, record)),
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const edit = useEdit({ ...subject, form, refusal, rules: { schema, valuesOf, together } });
  const { ready, clashes, theirs } = edit;

  function showRefusal({ code, message, fields = {} }) {
    // A clash shows by itself, beside its fields, for as long as it lasts.
    if (code === 'edit_clash') return;
    const blamed = Object.keys(theirs).filter((name) => fields[name]);
    blamed.forEach((name, index) =>
      form.setError(name, { type: 'worded', message: fields[name] }, { shouldFocus: index === 0 }),
    );
    setProblem(blamed.length > 0 ? null : message);
  }

  const showStoredRefusal = useEffectEvent(() => refusal && showRefusal(refusal));
  useEffect(() => void (ready && showStoredRefusal()), [ready, refusal?.entryId]);

  const [save, saving] = useAction(async () => {
    if (clashes.length > 0) return form.setFocus(clashes[0][0]);
    let verdict;
    const seen = edit.seen();
    await form.handleSubmit(async (values) => void (verdict = await onSave(values, seen)))();
    // After the submit has ended, since its end clears the errors.
    return verdict && showRefusal(verdict);
  });

  const [discard] = useAction(async () => {
    await drafts.remove(draftKey);
    if (isRefusedEdit) await outbox.dismiss(refusal.entryId);
    edit.startOver(editableIn(kind, { ...record, ...(!isRefusedEdit && refusal?.values) }));
    form.clearErrors();
    setProblem(null);
  });

  function settle(choice) {
    edit.settle(choice);
    if (!edit.isChanged()) discard();
  }

  const restored = edit.restored || (openedOnRefusal && isRefusedEdit);
  const { control, watch } = form;
  return {
    control,
    watch,
    ready,
    restored,
    problem,
    clashes,
    theirs,
    settle,
    save,
    saving,
    discard,
  };
}
