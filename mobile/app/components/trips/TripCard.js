import { isActive, nextStatus } from '@freight/domain/tripFlow';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Headset from 'lucide-react-native/icons/headset';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatDateTime, markDoubt } from '../../content/format';
import { deliveryLine, pickupLine, platesOf } from '../../content/terms';
import { space } from '../../design-system';
import { hasStuckPhoto, unacknowledgedChanges } from '../../services/features/trips/progress';
import { Card, Chip, Divider, Fact, Facts, StatusChip, WaitingChip } from '../base';
import { RouteAndPay } from '../offers/RouteAndPay';

function nextTime({ status, statusChangedAt, events, offer }) {
  if (!isActive(status)) {
    const isDoubtful = events.find((event) => event.status === status)?.isDoubtful;
    return markDoubt(formatDateTime(statusChangedAt), isDoubtful);
  }
  return ['loading', 'in_transit'].includes(status) ? deliveryLine(offer) : pickupLine(offer);
}

export function TripCard({ trip, isDriver, onPress }) {
  const next = isDriver && nextStatus(trip.status);
  const isStuck = hasStuckPhoto(trip);
  return (
    <Card testID={`service-${trip.id}`} onPress={onPress}>
      <View style={styles.chips}>
        <StatusChip status={trip.status} />
        {trip.deliveredBy === 'operations' && (
          <Chip tone="neutral" icon={Headset} label={t('trips.byOperations')} />
        )}
        {Boolean(trip.unsettledSince) && (
          <Chip tone="warning" icon={Headset} label={t('settling.unsettled.chip')} />
        )}
        {unacknowledgedChanges(trip).length > 0 && (
          <Chip tone="warning" icon={PencilLine} label={t('settling.changes.chip')} />
        )}
        {isStuck && <Chip tone="error" icon={CircleAlert} label={t('trips.refused.photo')} />}
        {!isStuck && trip.unsent > 0 && <WaitingChip />}
      </View>
      <RouteAndPay offer={trip.offer} />
      <Divider />
      <Facts>
        <Fact icon={Calendar} color="text">
          {nextTime(trip)}
        </Fact>
        <Fact icon={Truck}>{platesOf(trip)}</Fact>
        {!isDriver && Boolean(trip.driverName) && <Fact icon={UserRound}>{trip.driverName}</Fact>}
        {next && (
          <Fact icon={ArrowRight} color="link">
            {t('trips.nextStep', { step: t(`trips.steps.${next}`) })}
          </Fact>
        )}
      </Facts>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
