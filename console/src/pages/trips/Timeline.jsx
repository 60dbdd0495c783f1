import { describeChange } from '@freight/domain/terms/describe';
import { Chip } from '../../components/Chip';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const NOTABLE_DELAY_MS = 5 * 60_000;

const isApart = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) > NOTABLE_DELAY_MS;

function Step({ event: { status, at, isDoubtful, occurredAt, receivedAt }, service }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const cameLate = isApart(receivedAt, at);
  const { cancelledBy, cancelReason, cancelNote } = service;
  const isCancellation = status === 'cancelled';
  return (
    <li>
      <strong>
        {isCancellation ? format.label('cancelledBy', cancelledBy) : format.label('status', status)}
      </strong>
      <div className="muted small">
        {format.dateTime(at)}
        {cameLate && ` · ${t('timeline.received', { time: format.dateTime(receivedAt) })}`}
        {isApart(occurredAt, at) &&
          ` · ${t('timeline.shown', { time: format.dateTime(occurredAt) })}`}
      </div>
      {isDoubtful && <Chip tone="warning">{t('timeline.doubtful')}</Chip>}
      {isCancellation && (
        <p className="typed">
          {[cancelReason && format.label('cancelReason', cancelReason), cancelNote]
            .filter(Boolean)
            .join(': ')}
        </p>
      )}
    </li>
  );
}

function Change({ change, service }) {
  const { format } = useConsole();
  return (
    <li>
      <span className="muted small">{format.dateTime(change.occurredAt)}</span>
      <p className="typed">{describeChange(service, change, format).join('\n')}</p>
    </li>
  );
}

export function Timeline({ service }) {
  const t = useTexts(texts);
  return (
    <Card title={t('timeline.title')}>
      <ol className="timeline">
        {service.events.map((event) => (
          <Step key={event.status} event={event} service={service} />
        ))}
      </ol>
      {service.changes.length > 0 && (
        <>
          <h3>{t('timeline.changes')}</h3>
          <ol className="stack">
            {service.changes.map((change) => (
              <Change key={change.id} change={change} service={service} />
            ))}
          </ol>
        </>
      )}
    </Card>
  );
}
