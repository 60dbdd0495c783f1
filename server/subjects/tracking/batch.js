import { CLOCK_SLACK_MS, steadyOffset } from '@freight/domain/time/trueTime';
import { trackerAt } from '@freight/domain/tracking/turns';
import { isAfterOwnEnd, isLive, judgePing, timePings } from '@freight/domain/tracking/verdicts';

// Also keeps a value too small for a `real` column from failing the shared statement.
const toTenths = (value) => (value == null ? null : Math.round(value * 10) / 10);

function readPing(sent, { isTimed }, { sessionId, receivedAt, clockOffset }) {
  const shown = Date.parse(sent.recordedAt);
  return {
    id: sent.id,
    lat: sent.lat,
    lng: sent.lng,
    speedKmh: toTenths(sent.speedKmh),
    accuracyM: toTenths(sent.accuracyM),
    mocked: sent.mocked ?? false,
    shown,
    at: sent.at ? Date.parse(sent.at) : shown,
    isDoubtful: sent.isDoubtful ?? false,
    clockOffset: isTimed || sent.at ? null : clockOffset,
    sessionId,
    receivedAt,
    counts: false,
    afterCancellation: false,
    // For STORE_PINGS.
    age: receivedAt - shown,
    batch: 0,
    correction: 0,
  };
}

/** The verdicts on a batch, as far as it shows them alone. `pings` are those to store, oldest first. */
export function judgeBatch(trip, knownOffset, { user: { sessionId }, body, receivedAt }) {
  const measured = body.sentAt ? receivedAt - Date.parse(body.sentAt) : 0;
  const clockOffset = steadyOffset(measured, knownOffset);
  const batch = { serviceId: trip.id, sessionId, receivedAt, clockOffset, pings: [], rejected: [] };

  const readable = [];
  for (const sent of body.pings) {
    if (sent.code) batch.rejected.push(sent);
    else readable.push(readPing(sent, body, batch));
  }
  batch.runs = timePings(trip, readable).runs;
  for (const ping of readable.sort((a, b) => a.at - b.at)) {
    if (isAfterOwnEnd(trip, ping, body.endTappedAt)) {
      batch.rejected.push({ id: ping.id, code: 'recorded_after_end' });
      continue;
    }
    judgePing(trip, ping);
    batch.pings.push(ping);
  }
  return batch;
}

export const isFromTracker = (trip, batch) => trip.turns.at(-1)?.sessionId === batch.sessionId;

/** What the batch's phone may be owed of the tracking, for `claimTracking`; null if it has it all. */
export function claimOf(trip, batch, markerAt) {
  if (batch.pings.length === 0) return null;
  const oldestAt = batch.pings[0].at;
  if (isFromTracker(trip, batch) && trackerAt(trip.turns, oldestAt)) return null;
  return { oldestAt, unclaimedFrom: Math.max(oldestAt, markerAt + 1) };
}

/** A ping of the present that is well behind the marker shows that the marker was misdated. */
export const contradictsMarker = ({ pings }, markerAt) =>
  pings.some((ping) => ping.counts && isLive(ping) && ping.receivedAt + CLOCK_SLACK_MS < markerAt);

/** Whether the trip's other pings could tell more of this batch's clock, or it of theirs. */
export function needsTheOthers({ runs, pings, clockOffset }, knownOffset, markerAt) {
  if (runs === 0 || pings.length === 0) return false;
  if (runs > 1 || pings[0].at <= markerAt || clockOffset !== (knownOffset ?? 0)) return true;
  return knownOffset !== null && !isLive(pings.at(-1));
}
