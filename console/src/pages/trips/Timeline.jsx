import { describeChange } from '@freight/domain/terms/describe';
import { eventOf } from '@freight/domain/tripFlow';
import { historyOf } from '@freight/domain/tripHistory';
import { Chip } from '../../components/Chip';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const NOTABLE_DELAY_MS = 5 * 60_000;

const isApart = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) > NOTABLE_DELAY_MS;

function Step({ event: { id, status, at, isDoubtful, occurredAt, receivedAt }, service }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const isAgents = service.settlements.some((settlement) => settlement.id === id);
  const cameLate = !isAgents && isApart(receivedAt, at);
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
        {!isAgents &&
          isApart(occurredAt, at) &&
          ` · ${t('timeline.shown', { time: format.dateTime(occurredAt) })}`}
      </div>
      {isAgents && <Chip tone="neutral">{t('byOperations')}</Chip>}
      {!isAgents && receivedAt > eventOf(service, 'cancelled')?.receivedAt && (
        <Chip tone="warning">{t('timeline.late')}</Chip>
      )}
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
  const t = useTexts(texts);
  const { format } = useConsole();
  const { cause, occurredAt, awaitsDriver, acknowledgedAt } = change;
  return (
    <li>
      <strong>{format.label('changeCause', cause)}</strong>
      <div className="muted small">{format.dateTime(occurredAt)}</div>
      <p className="typed">{describeChange(service, change, format).join('\n')}</p>
      {awaitsDriver && <Chip tone="warning">{t('timeline.unacknowledged')}</Chip>}
      {acknowledgedAt && (
        <div className="muted small">
          {t('timeline.acknowledged', { time: format.dateTime(acknowledgedAt) })}
        </div>
      )}
    </li>
  );
}

function Settlement({ settlement: { outcome, occurredAt, authorName, note } }) {
  const { format } = useConsole();
  return (
    <li>
      <strong>{format.label('outcome', outcome)}</strong>
      <div className="muted small">
        {[format.dateTime(occurredAt), authorName].filter(Boolean).join(' · ')}
      </div>
      <p className="typed">{note}</p>
    </li>
  );
}

export function Timeline({ service }) {
  const t = useTexts(texts);
  return (
    <Card title={t('timeline.title')}>
      <ol className="timeline">
        {historyOf(service).map(({ event, change, settlement }) => {
          if (event) return <Step key={event.status} event={event} service={service} />;
          if (change) return <Change key={change.id} change={change} service={service} />;
          return <Settlement key={settlement.id} settlement={settlement} />;
        })}
      </ol>
    </Card>
  );
}
