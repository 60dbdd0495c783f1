import { destinationOf, originOf } from '@freight/domain/distance';
import { SILENT_AFTER_MS } from '@freight/domain/tracking/sampling';
import { isRunning } from '@freight/domain/tripFlow';
import { useFocusEffect } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import SignalLow from 'lucide-react-native/icons/signal-low';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { Button, Card, Chip, Fact } from '../../components/base';
import { Notice } from '../../components/feedback';
import { RouteMap } from '../../components/maps/RouteMap';
import { useWhereabouts } from '../../components/maps/useAtlas';
import { ownFigures, TrackFigures } from '../../components/tracking/TrackFigures';
import { t } from '../../content';
import { formatAge, formatDistance, formatNumber } from '../../content/format';
import { useAction } from '../../hooks/useAction';
import { useCommands, useOnline } from '../../hooks/useCore';
import { useCanSimulate, useOwnTracking, worksInBackground } from '../../hooks/useTracking';
import { selectKnownTrack } from '../../services/features/tracking/selectors';

function OwnTracking({ own, trouble, now }) {
  const { tracking } = useCommands();
  const canSimulate = useCanSimulate() && !own.isSimulated;
  const [simulate] = useAction(() => tracking.simulate(own.serviceId));
  const status = t(own.isSimulated ? 'tracking.simulated' : 'tracking.active');
  return (
    <>
      {!trouble && <Chip tone="success" icon={LocateFixed} label={status} />}
      <TrackFigures figures={ownFigures(own, now)} />
      {!worksInBackground && <Fact icon={Info}>{t('tracking.webOnly')}</Fact>}
      {canSimulate && (
        <Button
          compact
          variant="secondary"
          icon={Play}
          title={t('tracking.simulate')}
          onPress={simulate}
        />
      )}
    </>
  );
}

function ServedTracking({ status, track, now }) {
  const isOnline = useOnline();
  if (status === 'assigned') return <Fact icon={Info}>{t('tracking.beforeStart')}</Fact>;
  if (!track?.latest) {
    const absence = track
      ? 'tracking.noPosition'
      : isOnline
        ? 'common.loading'
        : 'tracking.notLoaded';
    return <Fact icon={Info}>{t(absence)}</Fact>;
  }
  const { latest, distanceKm, stops } = track;
  const figures = {
    [t('tracking.driven')]: formatDistance(distanceKm),
    [t('tracking.lastFix')]: formatAge(latest.localTime, now),
    [t('tracking.stops')]: formatNumber(stops.length),
  };
  return (
    <>
      {isRunning(status) && isOnline && now - latest.localTime > SILENT_AFTER_MS && (
        <Notice
          icon={SignalLow}
          tone="warning"
          title={t('tracking.stale')}
          message={t('tracking.staleHelp')}
        />
      )}
      <TrackFigures figures={figures} />
      {track.isDoubtful && <Fact icon={Info}>{t('clock.doubtfulTrack')}</Fact>}
    </>
  );
}

/** The live map and its figures: this phone's own while it drives the trip, else the server's. */
export function TripTracking({ trip: { id, status, offer, road } }) {
  const { tracking } = useCommands();
  const { own, trouble, now } = useOwnTracking();
  const track = useSelector((state) => selectKnownTrack(state, id));
  const isOwn = own?.serviceId === id;
  const position = isOwn ? own.position : track?.latest;
  const place = useWhereabouts(position);

  useFocusEffect(
    useCallback(
      () => (status === 'assigned' ? undefined : tracking.watch(id)),
      [tracking, id, status],
    ),
  );

  const { originCity: origin, destCity: destination } = offer;
  return (
    <>
      <RouteMap
        origin={{ ...originOf(offer), name: origin }}
        destination={{ ...destinationOf(offer), name: destination }}
        line={road?.line}
        path={isOwn ? own.path : track?.path}
        position={position}
        stops={track?.stops}
        label={t('tracking.map', { origin, destination })}
      />
      <Card>
        {place && (
          <Fact icon={MapPin} color="text">
            {place}
          </Fact>
        )}
        {isOwn ? (
          <OwnTracking {...{ own, trouble, now }} />
        ) : (
          <ServedTracking {...{ status, track, now }} />
        )}
      </Card>
    </>
  );
}
