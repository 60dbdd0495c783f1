import { describeChange } from '@freight/domain/terms/describe';
import { atOf } from '@freight/domain/time/trueTime';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatDateTime, formatDuration } from '../../content/format';
import {
  colors,
  Icon,
  radius,
  space,
  STATUS_ICONS,
  Text,
  tones,
  useLineHeight,
} from '../../design-system';
import { timelineOf } from '../../services/features/trips/progress';
import { Card, Fact } from '../base';

const DOT = 28;
// Less than this between a tap and its arrival is ordinary sending, and not worth a line.
const LATE_MS = 5 * 60_000;

const LOOKS = {
  done: { fill: tones.success.tint, ink: tones.success.text },
  current: { fill: colors.link, ink: colors.onStrong },
  ahead: { fill: colors.tonal, ink: colors.inputBorder },
  cancelled: { fill: colors.secondaryText, ink: colors.onStrong },
  change: { fill: tones.warning.tint, ink: tones.warning.text },
};

const Note = ({ children }) => (
  <Text variant="caption" color="secondaryText">
    {children}
  </Text>
);

function Row({ look, icon, title, time, isLast, children }) {
  const { fill, ink } = LOOKS[look];
  const isAhead = look === 'ahead';
  // Centres the title's first line on the dot, whichever is taller.
  const marginTop = (DOT - useLineHeight('body')) / 2;
  return (
    <View
      accessible
      role="listitem"
      aria-current={look === 'current' ? 'step' : undefined}
      style={styles.row}
    >
      <View style={styles.rail}>
        <Icon icon={icon} size="fact" color={ink} style={[styles.dot, { backgroundColor: fill }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, { marginTop }, !isLast && styles.spaced]}>
        <View style={styles.titles}>
          <Text
            weight={isAhead ? 'regular' : 'semibold'}
            color={isAhead ? 'secondaryText' : 'text'}
            style={styles.title}
          >
            {title}
          </Text>
          {time && <Note>{formatDateTime(time)}</Note>}
        </View>
        {children}
      </View>
    </View>
  );
}

export const cancellationTitle = ({ cancelledBy }) =>
  t(cancelledBy ? `labels.cancelledBy.${cancelledBy}` : 'labels.status.cancelled');

export const cancellationReason = ({ cancelReason, cancelNote }) =>
  [cancelReason && t(`labels.cancelReason.${cancelReason}`), cancelNote].filter(Boolean).join(': ');

function StepRow({ row: { status, event, state, minutes }, trip, isLast }) {
  const isCancel = status === 'cancelled';
  const time = event && atOf(event);
  const cameLate = Date.parse(event?.receivedAt) - Date.parse(time) > LATE_MS;
  return (
    <Row
      look={isCancel ? 'cancelled' : state}
      icon={state === 'done' && !isCancel ? Check : STATUS_ICONS[status]}
      title={isCancel ? cancellationTitle(trip) : t(`labels.status.${status}`)}
      time={time}
      isLast={isLast}
    >
      {isCancel && <Note>{cancellationReason(trip)}</Note>}
      {minutes != null && (
        <Fact icon={Timer} color="text">
          {t(state === 'current' ? 'trips.loadingSoFar' : 'trips.loadingTime', {
            duration: formatDuration(minutes),
          })}
        </Fact>
      )}
      {event?.isDoubtful && (
        <Fact icon={ClockAlert} color={tones.warning.text}>
          {t('clock.doubtfulStep')}
        </Fact>
      )}
      {event?.pending && (
        <Fact icon={Clock} color={tones.warning.text}>
          {t('common.waitingToSend')}
        </Fact>
      )}
      {cameLate && (
        <Note>{t('trips.receivedLater', { time: formatDateTime(event.receivedAt) })}</Note>
      )}
    </Row>
  );
}

function ChangeRow({ change, trip, isLast }) {
  return (
    <Row
      look="change"
      icon={PencilLine}
      title={t('trips.changed')}
      time={change.occurredAt}
      isLast={isLast}
    >
      {describeChange(trip, change, currentFormat()).map((line) => (
        <Note key={line}>{line}</Note>
      ))}
    </Row>
  );
}

export function Timeline({ trip, now }) {
  const rows = timelineOf(trip, now);
  return (
    <Card role="list" aria-label={t('trips.timeline')} style={styles.card}>
      {rows.map((row, index) => {
        const shared = { trip, isLast: index === rows.length - 1 };
        return row.change ? (
          <ChangeRow key={row.change.id} change={row.change} {...shared} />
        ) : (
          <StepRow key={row.status} row={row} {...shared} />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.cardBorder },
  texts: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.md + 3 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  title: { flexShrink: 1 },
});
