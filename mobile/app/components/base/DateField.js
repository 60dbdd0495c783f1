import { dateToDay, dayToDate } from '@freight/domain/text/times';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { currentLanguage, t } from '../../content';
import { formatDate } from '../../content/format';
import { colors } from '../../design-system';
import { Sheet } from '../feedback/Sheet';
import { Button } from './Button';
import { Field, FieldButton } from './Field';

/** `value`, `min` and what `onChange` gets are `YYYY-MM-DD` days. */
export function DateField({
  label,
  value,
  onChange,
  min,
  clearable,
  error,
  hint,
  placeholder = t('common.chooseDate'),
}) {
  const [sheetOpen, setSheetOpen] = useState(false);
  // A picker cannot open on a day before its minimum, where an expired document's date lies.
  const day = [value, min].filter(Boolean).sort().at(-1) ?? dateToDay(new Date());
  const picker = {
    mode: 'date',
    value: dayToDate(day),
    minimumDate: min ? dayToDate(min) : undefined,
    onValueChange: (_event, date) => onChange(dateToDay(date)),
  };
  // Android's picker is a system dialog; the iPhone's is a view that needs a sheet around it.
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setSheetOpen(true);
  const finish = () => {
    onChange(day);
    setSheetOpen(false);
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        text={value && formatDate(value)}
        placeholder={placeholder}
        icon={Calendar}
        error={error}
        onPress={open}
      />
      {clearable && Boolean(value) && (
        <Button
          variant="link"
          title={t('common.clearDate')}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => onChange('')}
        />
      )}
      <Sheet
        visible={sheetOpen}
        title={label}
        onClose={() => setSheetOpen(false)}
        footer={<Button title={t('common.done')} onPress={finish} />}
      >
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant="light"
          locale={currentLanguage()}
          accentColor={colors.link}
        />
      </Sheet>
    </Field>
  );
}
