import { findTowns } from '@freight/domain/atlas/search';
import { headerOf } from '@freight/domain/sheets/headers';
import { termField } from '@freight/domain/terms/fields';
import { useId, useState } from 'react';
import { useConsole } from '../../hooks/useConsole';

function suggestionsFor({ name, choices, show }, text, format) {
  if (choices) return choices.map((code) => show(code, format));
  if (!name.endsWith('City')) return null;
  return findTowns(text).map((town) => `${town.name}, ${town.department}`);
}

/** The text of one field, as a cell would hold it. Enter, or leaving the box, hands on a change. */
export function CellField({ name, label, text = '', problem, hint, suggestions, onChange }) {
  const { format, region } = useConsole();
  const id = useId();
  const [typed, setTyped] = useState(null);
  const field = termField(name);
  const options = suggestions ?? suggestionsFor(field, typed ?? text, format);
  const note = problem ?? (hint === text ? null : hint);
  const Control = text.includes('\n') ? 'textarea' : 'input';

  function commit() {
    if (typed !== null && typed !== text) onChange(typed);
    setTyped(null);
  }

  return (
    <div className="field">
      <label htmlFor={id}>{label || headerOf(field, format.language, region)}</label>
      <Control
        id={id}
        autoComplete="off"
        list={options ? `${id}-options` : undefined}
        value={typed ?? text}
        aria-invalid={Boolean(problem)}
        aria-describedby={note ? `${id}-note` : undefined}
        onChange={({ target }) => setTyped(target.value)}
        onBlur={commit}
        onKeyDown={({ key }) => key === 'Enter' && commit()}
      />
      {options && (
        <datalist id={`${id}-options`}>
          {options.map((option) => (
            <option key={option} value={option} />
          ))}
        </datalist>
      )}
      {note && (
        <span id={`${id}-note`} className={`small ${problem ? 'problem' : 'muted'}`}>
          {note}
        </span>
      )}
    </div>
  );
}
