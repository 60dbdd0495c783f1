import { editableIn } from '@freight/domain/edits/editable';
import { changesFrom, seenBeneath } from '@freight/domain/edits/merge';
import { catchUp, settleClash } from '@freight/domain/edits/openForm';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { noting } from '../../device/errorLog';
import { showError } from '../useAction';
import { useCommands } from '../useCore';

/**
 * Keeps a form's boxes in step with its draft, its record and a `refusal` of that record's last
 * save, and remembers what its user has seen. `rules` are those of domain/edits/openForm.
 *
 * A draft holds the boxes that were changed, with `seen` and the `refusalId` that it has taken in.
 */
export function useEdit({ form, kind, draftKey, record, refusal, rules }) {
  const { drafts } = useCommands();
  const latest = editableIn(kind, record);
  const base = useRef({ seen: latest });
  const isFilling = useRef(false);
  const storageFailed = useRef(false);
  const [state, setState] = useState({ ready: false, restored: false, clashes: [] });

  const current = () => ({ seen: base.current.seen, typed: form.getValues() });
  const changes = () => changesFrom(rules.valuesOf(base.current.seen), form.getValues());
  const isChanged = () => Object.keys(changes()).length > 0;

  function show({ seen, typed, clashes }, more) {
    base.current = { seen, refusalId: refusal?.entryId };
    isFilling.current = true;
    for (const [name, value] of Object.entries(changesFrom(form.getValues(), typed))) {
      form.setValue(name, value);
      form.clearErrors(name);
    }
    isFilling.current = false;
    setState((now) => ({ ...now, clashes, ...more }));
  }

  function caughtUp({ seen, typed, refusalId }) {
    const isNewlyRefused = refusal && refusal.entryId !== refusalId;
    const beneath = isNewlyRefused ? (seenBeneath(refusal, seen) ?? latest) : seen;
    return catchUp({ seen: beneath, typed }, latest, rules);
  }

  function keep() {
    const draft = { ...changes(), ...base.current };
    (isChanged() ? drafts.write(draftKey, draft) : drafts.remove(draftKey)).catch((error) => {
      if (!storageFailed.current) showError(error);
      storageFailed.current = true;
    });
  }

  const open = useEffectEvent((draft) => {
    const unsaved = refusal ? editableIn(kind, { ...latest, ...refusal.values }) : latest;
    const { seen = unsaved, refusalId, ...changed } = draft ?? {};
    const typed = { ...rules.valuesOf(seen), ...changed };
    show(caughtUp({ seen, typed, refusalId }), { ready: true, restored: Boolean(draft) });
  });
  const [openedKey] = useState(draftKey);
  useEffect(() => {
    const read = drafts.read(openedKey).catch(noting('forms/draft'));
    read.then((draft) => open(draft));
  }, [drafts, openedKey]);

  // A record that was deleted meanwhile leaves the boxes as they are.
  const follow = useEffectEvent(() => record && show(caughtUp({ ...base.current, ...current() })));
  const moved = JSON.stringify([latest, refusal?.entryId]);
  useEffect(() => void (state.ready && follow()), [state.ready, moved]);

  const onChange = useEffectEvent(({ name }) => name && !isFilling.current && keep());
  useEffect(() => {
    if (!state.ready) return undefined;
    return form.subscribe({ formState: { values: true }, callback: (event) => onChange(event) });
  }, [state.ready, form]);

  return {
    ...state,
    theirs: rules.valuesOf(latest),
    seen: () => base.current.seen,
    isChanged,
    settle(choice) {
      show(settleClash(current(), choice, latest, rules));
      keep();
    },
    startOver: (fields) =>
      show({ seen: latest, typed: rules.valuesOf(fields), clashes: [] }, { restored: false }),
  };
}
