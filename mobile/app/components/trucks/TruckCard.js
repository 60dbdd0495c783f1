import { estimateArrival } from '@freight/domain/arrival/estimate';
import { LIMITS } from '@freight/domain/limits';
import { stopFor } from '@freight/domain/stops';
import { isRunning } from '@freight/domain/tripFlow';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatAge, formatWeight } from '../../content/format';
import { loadName, pickupLine } from '../../content/terms';
import { space, Text, tones } from '../../design-system';
import { Button, Card, Chip, Divider, Fact, StatusChip, Touchable } from '../base';
import { Arrival } from '../stops/Arrival';
import { driverOf, ExpiryLines } from '../vehicles/FleetCard';

function Standing({ truck: { vehicle, trip, standing } }) {
  if (trip) return <StatusChip status={trip.status} />;
  if (standing === 'busy') return <Chip icon={Route} label={t('fleet.onService')} />;
  if (standing === 'free')
    return <Chip tone="success" icon={CircleCheck} label={t('trucks.free')} />;
  if (vehicle.status === 'approved') return <Chip icon={UserRound} label={t('fleet.noDriver')} />;
  return <StatusChip status={vehicle.status} />;
}

function Position({ position, atlas, now }) {
  if (!position) return <Fact icon={MapPin}>{t('trucks.noPosition')}</Fact>;
  const isOld = now - position.time >= LIMITS.silentMinutes * 60_000;
  const place = atlas && currentFormat().whereabouts(atlas.whereabouts(position));
  return (
    <Fact icon={isOld ? TriangleAlert : MapPin} color={isOld ? tones.warning.text : 'text'}>
      {[place, formatAge(position.time, now)].filter(Boolean).join(' · ')}
    </Fact>
  );
}

function Progress({ truck: { trip, position, line }, atlas, now }) {
  if (!isRunning(trip.status)) return <Fact icon={Calendar}>{pickupLine(trip.offer)}</Fact>;
  const estimate = estimateArrival(trip, { position, line, now });
  return (
    <>
      <Position {...{ position, atlas, now }} />
      {estimate && (
        <Arrival
          {...{ estimate, offer: trip.offer, now }}
          title={t('trucks.arrival', { town: stopFor(trip.offer, estimate.stop).town })}
          hidesBasis={estimate.basis === 'position'}
        />
      )}
    </>
  );
}

/** `onOpen` gets the truck, and `onCall` its driver's phone. */
export const TruckCard = memo(function TruckCard({ truck, atlas, now, today, onOpen, onCall }) {
  const { vehicle, trip } = truck;
  const body = `${t(`labels.bodyType.${vehicle.bodyType}`)} · ${formatWeight(vehicle.capacityKg)}`;
  const driver = driverOf(vehicle, vehicle.ownerId);
  return (
    <Card testID="truck">
      <Touchable style={styles.summary} onPress={() => onOpen(truck)}>
        <View>
          <View style={styles.spread}>
            <Text variant="cardTitle">{vehicle.plate}</Text>
            <Standing truck={truck} />
          </View>
          <Text variant="caption" color="secondaryText">
            {trip ? loadName(trip.offer) : body}
          </Text>
        </View>
        {trip && <Progress {...{ truck, atlas, now }} />}
        <ExpiryLines vehicle={vehicle} today={today} />
      </Touchable>
      <Divider />
      <View style={styles.spread}>
        <Fact icon={UserRound}>{driver}</Fact>
        {Boolean(vehicle.driverId && vehicle.driverPhone) && (
          <Button
            compact
            variant="secondary"
            icon={Phone}
            title={t('stops.call')}
            label={t('stops.callContact', { name: driver })}
            onPress={() => onCall(vehicle.driverPhone)}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
