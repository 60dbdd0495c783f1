import { useNavigation } from '@react-navigation/native';
import { ChangedTerms } from '../../components/trips/ChangedTerms';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { unacknowledgedChanges } from '../../services/features/trips/progress';

export function UnseenChanges({ trip, isDriver }) {
  const navigation = useNavigation();
  const { trips } = useCommands();
  const changes = unacknowledgedChanges(trip);
  const [acknowledge, busy] = useAction(() => trips.acknowledge(trip.id, changes.at(-1).id));
  if (changes.length === 0) return null;
  return (
    <ChangedTerms
      {...{ trip, changes, isDriver, busy }}
      onAcknowledge={acknowledge}
      onAsk={() => navigation.navigate('Chat', { serviceId: trip.id })}
    />
  );
}
