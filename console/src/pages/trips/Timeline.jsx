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

/** A step, which has a `status`, or a mark, which has a `kind`. */
function Tap({ tap: { id, status, kind, at, isDoubtful, occurredAt, receivedAt }, service }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const isAgents = service.settlements.some((settlement) => settlement.id === id);
  const cameLate = !isAgents && isApart(receivedAt, at);
  const { cancelledBy, cancelReason, cancelNote } = service;
  const isCancellation = status === 'cancelled';
  const name = kind ? format.label('mark', kind) : format.label('status', status);
  return (
    <li>
      <strong>{isCancellation ? format.label('cancelledBy', cancelledBy) : name}</strong>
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
        {historyOf(service).map(({ event, mark, change, settlement }) => {
          const tap = event ?? mark;
          if (tap) return <Tap key={tap.status ?? tap.kind} tap={tap} service={service} />;
          if (change) return <Change key={change.id} change={change} service={service} />;
          return <Settlement key={settlement.id} settlement={settlement} />;
        })}
      </ol>
    </Card>
  );
}
