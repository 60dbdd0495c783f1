import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { t } from '../../content';
import { Sheet } from '../feedback/Sheet';
import { Field, FieldButton } from './Field';
import { OptionList } from './OptionList';

/** A field that opens its options in a sheet. */
export function OptionPicker({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  placeholder = t('common.choose'),
}) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choose = (next) => {
    onChange(next);
    setOpen(false);
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        text={chosen?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <OptionList label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}
