import { reviewSchema } from '@freight/domain/schemas/review';
import { useState } from 'react';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Form, TextField } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Facts, PhoneLink } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { labelOf } from '../../labels';

function Expiry({ date }) {
  const { format } = useConsole();
  return (
    <>
      {format.date(date)} {date < format.today() && <Chip tone="error">Expired</Chip>}
    </>
  );
}

function Person({ person }) {
  return (
    <>
      <Link href={`/inbox/${person.id}`} title="Write to them">
        {person.fullName}
      </Link>
      <div className="muted small">
        ID {person.nationalId ?? 'released'} {person.phone && <PhoneLink phone={person.phone} />}
      </div>
    </>
  );
}

function Documents({ item }) {
  const documents = Object.entries({
    'Registration card': item.registrationPhotoId,
    Insurance: item.insurancePhotoId,
    'Driver’s licence': item.driver?.licencePhotoId,
  }).filter(([, mediaId]) => mediaId);
  return (
    <div className="photos large">
      {documents.map(([title, mediaId]) => (
        <Photo key={title} mediaId={mediaId} title={title}>
          {title}
        </Photo>
      ))}
    </div>
  );
}

function Details({ item }) {
  const { format } = useConsole();
  const { driver } = item;
  const isVehicle = item.kind === 'vehicle';
  const missingDriver = isVehicle && <Chip tone="warning">No driver</Chip>;
  return (
    <div className="halves">
      <Facts
        facts={{
          Type: isVehicle ? labelOf(item.bodyType) : item.trailerType,
          Model: isVehicle && `${item.brand} ${item.modelYear}`,
          Capacity: format.kg(item.capacityKg),
          'Insured until': isVehicle && <Expiry date={item.insuranceExpiry} />,
        }}
      />
      <Facts
        facts={{
          Owner: <Person person={item.owner} />,
          Driver: driver ? <Person person={driver} /> : missingDriver,
          Licence: driver?.licenceNumber && `${driver.licenceNumber} · ${driver.licenceCategory}`,
          'Licence until': driver?.licenceExpiry && <Expiry date={driver.licenceExpiry} />,
        }}
      />
    </div>
  );
}

function RejectDialog({ item, send, onRejected, onClose }) {
  const serverForm = useServerForm({
    schema: reviewSchema,
    initialValues: { status: 'rejected', rejectReason: '', version: item.version },
    draftName: `rejection.${item.id}`,
    save: send,
    onSaved: onRejected,
  });
  return (
    <Dialog title={`Reject ${item.plate}`} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel="Reject" submitKind="danger" onLeave={onClose}>
        <TextField
          name="rejectReason"
          label="Reason"
          hint="The owner reads this, so say what to correct."
          rows={3}
        />
      </Form>
    </Dialog>
  );
}

/** One vehicle or trailer as the agent opened it. `latest` is what the queue holds for it now. */
export function Submission({ item, latest, onShowLatest, onRefused, onReviewed }) {
  const { session } = useConsole();
  const [isRejecting, setRejecting] = useState(false);
  const send = (verdict) =>
    session.send('POST', `/ops/${item.kind}s/${item.id}/review`, verdict).catch((error) => {
      onRefused();
      throw error;
    });
  const approval = useAction(async () => {
    await send({ status: 'approved', version: item.version });
    await onReviewed('approved');
  });
  const isStale = latest?.version !== item.version && !approval.isBusy;

  return (
    <section className="card stack" aria-label={item.plate}>
      <div className="spread">
        <h2>
          {labelOf(item.kind)} {item.plate}
        </h2>
        <div className="row">
          <Button kind="danger" disabled={isStale} onClick={() => setRejecting(true)}>
            Reject
          </Button>
          <Button kind="main" disabled={isStale} isBusy={approval.isBusy} onClick={approval.run}>
            Approve
          </Button>
        </div>
      </div>
      {isStale && (
        <Notice
          tone="warning"
          action={
            <Button onClick={onShowLatest}>{latest ? 'Show the new version' : 'Next'}</Button>
          }
        >
          {latest
            ? 'The owner has changed this since you opened it.'
            : 'This is no longer waiting.'}
        </Notice>
      )}
      {approval.problem && !isStale && <Notice tone="error">{approval.problem}</Notice>}
      {item.plateHolder && (
        <Notice tone="warning">This plate is already approved for {item.plateHolder}.</Notice>
      )}
      <Documents item={item} />
      <Details item={item} />
      {isRejecting && (
        <RejectDialog
          item={item}
          send={send}
          onRejected={() => onReviewed('rejected')}
          onClose={() => setRejecting(false)}
        />
      )}
    </section>
  );
}
