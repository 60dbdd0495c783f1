import { LIMITS } from '@freight/domain/limits';
import { useEffect, useId, useState } from 'react';
import useSWR from 'swr';
import { useLocation } from 'wouter';
import { StatusChip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Loadable } from '../../components/Loadable';
import { TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { withQuery } from '../../hooks/usePagedList';
import { useSettled } from '../../hooks/useSettled';
import { useTexts } from '../../hooks/useTexts';
import { groupsOf } from './findings';
import { texts } from './texts';

const keepInView = (element) => void element?.scrollIntoView({ block: 'nearest' });

function Option({ option: { id, title, detail, status }, isChosen, onOpen }) {
  return (
    <div
      ref={isChosen ? keepInView : undefined}
      id={id}
      role="option"
      aria-selected={isChosen}
      className="spread"
      onClick={onOpen}
    >
      <div>
        <TwoLines detail={detail}>{title}</TwoLines>
      </div>
      {status && <StatusChip status={status} />}
    </div>
  );
}

export function Finder({ onClose }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [, navigate] = useLocation();
  const listId = useId();
  const [{ text, place, isConfirmed }, setTyping] = useState({ text: '', place: 0 });
  const search = useSettled(text.trim());
  const { data, error, isLoading, mutate } = useSWR(
    search && withQuery('/ops/search', { search }),
    {
      keepPreviousData: true,
    },
  );
  const isBehind = isLoading || search !== text.trim();
  const groups = search && data && !error ? groupsOf(data, search, { t, format }) : [];
  const options = groups.flatMap((group) => group.options);
  const chosen = options[place];

  function open({ href }) {
    onClose();
    navigate(href);
  }

  // Enter often comes before the results, and must not open what an earlier text found.
  useEffect(() => {
    if (isConfirmed && !isBehind && chosen) open(chosen);
  });

  function handleKey(event) {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step) setTyping({ text, place: (place + step + options.length) % options.length || 0 });
    else if (event.key === 'Enter') setTyping({ text, place, isConfirmed: true });
    else return;
    event.preventDefault();
  }

  const hint = search && options.length === 0 ? t('none') : t('keys');

  return (
    <Dialog title={t('title')} onClose={onClose}>
      <div className="finder stack">
        <input
          role="combobox"
          aria-label={t('box')}
          aria-controls={listId}
          aria-expanded={options.length > 0}
          aria-activedescendant={chosen?.id}
          autoComplete="off"
          placeholder={t('box')}
          maxLength={LIMITS.lineCharacters}
          value={text}
          onChange={({ target }) => setTyping({ text: target.value, place: 0 })}
          onKeyDown={handleKey}
        />
        <div id={listId} role="listbox" aria-label={t('results')} hidden={options.length === 0}>
          {groups.map(({ label, options }) => (
            <div key={label} role="group" aria-label={label}>
              <div className="group-name muted small" aria-hidden>
                {label}
              </div>
              {options.map((option) => (
                <Option
                  key={option.id}
                  option={option}
                  isChosen={option === chosen}
                  onOpen={() => open(option)}
                />
              ))}
            </div>
          ))}
        </div>
        {error ? (
          <Loadable query={{ error, mutate }} />
        ) : (
          <p className="muted small" role="status">
            {isBehind ? t('searching') : hint}
          </p>
        )}
      </div>
    </Dialog>
  );
}
