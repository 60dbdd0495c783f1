import { Search } from 'lucide-react';
import { useState } from 'react';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { texts } from './texts';

export function Tabs({ label, options, nameOf, value, onChange }) {
  return (
    <div className="tabs" role="group" aria-label={label}>
      {options.map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {nameOf(option)}
        </button>
      ))}
    </div>
  );
}

/** Searches on Enter, and shows everything again when it is emptied. */
export function SearchBox({ label, value, onSearch }) {
  const t = useTexts(texts);
  const [text, setText] = useState(value);
  const [searched, setSearched] = useState(value);
  if (searched !== value) {
    setSearched(value);
    setText(value);
  }
  return (
    <form
      role="search"
      className="search"
      onSubmit={(event) => {
        event.preventDefault();
        onSearch(text.trim());
      }}
    >
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        value={text}
        onChange={({ target }) => {
          setText(target.value);
          if (target.value === '') onSearch('');
        }}
      />
      <Button type="submit" icon={Search} aria-label={t('search')} />
    </form>
  );
}
