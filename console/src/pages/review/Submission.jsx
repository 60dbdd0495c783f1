import { reviewSchema } from '@freight/domain/schemas/review';
import { useEffect, useState } from 'react';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Form, TextField } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Photo } from '../../components/Photo';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { Details } from './Details';
import { texts } from './texts';

// Longer than the slowest double-click, whose second half would judge the next record unseen.
const GLANCE_MS = 1000;

const documentsOf = (item) =>
  Object.entries({
    registration: item.registrationPhotoId,
    insurance: item.insurancePhotoId,
    licence: item.driver?.licencePhotoId,
  }).filter(([, mediaId]) => mediaId);

const whatChanged = (item, latest) => (latest.updatedAt === item.updatedAt ? 'people' : 'record');

function useHasLasted(ms) {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setLasted, ms, true);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasLasted;
}

export function Documents({ item, onShown }) {
  const t = useTexts(texts);
  return (
    <div className="photos large">
      {documentsOf(item).map(([name, mediaId]) => (
        <Photo
          key={name}
          mediaId={mediaId}
          title={t(`documents.${name}`)}
          onShown={() => onShown?.(name)}
        >
          {t(`documents.${name}`)}
        </Photo>
      ))}
    </div>
  );
}

export function RejectDialog({ item, send, onRejected, onClose, children }) {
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
        {children}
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
  const documents = documentsOf(item);
  const [shown, setShown] = useState({});
  const mayJudge = useHasLasted(GLANCE_MS) && !isStale;
  const mayApprove = mayJudge && documents.every(([name]) => shown[name]);

  return (
    <section className="card stack" aria-label={item.plate}>
      <div className="spread">
        <h2>
          {format.label('fleetKind', item.kind)} {item.plate}
        </h2>
        <div className="row">
          <Button kind="danger" disabled={!mayJudge} onClick={() => setRejecting(true)}>
            {t('reject')}
          </Button>
          <Button
            kind="main"
            disabled={!mayApprove}
            isBusy={approval.isBusy}
            onClick={approval.run}
          >
            {t('approve')}
          </Button>
        </div>
      </div>
      {isStale && (
        <Notice
          tone="warning"
          action={<Button onClick={onShowLatest}>{latest ? t('showNew') : t('next')}</Button>}
        >
          {latest ? t(`changed.${whatChanged(item, latest)}`) : t('gone')}
        </Notice>
      )}
      {approval.problem && !isStale && <Notice tone="error">{approval.problem}</Notice>}
      {item.plateHolder && (
        <Notice tone="warning">
          {t('plateHeld', { name: item.plateHolder })}{' '}
          <Link href={`/people/${item.plateHolderId}?tab=${item.kind}`}>{t('seeHolder')}</Link>
        </Notice>
      )}
      <Documents
        item={item}
        onShown={(name) => setShown((others) => ({ ...others, [name]: true }))}
      />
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
