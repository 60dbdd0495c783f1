import { nextMark } from '@freight/domain/waiting/marks';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useSelector } from 'react-redux';
import { Button, Card, Section } from '../../components/base';
import { Notice } from '../../components/feedback';
import { StayCard } from '../../components/waiting/StayCard';
import { t } from '../../content';
import { Text } from '../../design-system';
import { useMark } from '../../hooks/waiting/useMark';
import { selectUnmarkedArrival } from '../../services/features/waiting/selectors';

function MarkButton({ trip }) {
  const [mark, busy] = useMark(trip);
  const kind = nextMark(trip);
  if (!kind) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon={Flag}
      title={t(`waiting.marks.${kind}`)}
      disabled={busy}
      onPress={() => mark(kind)}
    />
  );
}

const useUnmarkedStop = ({ id }) =>
  useSelector((state) => {
    const arrival = selectUnmarkedArrival(state);
    return arrival?.serviceId === id && arrival.stop.kind;
  });

/** At the pickup, the arrival is the next step itself, whose button is already in view. */
export function ArrivalSuggestion({ trip }) {
  const stop = useUnmarkedStop(trip);
  if (!stop) return null;
  return (
    <Notice
      tone="brand"
      icon={MapPin}
      title={t(`waiting.arrived.${stop}`)}
      message={t('waiting.arrived.why')}
    >
      <MarkButton trip={trip} />
    </Notice>
  );
}

/** The wait that is going on, and the driver's next mark. */
export function PresentStay({ trip, stays, isDriver }) {
  const isSuggested = useUnmarkedStop(trip);
  const stay = stays.find(({ isOngoing }) => isOngoing);
  const button = isDriver && <MarkButton trip={trip} />;
  if (stay) {
    return (
      <StayCard stay={stay} currency={trip.offer.currency}>
        {button}
      </StayCard>
    );
  }
  if (!isDriver || !nextMark(trip) || isSuggested) return null;
  return (
    <Card>
      <Text variant="caption" color="secondaryText">
        {t('waiting.markHint')}
      </Text>
      {button}
    </Card>
  );
}

export function PastStays({ trip, stays }) {
  const past = stays.filter(({ isOngoing }) => !isOngoing);
  if (past.length === 0) return null;
  return (
    <Section title={t('waiting.title')}>
      {past.map((stay) => (
        <StayCard key={stay.stop} stay={stay} currency={trip.offer.currency} />
      ))}
    </Section>
  );
}
