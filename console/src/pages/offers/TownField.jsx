import { townOf } from '@freight/domain/atlas/places';
import { findTowns } from '@freight/domain/atlas/search';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '../../components/Form';
import { useTexts } from '../../hooks/useTexts';
import { useTermLabel } from './TermField';
import { texts } from './texts';

/** A text box that suggests towns. A place that is not in the list can still be typed. */
export function TownField({ term, hint, onType, onPick }) {
  const t = useTexts(texts);
  const { name } = term;
  const label = useTermLabel(term);
  const { field } = useController({ name });
  const [isOpen, setOpen] = useState(false);
  const [active, setActive] = useState(0);
  const towns = isOpen ? findTowns(field.value) : [];

  function pick(town) {
    setOpen(false);
    field.onChange(town.name);
    onPick(town);
  }

  function handleKey(event) {
    if (towns.length === 0) return;
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step) setActive((active + step + towns.length) % towns.length);
    else if (event.key === 'Enter') pick(towns[active]);
    else if (event.key === 'Escape') setOpen(false);
    else return;
    event.preventDefault();
  }

  function handleBlur() {
    const town = isOpen && townOf({ name: field.value });
    if (town) pick(town);
    setOpen(false);
    field.onBlur();
  }

  return (
    <FieldFrame name={name} label={label} hint={hint}>
      {(props) => (
        <>
          <input
            {...props}
            ref={field.ref}
            role="combobox"
            autoComplete="off"
            aria-autocomplete="list"
            aria-expanded={towns.length > 0}
            aria-controls={`${props.id}-towns`}
            aria-activedescendant={towns.length > 0 ? `${props.id}-${active}` : undefined}
            value={field.value}
            onChange={({ target }) => {
              field.onChange(target.value);
              setOpen(true);
              setActive(0);
              onType();
            }}
            onKeyDown={handleKey}
            onBlur={handleBlur}
          />
          <ul
            id={`${props.id}-towns`}
            role="listbox"
            aria-label={t('towns')}
            className="suggestions"
            hidden={towns.length === 0}
            // Keeps the focus in the box, so that the list is still there for the click.
            onMouseDown={(event) => event.preventDefault()}
          >
            {towns.map((town, index) => (
              <li
                key={town.label}
                id={`${props.id}-${index}`}
                role="option"
                aria-selected={index === active}
                onClick={() => pick(town)}
              >
                {town.name}
                <span className="muted">, {town.department}</span>
              </li>
            ))}
          </ul>
        </>
      )}
    </FieldFrame>
  );
}
