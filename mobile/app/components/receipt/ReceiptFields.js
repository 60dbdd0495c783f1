import { readReceipt } from '@freight/domain/receipt';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { t } from '../../content';
import { Button, TextField } from '../base';
import { Sheet } from '../feedback';

export function ReceiptFields({ receipt, onChange }) {
  const { errors } = readReceipt(receipt);
  const field = (name) => ({
    label: t(`receipt.${name}`),
    value: receipt?.[name] ?? '',
    error: errors[name] && t(`messages.${errors[name]}`),
    onChangeText: (text) => onChange({ [name]: text }),
  });
  return (
    <>
      {/* The phone is the driver's, so it must not offer their own name. */}
      <TextField
        {...field('receiverName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <TextField {...field('remarks')} multiline placeholder={t('receipt.remarksExample')} />
    </>
  );
}

/** The same fields behind a button, where the screen has no room for them. */
export function ReceiptButton({ disabled, ...fields }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const { receiverName: name, remarks } = readReceipt(fields.receipt).values;
  const summary = remarks ? t('receipt.withRemarks') : name && t('receipt.receivedBy', { name });
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={PencilLine}
        title={summary ?? t('receipt.title')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('receipt.title')}
        footer={<Button title={t('receipt.done')} onPress={close} />}
        onClose={close}
      >
        <ReceiptFields {...fields} />
      </Sheet>
    </>
  );
}
