import { LIMITS } from '@freight/domain/limits';
import { CANCEL_REASONS } from '@freight/domain/vocabulary';
import { useState } from 'react';
import { t } from '../../content';
import { formatNumber } from '../../content/format';
import { Button, Field, OptionList, TextField } from '../base';
import { Notice, Sheet } from '../feedback';

/** Asks for the reason and a note. What was typed stays when the sheet is closed. */
export function CancelSheet({ visible, warning, onContinue, onClose }) {
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const isTooLong = note.trim().length > LIMITS.noteCharacters;

  function submit() {
    setWasTried(true);
    if (reason && !isTooLong) onContinue({ reason, note });
  }

  return (
    <Sheet
      visible={visible}
      title={t('trips.cancelReason')}
      footer={<Button title={t('trips.continue')} onPress={submit} />}
      onClose={onClose}
    >
      {Boolean(warning) && <Notice tone="warning" message={warning} />}
      <Field error={wasTried && !reason && t('trips.reasonMissing')}>
        <OptionList
          label={t('trips.cancelReason')}
          options={CANCEL_REASONS.map((value) => ({
            value,
            label: t(`labels.cancelReason.${value}`),
          }))}
          value={reason}
          onChange={setReason}
        />
      </Field>
      <TextField
        multiline
        label={t('trips.cancelNote')}
        value={note}
        error={isTooLong && t('trips.noteTooLong', { limit: formatNumber(LIMITS.noteCharacters) })}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
