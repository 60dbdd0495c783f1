import { stopFor } from '@freight/domain/stops';
import { SILENT_AFTER_MS } from '@freight/domain/tracking/sampling';
import { isRunning } from '@freight/domain/tripFlow';
import { useFocusEffect } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { Button, Card, Chip, Fact } from '../../components/base';
import { Notice } from '../../components/feedback';
import { RouteMap } from '../../components/maps/RouteMap';
import { useWhereabouts } from '../../components/maps/useAtlas';
import { Gaps } from '../../components/tracking/Gaps';
import { Standing } from '../../components/tracking/Standing';
import { ownFigures, TrackFigures } from '../../components/tracking/TrackFigures';
import { t } from '../../content';
import { formatAge, formatDistance, formatNumber } from '../../content/format';
import { useAction } from '../../hooks/useAction';
import { useCommands, useOnline } from '../../hooks/useCore';
import { useCanSimulate, useOwnTracking, worksInBackground } from '../../hooks/useTracking';
import { hasOnlyPoorFixes, selectKnownTrack } from '../../services/features/tracking/selectors';

function OwnTracking({ own, trouble, now }) {
  const { tracking } = useCommands();
  const canSimulate = useCanSimulate();
  const [switchSimulation] = useAction(() =>
    own.isSimulated ? tracking.stopSimulating() : tracking.simulate(own.serviceId),
  );
  const status = t(own.isSimulated ? 'tracking.simulated' : 'tracking.active');
  return (
    <>
      {!trouble && <Chip tone="success" icon={LocateFixed} label={status} />}
      <TrackFigures figures={ownFigures(own, now)} />
      <Gaps gaps={own.track.gaps} />
      {!worksInBackground && <Fact icon={Info}>{t('tracking.webOnly')}</Fact>}
      {canSimulate && (
        <Button
          compact
          variant="secondary"
          icon={own.isSimulated ? Square : Play}
          title={t(own.isSimulated ? 'tracking.stopSimulating' : 'tracking.simulate')}
          onPress={switchSimulation}
        />
      )}
    </>
  );
}

function ServedTracking({ status, track, now }) {
  const isOnline = useOnline();
  if (status === 'assigned') return <Fact icon={Info}>{t('tracking.beforeStart')}</Fact>;
  const isWeak = track && hasOnlyPoorFixes(track, now);
  if (!track?.latest) {
    if (isWeak) return <Fact icon={LocateOff}>{t('tracking.weakHelp')}</Fact>;
    if (track?.isDoubtful) return <Fact icon={Info}>{t('clock.undatedTrack')}</Fact>;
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
    [t('tracking.lastFix')]: formatAge(latest.time, now),
    [t('tracking.stops')]: formatNumber(stops.length),
  };
  return (
    <>
      {isRunning(status) && isOnline && now - latest.time > SILENT_AFTER_MS && (
        <Notice
          icon={LocateOff}
          tone="warning"
          title={t(isWeak ? 'tracking.trouble.weak' : 'tracking.stale')}
          message={t(isWeak ? 'tracking.weakHelp' : 'tracking.staleHelp')}
        />
      )}
      <TrackFigures figures={figures} />
      <Gaps gaps={track.gaps} />
      {track.isDoubtful && <Fact icon={Info}>{t('clock.doubtfulTrack')}</Fact>}
    </>
  );
}

/** The live map and its figures: this phone's own while it drives the trip, else the server's. */
export function TripTracking({ trip: { id, status, offer, road } }) {
  const { tracking } = useCommands();
  const { own, trouble, now } = useOwnTracking();
  const known = useSelector((state) => selectKnownTrack(state, id));
  const isOwn = own?.serviceId === id;
  const track = isOwn ? own.track : known;
  const position = track?.latest;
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
        origin={{ ...stopFor(offer, 'pickup').point, name: origin }}
        destination={{ ...stopFor(offer, 'delivery').point, name: destination }}
        line={road?.line}
        path={track?.path}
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
        {!isOwn && track && isRunning(status) && <Standing {...{ track, now }} />}
        {isOwn ? (
          <OwnTracking {...{ own, trouble, now }} />
        ) : (
          <ServedTracking {...{ status, track, now }} />
        )}
      </Card>
    </>
  );
}
