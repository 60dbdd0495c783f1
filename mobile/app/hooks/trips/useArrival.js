import { estimateArrival } from '@freight/domain/arrival/estimate';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { noting } from '../../device/errorLog';
import { selectWay } from '../../services/features/roadside/ways';
import { positionOn, selectKnownTrack } from '../../services/features/tracking/selectors';
import { positionOf, selectSightings } from '../../services/features/whereabouts/selectors';
import { useCommands, useOnline } from '../useCore';
import { useOwnTracking } from '../useTracking';

const ASK_EVERY_MS = 30_000;

/** `{estimate, now}`, worked out on the phone from the track that the screen shows. */
export function useArrival(trip) {
  const { loadWay } = useCommands().roadside;
  const { own, now } = useOwnTracking();
  const known = useSelector((state) => selectKnownTrack(state, trip.id));
  const sighting = useSelector((state) => selectSightings(state)[trip.id]);
  const line = useSelector((state) => selectWay(state, trip.id)) ?? sighting?.line;
  const track = own?.serviceId === trip.id ? own.track : known;
  // Offline, an owner's phone has no track.
  const position = track?.latest ? positionOn(track) : sighting && positionOf(sighting);
  const estimate = estimateArrival(trip, { position, line, now });

  const [isOnline, isFocused] = [useOnline(), useIsFocused()];
  const lacksWay = estimate?.isGuessed && estimate.basis === 'position';
  const turn = isOnline && isFocused && lacksWay && Math.floor(now / ASK_EVERY_MS);
  useEffect(() => {
    if (turn) loadWay(trip.id).catch(noting('roadside/way'));
  }, [loadWay, trip.id, turn]);

  return { estimate, now };
}
