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
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

function Expiry({ date }) {
  const t = useTexts(texts);
  const { format, today } = useConsole();
  return (
    <>
      {format.date(date)} {date < today && <Chip tone="error">{t('expired')}</Chip>}
    </>
  );
}

function Person({ person }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { nationalId } = person;
  return (
    <>
      <Link href={`/inbox/${person.id}`} title={t('write')}>
        {person.fullName}
      </Link>
      <div className="muted small">
        {nationalId ? t('nationalId', { number: format.nationalId(nationalId) }) : t('idReleased')}
      </div>
      <div className="small">{person.phone && <PhoneLink phone={person.phone} />}</div>
    </>
  );
}

function Documents({ item }) {
  const t = useTexts(texts);
  const documents = Object.entries({
    [t('documents.registration')]: item.registrationPhotoId,
    [t('documents.insurance')]: item.insurancePhotoId,
    [t('documents.licence')]: item.driver?.licencePhotoId,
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
  const t = useTexts(texts);
  const { format } = useConsole();
  const { driver } = item;
  const isVehicle = item.kind === 'vehicle';
  const missingDriver = isVehicle && <Chip tone="warning">{t('noDriver')}</Chip>;
  return (
    <div className="halves">
      <Facts
        facts={{
          [t('type')]: isVehicle ? format.label('bodyType', item.bodyType) : item.trailerType,
          [t('model')]: isVehicle && `${item.brand} ${item.modelYear}`,
          [t('capacity')]: format.weight(item.capacityKg),
          [t('insuredUntil')]: isVehicle && <Expiry date={item.insuranceExpiry} />,
        }}
      />
      <Facts
        facts={{
          [format.label('role', 'owner')]: <Person person={item.owner} />,
          [format.label('role', 'driver')]: driver ? <Person person={driver} /> : missingDriver,
          [t('licence')]:
            driver?.licenceNumber && `${driver.licenceNumber} · ${driver.licenceCategory}`,
          [t('licenceUntil')]: driver?.licenceExpiry && <Expiry date={driver.licenceExpiry} />,
        }}
      />
    </div>
  );
}

function RejectDialog({ item, send, onRejected, onClose }) {
  const t = useTexts(texts);
  const serverForm = useServerForm({
    schema: reviewSchema,
    initialValues: { status: 'rejected', rejectReason: '', version: item.version },
    draftName: `rejection.${item.id}`,
    save: send,
    onSaved: onRejected,
  });
  return (
    <Dialog title={t('rejectTitle', { plate: item.plate })} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel={t('reject')} submitKind="danger" onLeave={onClose}>
        <TextField name="rejectReason" label={t('reason')} hint={t('reasonHint')} rows={3} />
      </Form>
    </Dialog>
  );
}

/** One vehicle or trailer as the agent opened it. `latest` is what the queue holds for it now. */
export function Submission({ item, latest, onShowLatest, onRefused, onReviewed }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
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
          {format.label('fleetKind', item.kind)} {item.plate}
        </h2>
        <div className="row">
          <Button kind="danger" disabled={isStale} onClick={() => setRejecting(true)}>
            {t('reject')}
          </Button>
          <Button kind="main" disabled={isStale} isBusy={approval.isBusy} onClick={approval.run}>
            {t('approve')}
          </Button>
        </div>
      </div>
      {isStale && (
        <Notice
          tone="warning"
          action={<Button onClick={onShowLatest}>{latest ? t('showNew') : t('next')}</Button>}
        >
          {latest ? t('changed') : t('gone')}
        </Notice>
      )}
      {approval.problem && !isStale && <Notice tone="error">{approval.problem}</Notice>}
      {item.plateHolder && (
        <Notice tone="warning">{t('plateHeld', { name: item.plateHolder })}</Notice>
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
