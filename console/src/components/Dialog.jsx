import { X } from 'lucide-react';
import { useEffect, useId, useRef } from 'react';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { texts } from './texts';

/** Modal for as long as it is mounted. Escape and the cross both call `onClose`. */
export function Dialog({ title, onClose, isWide, children }) {
  const t = useTexts(texts);
  const dialog = useRef(null);
  const titleId = useId();
  useEffect(() => {
    const opener = document.activeElement;
    dialog.current.showModal();
    dialog.current.querySelector('input, select, textarea')?.focus();
    return () => opener?.focus();
  }, []);

  return (
    <dialog
      ref={dialog}
      className={isWide ? 'wide' : undefined}
      aria-labelledby={titleId}
      onCancel={(event) => {
        event.preventDefault();
        event.stopPropagation();
        onClose();
      }}
      // A browser lets only the first Escape be refused, and closes the dialog on the second.
      onClose={({ target }) => target.isConnected && target.showModal()}
    >
      <header>
        <h2 id={titleId}>{title}</h2>
        <Button kind="quiet" icon={X} aria-label={t('close')} onClick={onClose} />
      </header>
      {children}
    </dialog>
  );
}
