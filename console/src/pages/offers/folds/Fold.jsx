import { TERM_FIELDS } from '@freight/domain/terms/fields';
import { readAmount } from '@freight/domain/typedMoney';
import { useState } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useConsole } from '../../../hooks/useConsole';
import { useTexts } from '../../../hooks/useTexts';
import { texts } from './texts';

/** A group of terms that most offers leave alone. Closed, it says what its boxes hold. */
export function Fold({ group, summary, children }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { errors } = useFormState();
  const terms = TERM_FIELDS.filter((term) => term.group === group);
  const [currency, ...typed] = useWatch({ name: ['currency', ...terms.map(({ name }) => name)] });
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened || terms.some(({ name }) => get(errors, name));
  const held = terms
    .flatMap(({ type, label, formLabel = label }, index) => {
      const amount = type === 'decimal' && readAmount(typed[index], { currency });
      const value = amount ? format.money(amount, currency) : typed[index];
      return value ? `${formLabel[format.language]}: ${value}` : [];
    })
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
