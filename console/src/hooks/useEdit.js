import { changesFrom } from '@freight/domain/edits/merge';
import { catchUp, settleClash } from '@freight/domain/edits/openForm';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form that stays in step with its `draft` and its `record`, and remembers what its user has
 * seen of that record. `rules` are those of domain/edits/openForm.
 */
export function useEdit({ draft, id, record, rules }) {
  const [opened] = useState(() => {
    const { seen = record, typed: changed = {} } = draft.read() ?? {};
    const typed = { ...rules.valuesOf(seen), ...changed };
    return {
      ...catchUp({ seen, typed }, record, rules),
      wasRestored: Object.keys(changed).length > 0,
    };
  });
  const form = useForm({ resolver: zodResolver(rules.schema), defaultValues: opened.typed });
  const seen = useRef(opened.seen);
  const [clashes, setClashes] = useState(opened.clashes);
  const isFilling = useRef(false);

  const current = () => ({ seen: seen.current, typed: form.getValues() });
  const edited = () => changesFrom(rules.valuesOf(seen.current), form.getValues());
  const keep = () => draft.write({ id, seen: seen.current, typed: edited() });

  function show(next) {
    seen.current = next.seen;
    isFilling.current = true;
    for (const [name, value] of Object.entries(changesFrom(form.getValues(), next.typed))) {
      form.setValue(name, value);
    }
    isFilling.current = false;
    setClashes(next.clashes);
  }

  const follow = useEffectEvent(() => show(catchUp(current(), record, rules)));
  const moved = JSON.stringify(record);
  useEffect(() => follow(), [moved]);

  const onChange = useEffectEvent(() => isFilling.current || keep());
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onChange() }),
    [form],
  );

  return {
    form,
    clashes,
    wasRestored: opened.wasRestored,
    seen: () => seen.current,
    edited,
    settle(choice) {
      show(settleClash(current(), choice, record, rules));
      keep();
    },
  };
}
