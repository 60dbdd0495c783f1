import { pick } from '@freight/domain/edits/merge';
import { useState } from 'react';
import { get } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { draftOf } from '../api/drafts';
import { useConsole } from './useConsole';
import { useEdit } from './useEdit';

const asTheyAre = (values) => values;

/**
 * A form checked by the server's own schema. What is typed is kept under `draftName` until it is
 * saved or discarded, so a failed save, a reload or a visit to another page loses nothing.
 *
 * It starts from `initialValues`, or `edits` something that others may change too:
 * `{record, reload(), valuesOf(record), together?, premises?}`, as in domain/edits.
 *
 * `save(values, {changed, seen, id})` gets the clean values, those of them that were edited, the
 * record as the agent saw it, and an id that is the same on every try. What it throws is shown.
 */
export function useServerForm({ schema, initialValues, edits, draftName, save, onSaved }) {
  const { session } = useConsole();
  const [draft] = useState(() => draftOf(session.agent, draftName));
  const [id, setId] = useState(() => draft.read()?.id ?? uuid());
  const [failure, setFailure] = useState(null);
  const { record, reload, ...rules } = edits ?? { record: initialValues, valuesOf: asTheyAre };
  const edit = useEdit({ draft, id, record, rules: { ...rules, schema } });
  const { form } = edit;
  const clashes = edits ? edit.clashes : [];

  async function showFailure(error) {
    if (error.code === 'id_reused') setId(uuid());
    // A value can be refused for what a colleague saved in another field, so that is loaded too.
    // If this fails too, the refusal shows, and the next try is refused and loads again.
    if (error.status === 409 || error.fields) await reload?.().catch(() => {});
    // A clash is shown with both of its values, from the record that has just been loaded.
    const fields = (error.code !== 'edit_clash' && error.fields) || {};
    for (const [name, problem] of Object.entries(fields)) {
      if (get(form.getValues(), name) !== undefined) form.setError(name, { message: problem });
    }
    setFailure(error);
  }

  const validateAndSave = form.handleSubmit(async (values) => {
    const changed = pick(values, Object.keys(edit.edited()));
    try {
      const saved = await save(values, { changed, seen: edit.seen(), id });
      draft.remove();
      onSaved(saved);
    } catch (error) {
      await showFailure(error);
    }
  });

  return {
    ...edit,
    schema,
    record,
    clashes,
    failure: clashes.length > 0 ? null : failure,
    discard: draft.remove,
    submit(event) {
      setFailure(null);
      return validateAndSave(event);
    },
    settle(choice) {
      setFailure(null);
      edit.settle(choice);
    },
  };
}
