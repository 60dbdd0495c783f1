import useSWR from 'swr';
import { Loadable } from '../../components/Loadable';
import { Card } from '../../components/Page';
import { formatDuration } from '../../format';
import { useConsole } from '../../hooks/useConsole';
import { PositionAge } from './PositionAge';
import { TrackMap } from './TrackMap';

export function Track({ service, row }) {
  const { format } = useConsole();
  const query = useSWR(`/services/${service.id}/track`);
  return (
    <Card title="Track">
      <Loadable query={query}>
        {(track) => (
          <>
            <TrackMap offer={service.offer} track={track} />
            <div className="spread">
              <span>
                <strong>{format.km(track.distanceKm)}</strong> driven
                {track.latest &&
                  ` · last at ${track.latest.lat.toFixed(4)}, ${track.latest.lng.toFixed(4)}`}
              </span>
              <PositionAge row={row} />
            </div>
            {track.stops.length > 0 && (
              <ol aria-label="Stops">
                {track.stops.map(({ from, to }, index) => (
                  <li key={from}>
                    Stop {index + 1}: {formatDuration(Date.parse(to) - Date.parse(from))}
                    <span className="muted"> from {format.time(from)}</span>
                  </li>
                ))}
              </ol>
            )}
          </>
        )}
      </Loadable>
    </Card>
  );
}
