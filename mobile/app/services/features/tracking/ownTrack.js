// A log's `track` is of this phone's pings. `earlier` is how the trip had gone before they began,
// as `describeTrack` gives it: on another phone, or by a clock that has since proved wrong.
import { simplifyPath } from '@freight/domain/tracking/path';
import { describeTrack, extendTrack, NEW_TRACK } from '@freight/domain/tracking/track';

// The log is written with every ping, so it holds far less of the path than the server does.
const PATH_POINTS = 250;

/** The log's fields for going on from the end of a described track. */
export const goingOnFrom = ({ latest, distanceKm, path, stops, gaps }) => ({
  earlier: { latest, distanceKm, path: simplifyPath(path, PATH_POINTS / 2), stops, gaps },
  track: null,
});

export function describeLog({ earlier, track }) {
  const own = describeTrack(track ?? NEW_TRACK);
  if (!earlier) return own;
  return {
    latest: own.latest ?? earlier.latest,
    distanceKm: Math.round((earlier.distanceKm + own.distanceKm) * 100) / 100,
    path: [...earlier.path, ...own.path],
    stops: [
      ...earlier.stops,
      ...own.stops.filter(({ from }) => !(from <= earlier.stops.at(-1)?.to)),
    ],
    gaps: [...earlier.gaps, ...own.gaps],
  };
}

// Pings were dated ahead. Those of a real drive keep their distance, and a made-up one is forgotten.
const afterMisdating = (log) =>
  log.lastPing?.mocked ? { earlier: null, track: null } : goingOnFrom(describeLog(log));

/** The log's `earlier` and `track` with one more point. */
export function withPoint(log, point) {
  const { earlier, track } = point.time < log.track?.odometer.time ? afterMisdating(log) : log;
  const points = !track && earlier?.latest?.time < point.time ? [earlier.latest, point] : [point];
  return { earlier, track: extendTrack(track ?? NEW_TRACK, points, PATH_POINTS) };
}
