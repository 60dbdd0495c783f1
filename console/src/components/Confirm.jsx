import { useState } from 'react';
import { useAction } from '../hooks/useAction';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { texts } from './texts';

function Question({ title, confirmLabel, action, onClose, children }) {
  const t = useTexts(texts);
  const { run, isBusy, problem } = useAction(() => action().then(onClose));
  return (
    <Dialog title={title} onClose={onClose}>
      <div className="stack">
        <p>{children}</p>
        {problem && <Notice tone="error">{problem}</Notice>}
        <div className="row end">
          <Button onClick={onClose}>{t('back')}</Button>
          <Button kind="danger" isBusy={isBusy} onClick={run}>
            {confirmLabel}
          </Button>
        </div>
      </div>
    </Dialog>
  );
}

/** A button for a write that cannot be undone. `children` says what will happen. */
export function ConfirmButton({ label, kind = 'danger', ...question }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind={kind} onClick={() => setAsking(true)}>
        {label}
      </Button>
      {isAsking && <Question {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
