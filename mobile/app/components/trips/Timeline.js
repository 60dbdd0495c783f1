import { describeChange } from '@freight/domain/terms/describe';
import { atOf } from '@freight/domain/time/trueTime';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import Headset from 'lucide-react-native/icons/headset';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatDateTime, formatDuration } from '../../content/format';
import { STATUS_ICONS, tones } from '../../design-system';
import { timelineOf } from '../../services/features/trips/progress';
import { Card, Fact } from '../base';
import { Note, TimelineRow } from './TimelineRow';

// Less than this between a tap and its arrival is ordinary sending, and not worth a line.
const LATE_MS = 5 * 60_000;

export const cancellationTitle = ({ cancelledBy }) =>
  t(cancelledBy ? `labels.cancelledBy.${cancelledBy}` : 'labels.status.cancelled');

export const cancellationReason = ({ cancelReason, cancelNote }) =>
  [cancelReason && t(`labels.cancelReason.${cancelReason}`), cancelNote].filter(Boolean).join(': ');

export const signedNote = ({ authorName, note }) => [authorName, note].filter(Boolean).join(': ');

/** What there is to say of a step's or a mark's time, and of its way to the server. */
function TapNotes({ tap, isAgents }) {
  const cameLate = !isAgents && Date.parse(tap.receivedAt) - Date.parse(atOf(tap)) > LATE_MS;
  return (
    <>
      {tap.isDoubtful && (
        <Fact icon={ClockAlert} color={tones.warning.text}>
          {t('clock.doubtfulStep')}
        </Fact>
      )}
      {tap.pending && (
        <Fact icon={Clock} color={tones.warning.text}>
          {t('common.waitingToSend')}
        </Fact>
      )}
      {cameLate && (
        <Note>{t('trips.receivedLater', { time: formatDateTime(tap.receivedAt) })}</Note>
      )}
    </>
  );
}

const MarkRow = ({ row: { at, mark }, isLast }) => (
  <TimelineRow
    look="done"
    icon={Flag}
    title={t(`labels.mark.${mark.kind}`)}
    time={at}
    isLast={isLast}
  >
    <TapNotes tap={mark} />
  </TimelineRow>
);

function StepRow({ row: { status, event, state, minutes }, trip, isLast }) {
  const isCancel = status === 'cancelled';
  const time = event && atOf(event);
  const isAgents = trip.settlements?.some(({ id }) => id === event?.id);
  return (
    <TimelineRow
      look={isCancel ? 'cancelled' : state}
      icon={state === 'done' && !isCancel ? Check : STATUS_ICONS[status]}
      title={isCancel ? cancellationTitle(trip) : t(`labels.status.${status}`)}
      time={time}
      isLast={isLast}
    >
      {isCancel && <Note>{cancellationReason(trip)}</Note>}
      {isAgents && <Note>{t('trips.byOperations')}</Note>}
      {minutes != null && (
        <Fact icon={Timer} color="text">
          {t(state === 'current' ? 'trips.loadingSoFar' : 'trips.loadingTime', {
            duration: formatDuration(minutes),
          })}
        </Fact>
      )}
      {event && <TapNotes tap={event} isAgents={isAgents} />}
    </TimelineRow>
  );
}

function ChangeRow({ row: { change }, trip, isLast }) {
  return (
    <TimelineRow
      look="change"
      icon={PencilLine}
      title={t(`labels.changeCause.${change.cause ?? 'edit'}`)}
      time={change.occurredAt}
      isLast={isLast}
    >
      {describeChange(trip, change, currentFormat()).map((line) => (
        <Note key={line}>{line}</Note>
      ))}
    </TimelineRow>
  );
}

const SettlementRow = ({ row: { at, settlement }, isLast }) => (
  <TimelineRow
    look="change"
    icon={Headset}
    title={t(`labels.outcome.${settlement.outcome}`)}
    time={at}
    isLast={isLast}
  >
    <Note>{signedNote(settlement)}</Note>
  </TimelineRow>
);

const OTHER_ROWS = { mark: MarkRow, change: ChangeRow, settlement: SettlementRow };

export function Timeline({ trip, now }) {
  const rows = timelineOf(trip, now);
  return (
    <Card role="list" aria-label={t('trips.timeline')} style={styles.card}>
      {rows.map((row, index) => {
        const kind = Object.keys(OTHER_ROWS).find((name) => row[name]);
        const Row = OTHER_ROWS[kind] ?? StepRow;
        const key = row.status ?? row[kind].id;
        return <Row key={key} row={row} trip={trip} isLast={index === rows.length - 1} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
