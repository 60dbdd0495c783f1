import { choice } from '@freight/domain/schemas/fields';
import { opsCancelSchema } from '@freight/domain/schemas/trip';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';

const OUTCOMES = { reopen: 'Reopen it for other drivers', withdraw: 'Withdraw it' };

const schema = opsCancelSchema
  .pick({ note: true })
  .extend({ outcome: choice(Object.keys(OUTCOMES)) });

export function CancelDialog({ service, onCancelled, onClose }) {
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
    <Dialog title={`Cancel the service of ${service.vehicle.plate}?`} onClose={onClose}>
      <Form
        serverForm={serverForm}
        submitLabel="Cancel service"
        submitKind="danger"
        onLeave={onClose}
      >
        <p>
          This cannot be undone. A driver without signal may be further along than you see, so call
          first.
          {service.driverLastHeardAt &&
            ` Their phone was last heard from on ${format.time(service.driverLastHeardAt)}.`}
        </p>
        <TextField name="note" label="Reason" hint="The driver and the owner read this." rows={3} />
        <SelectField
          name="outcome"
          label="What happens to the offer"
          options={Object.keys(OUTCOMES)}
          nameOf={(outcome) => OUTCOMES[outcome]}
        />
      </Form>
    </Dialog>
  );
}
