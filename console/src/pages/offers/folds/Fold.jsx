import { TERM_FIELDS } from '@freight/domain/terms/fields';
import { useState } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useConsole } from '../../../hooks/useConsole';
import { useTexts } from '../../../hooks/useTexts';
import { texts } from './texts';

/** A group of terms that most offers leave alone. Closed, it says what its boxes hold. */
export function Fold({ group, summary, children }) {
  const t = useTexts(texts);
  const { language } = useConsole().format;
  const { errors } = useFormState();
  const terms = TERM_FIELDS.filter((term) => term.group === group);
  const typed = useWatch({ name: terms.map(({ name }) => name) });
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened || terms.some(({ name }) => get(errors, name));
  const held = terms
    .flatMap(({ label, formLabel = label }, index) =>
      typed[index] ? `${formLabel[language]}: ${typed[index]}` : [],
    )
    .join(' · ');

  return (
    <details className="fold" open={isOpen} onToggle={({ target }) => setOpened(target.open)}>
      <summary>
        {t(`groups.${group}`)}
        {!isOpen && <span className="muted small">{summary || held || t('optional')}</span>}
      </summary>
      <div className="stack">{children}</div>
    </details>
  );
}
