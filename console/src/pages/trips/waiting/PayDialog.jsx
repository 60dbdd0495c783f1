import { waitingPayForm } from '@freight/domain/schemas/waiting';
import { Dialog } from '../../../components/Dialog';
import { Form, TextField } from '../../../components/Form';
import { useConsole } from '../../../hooks/useConsole';
import { useServerForm } from '../../../hooks/useServerForm';
import { useTexts } from '../../../hooks/useTexts';
import { texts } from './texts';

export function PayDialog({ service, stay, decide, onClose, children }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const serverForm = useServerForm({
    schema: waitingPayForm,
    initialValues: { amount: stay.proposal ? format.number(stay.proposal, 2) : '', note: '' },
    draftName: `waiting.${service.id}.${stay.stop}`,
    save: (values, { id }) => decide({ id, ...values }),
    onSaved: onClose,
  });
  return (
    <Dialog title={t('set')} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel={t('save')} onLeave={onClose}>
        {children}
        <TextField
          name="amount"
          inputMode="decimal"
          label={t('amount', { currency: service.offer.currency })}
          hint={t('amountHint')}
        />
        <TextField name="note" label={t('note')} hint={t('noteHint')} rows={2} />
      </Form>
    </Dialog>
  );
}
