import { choice, note, record } from '@freight/domain/schemas/fields';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const OUTCOMES = ['reopen', 'withdraw'];

const schema = record({ note, outcome: choice(OUTCOMES) });

export function CancelDialog({ service, onCancelled, onClose }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const serverForm = useServerForm({
    schema,
    initialValues: { note: '', outcome: '' },
    draftName: `cancellation.${service.id}`,
    save: ({ note, outcome }, { id }) =>
      session.send('POST', `/ops/services/${service.id}/cancel`, {
        id,
        note,
        reopen: outcome === 'reopen',
      }),
    onSaved: onCancelled,
  });

  return (
    <Dialog title={t('cancel.question', { plate: service.vehicle.plate })} onClose={onClose}>
      <Form
        serverForm={serverForm}
        submitLabel={t('cancel.action')}
        submitKind="danger"
        onLeave={onClose}
      >
        <p>
          {t('cancel.warning')}{' '}
          {service.driverLastHeardAt &&
            t('cancel.lastHeard', { time: format.dateTime(service.driverLastHeardAt) })}
        </p>
        <TextField name="note" label={t('cancel.reason')} hint={t('cancel.reasonHint')} rows={3} />
        <SelectField
          name="outcome"
          label={t('cancel.outcome')}
          options={OUTCOMES}
          nameOf={(outcome) => t(`cancel.outcomes.${outcome}`)}
        />
      </Form>
    </Dialog>
  );
}
