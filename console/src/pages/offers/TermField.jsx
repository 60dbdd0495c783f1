import { readAmount } from '@freight/domain/typedMoney';
import { useWatch } from 'react-hook-form';
import { SelectField, TextField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

// By a term's `input`, or else by its `type`.
const CONTROLS = {
  note: { rows: 2 },
  phone: { type: 'tel' },
  instant: { type: 'datetime-local' },
  integer: { inputMode: 'numeric' },
  number: { inputMode: 'decimal' },
  decimal: { inputMode: 'decimal' },
  // A keypad for decimals may have no minus.
  degrees: { inputMode: 'text' },
};

/** A term's label in the form, with its unit: "Weight (kg)". */
export function useTermLabel({ label, formLabel = label, unit }) {
  const { language } = useConsole().format;
  const currency = useWatch({ name: 'currency' });
  return unit ? `${formLabel[language]} (${unit({ currency })})` : formLabel[language];
}

// The amount is read back in groups, where a zero too many or too few is easy to see.
function AmountField({ hint, ...props }) {
  const { format } = useConsole();
  const [typed, currency] = useWatch({ name: [props.name, 'currency'] });
  const amount = readAmount(typed, { currency });
  return <TextField {...props} hint={amount ? format.money(amount, currency) : hint} />;
}

/** The control for one of `TERM_FIELDS`. */
export function TermField({ term, onChange, hint }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { name, type, input = type, choices, isOptional } = term;
  const frame = { name, label: useTermLabel(term), hint: hint ?? (isOptional && t('optional')) };
  if (choices) {
    return <SelectField {...frame} options={choices} nameOf={(code) => term.show(code, format)} />;
  }
  const Field = type === 'decimal' ? AmountField : TextField;
  return <Field {...frame} {...CONTROLS[input]} onChange={onChange} />;
}
