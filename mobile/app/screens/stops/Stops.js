import { nextStop, stopFor, STOPS } from '@freight/domain/stops';
import { Card, Divider, Section } from '../../components/base';
import { Arrival } from '../../components/stops/Arrival';
import { StopDetails } from '../../components/stops/StopDetails';
import { t } from '../../content';
import { Text } from '../../design-system';
import { useArrival } from '../../hooks/trips/useArrival';
import { StopButtons } from './StopButtons';

function NextArrival({ trip }) {
  const { estimate, now } = useArrival(trip);
  // The wait, shown below, then tells of the arrival.
  if (estimate?.basis === 'mark') return null;
  if (!estimate && trip.status !== 'en_route_pickup') return null;
  return (
    <>
      <Divider />
      {estimate ? (
        <Arrival estimate={estimate} offer={trip.offer} now={now} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('stops.awaitingPosition')}
        </Text>
      )}
    </>
  );
}

const hasPhone = (stop) => Boolean(stop.site?.contactPhone);

export function NextStop({ trip, isDriver }) {
  const { offer } = trip;
  const stop = nextStop(trip);
  return (
    <>
      <StopDetails stop={stop} offer={offer} label={t(`stops.next.${stop.kind}`)} />
      <StopButtons
        stop={stop}
        navigates={isDriver}
        shipperPhone={!hasPhone(stop) && offer.shipperPhone}
      />
      <NextArrival trip={trip} />
    </>
  );
}

/** The stop that is not the next one, or the sites of a service that has ended. */
export function OtherStops({ trip }) {
  const { offer } = trip;
  const next = nextStop(trip);
  return Object.keys(STOPS)
    .map((kind) => stopFor(offer, kind))
    .filter((stop) => (next ? stop.kind !== next.kind : stop.site))
    .map((stop) => (
      <Section key={stop.kind} title={t(`stops.title.${stop.kind}`)}>
        <Card>
          <StopDetails stop={stop} offer={offer} />
          {next && <StopButtons stop={stop} shipperPhone={hasPhone(next) && offer.shipperPhone} />}
        </Card>
      </Section>
    ));
}
