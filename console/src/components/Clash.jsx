import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { toneStyle } from './Chip';
import { texts } from './texts';

/** The record as the form's boxes would make it. A box that cannot be read stays in `unread`. */
function readBoxes(typed, schema) {
  const [values, unread] = [{}, {}];
  for (const [name, text] of Object.entries(typed)) {
    const result = schema.shape[name]?.safeParse(text);
    if (result?.success) values[name] = result.data;
    else unread[name] = text;
  }
  return { values, unread };
}

/**
 * The first thing that the agent must decide before a `useServerForm` can be saved, with both
 * sides' values. `fields` are `{name, label, spell(record)}`. For a premise that no longer holds,
 * `premises[name]` is `{message, confirmLabel}`, and every change is shown.
 */
export function Clash({ serverForm, fields, premises = {} }) {
  const t = useTexts(texts);
  const { clashes, schema, record, edited, settle } = serverForm;
  const typed = useWatch();
  const panel = useRef(null);
  const [names] = clashes;
  const subject = names?.join();
  useEffect(() => panel.current?.focus(), [subject]);
  if (!names) return null;

  const premise = premises[names[0]];
  const compared = premise ? Object.keys(edited()) : names;
  const { values, unread } = readBoxes(typed, schema);
  const rows = fields
    .filter(({ name }) => compared.includes(name.split('.')[0]))
    .map(({ name, label, spell }) => [label, spell(record), unread[name] ?? spell(values)])
    .filter(([, theirs, mine]) => theirs !== mine);
  const choice = (keepsMine, label) => (
    <Button isDecisive onClick={() => settle({ names, keepsMine })}>
      {label}
    </Button>
  );

  return (
    <div
      ref={panel}
      className="clash stack"
      style={toneStyle('warning')}
      role="alert"
      tabIndex={-1}
    >
      <strong>{premise?.message ?? t('clash.help')}</strong>
      <table>
        <thead>
          <tr>
            <td />
            <th scope="col">{t('clash.theirs')}</th>
            <th scope="col">{t('clash.mine')}</th>
          </tr>
        </thead>
        <tbody>
          {rows.map(([label, theirs, mine]) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              <td className="typed">{theirs}</td>
              <td className="typed">{mine}</td>
            </tr>
          ))}
        </tbody>
      </table>
      <div className="row end">
        {!premise && choice(false, t('clash.keepTheirs'))}
        {choice(!premise, premise?.confirmLabel ?? t('clash.useMine'))}
      </div>
    </div>
  );
}
