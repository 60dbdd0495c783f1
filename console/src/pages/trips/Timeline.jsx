import { describeChange } from '@freight/domain/terms/describe';
import { eventOf } from '@freight/domain/tripFlow';
import { historyOf } from '@freight/domain/tripHistory';
import useSWR from 'swr';
import { Chip } from '../../components/Chip';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { ActionName } from '../queue/ActionName';
import { texts } from './texts';

const NOTABLE_DELAY_MS = 5 * 60_000;

const isApart = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) > NOTABLE_DELAY_MS;

const signed = (time, author) => [time, author].filter(Boolean).join(' · ');

/** A step, which has a `status`, or a mark, which has a `kind`. */
function Tap({
  tap: { id, status, kind, at, isDoubtful, occurredAt, receivedAt },
  service,
  author,
}) {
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
        {signed(format.dateTime(at), author)}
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

function Change({ change, service, author }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { cause, occurredAt, awaitsDriver, acknowledgedAt } = change;
  return (
    <li>
      <strong>{format.label('changeCause', cause)}</strong>
      <div className="muted small">{signed(format.dateTime(occurredAt), author)}</div>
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

function Entry({ title, at, authorName, note }) {
  const { format } = useConsole();
  return (
    <li>
      <strong>{title}</strong>
      <div className="muted small">{signed(format.dateTime(at), authorName)}</div>
      {note && <p className="typed">{note}</p>}
    </li>
  );
}

function Row({ at, event, mark, change, settlement, page, action, service, authors }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  if (event) return <Tap tap={event} service={service} author={authors[event.status]} />;
  if (mark) return <Tap tap={mark} service={service} author={service.driverName} />;
  if (change) return <Change change={change} service={service} author={authors[change.id]} />;
  if (page) return <Entry title={t('timeline.manifestPage')} {...page} />;
  if (settlement)
    return <Entry title={format.label('outcome', settlement.outcome)} at={at} {...settlement} />;
  return <Entry title={<ActionName {...action} />} {...action} />;
}

export function Timeline({ service }) {
  const t = useTexts(texts);
  const log = useSWR(`/ops/services/${service.id}/log`).data;
  const { authors = {}, manifestPages = [], actions = [] } = log ?? {};
  const rows = historyOf(service, [
    ...manifestPages.map((page) => ({ at: page.at, page })),
    ...actions.map((action) => ({ at: action.at, action })),
  ]);
  return (
    <Card title={t('timeline.title')}>
      <ol className="timeline">
        {rows.map((row, place) => (
          <Row key={place} {...row} service={service} authors={authors} />
        ))}
      </ol>
    </Card>
  );
}
