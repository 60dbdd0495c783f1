import { urgencyOf } from '@freight/domain/queue/vocabulary';
import { AlarmClock, Check, NotebookPen, Phone } from 'lucide-react';
import { v4 as uuid } from 'uuid';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { loadName } from '../offers/routeOf';
import { detailOf, nextActionOf } from './describeLine';
import { texts } from './texts';

const TONES = { now: 'error', soon: 'warning', today: 'neutral' };
const ICONS = { note: NotebookPen, snooze: AlarmClock, close: Check };

function NextAction({ line }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { label, href, phone } = nextActionOf(line);
  return phone ? (
    <a href={`tel:${phone}`} className="button next">
      <Phone size={18} />
      {t('next.call', { phone: format.phone(phone) })}
    </a>
  ) : (
    <Link href={href} className="button next">
      {t(`next.${label}`)}
    </Link>
  );
}

function Subject({ line: { serviceId, offerId, plate, load, person } }) {
  const { format } = useConsole();
  if (!load)
    return person?.fullName && <Link href={`/people/${person.id}`}>{person.fullName}</Link>;
  return (
    <>
      <Link href={serviceId ? `/trips/${serviceId}` : `/offers/${offerId}`}>
        {[plate, loadName(load, format)].filter(Boolean).join(' · ')}
      </Link>
      <div className="muted small">
        {[person?.fullName, load.shipperName].filter(Boolean).join(' · ')}
      </div>
    </>
  );
}

/** `onAsk(action)` opens the form of an action that has one. */
export function Line({ line, now, send, onAsk }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const { kind, since, taker, snoozedUntil, closedAt, notes } = line;
  const isMine = taker?.id === session.agent.id;
  const claim = (isMine && 'release') || (taker ? 'take_over' : 'take');
  const direct = snoozedUntil || closedAt ? 'reopen' : claim;
  const { run, isBusy, problem } = useAction(() => send(line, { id: uuid(), action: direct }));

  return (
    <li className="queue-line">
      <div className="what">
        <Chip tone={TONES[urgencyOf(kind)]}>{t(`kinds.${kind}`)}</Chip>
        <span className="small">{format.age(since, now)}</span>
        <span className="muted small">{format.dateTime(since)}</span>
      </div>
      <div className="about">
        <Subject line={line} />
        <div className="typed">{detailOf(line, { t, format, now })}</div>
        {notes.map(({ id, note, authorName, at }) => (
          <blockquote key={id} className="small typed">
            {note} <span className="muted">{`— ${authorName}, ${format.dateTime(at)}`}</span>
          </blockquote>
        ))}
        <div className="chips">
          {taker && <Chip tone="brand">{isMine ? t('yours') : t('taken', taker)}</Chip>}
          {snoozedUntil && (
            <Chip tone="neutral">{t('snoozedUntil', { time: format.dateTime(snoozedUntil) })}</Chip>
          )}
          {closedAt && (
            <Chip tone="neutral">{t('closedAt', { time: format.dateTime(closedAt) })}</Chip>
          )}
        </div>
      </div>
      <div className="handling">
        <NextAction line={line} />
        <Button isDecisive isBusy={isBusy} onClick={run}>
          {t(`actions.${direct}`)}
        </Button>
        {Object.entries(ICONS).map(([action, icon]) => (
          <Button
            key={action}
            kind="quiet"
            icon={icon}
            aria-label={t(`actions.${action}`)}
            title={t(`actions.${action}`)}
            disabled={action === 'close' && Boolean(closedAt)}
            onClick={() => onAsk(action)}
          />
        ))}
      </div>
      {problem && <Notice tone="error">{problem}</Notice>}
    </li>
  );
}
