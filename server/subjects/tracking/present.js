import { positionOf } from './marker.js';

const instantOf = (time) => (time ? new Date(time).toISOString() : null);

/** `seenAt` is the fix's true time. The age spares the viewer trusting their own. */
export const presentPosition = ({ lat, lng, recordedAt, seenAt }, now) => ({
  lat,
  lng,
  recordedAt: new Date(recordedAt).toISOString(),
  seenAt: instantOf(seenAt),
  ageSeconds: Math.max(0, Math.round((now - seenAt) / 1000)),
});

export const presentProgress = ({ distanceKm = 0, stoppedSince }) => ({
  distanceKm,
  stoppedSince: instantOf(stoppedSince),
});

const presentSpan = (span) => ({ ...span, from: instantOf(span.from), to: instantOf(span.to) });

export const presentTrack = (
  { latest, distanceKm, stop, lastFixAt, path, stops, gaps },
  heardAt,
  now,
) => ({
  latest: latest && presentPosition(positionOf(latest, heardAt), now),
  ...presentProgress({ distanceKm, stoppedSince: stop?.from }),
  lastFixAt: instantOf(lastFixAt && Math.min(lastFixAt, heardAt)),
  path,
  stops: stops.map(presentSpan),
  gaps: gaps.map(presentSpan),
});
