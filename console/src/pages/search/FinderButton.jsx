import { Search } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { Finder } from './Finder';
import { texts } from './texts';

// On a Spanish keyboard the slash is Shift+7, so only the character counts.
function isShortcut({ key, ctrlKey, metaKey, target }) {
  if (document.querySelector('dialog[open]')) return false;
  if (ctrlKey || metaKey) return key?.toLowerCase() === 'k';
  return key === '/' && !target.closest('input, select, textarea');
}

export function FinderButton() {
  const t = useTexts(texts);
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    function openOnShortcut(event) {
      if (!isShortcut(event)) return;
      event.preventDefault();
      setOpen(true);
    }
    addEventListener('keydown', openOnShortcut);
    return () => removeEventListener('keydown', openOnShortcut);
  }, []);

  return (
    <>
      <button
        type="button"
        className="button finder-button"
        aria-keyshortcuts="/ Control+K Meta+K"
        onClick={() => setOpen(true)}
      >
        <Search size={20} />
        {t('title')}
        <kbd aria-hidden>/</kbd>
      </button>
      {isOpen && <Finder onClose={() => setOpen(false)} />}
    </>
  );
}
