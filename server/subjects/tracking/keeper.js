import { eq, isNotNull, lt, or } from 'drizzle-orm';
import { positions } from '../../db/schema/pings.js';
import { trips } from '../../db/schema/trips.js';
import { watchLoad } from '../../platform/load.js';
import { repeat } from '../../platform/repeat.js';
import { keepTrack } from './keptTrack.js';
import { loadReviewedPosition } from './review.js';

const KEEP_EVERY_MS = 60 * 60_000;
const QUIET_MS = 2000;
const ROUND_MS = 500;
const SWEEP = { everyMs: 10 * 60_000, firstAfterMs: 5000 };

/** For `trips` joined to `positions`: the row’s figures have yet to take in some pings. */
export const isTrackBehind = or(
  isNotNull(positions.changedFrom),
  lt(positions.judgedVersion, trips.trackingVersion),
);

/**
 * Keeps tracks between requests: for each hour of a trip, and once its backlog has stopped coming.
 * Nothing depends on it but speed and the lists' figures, since a read does whatever is left.
 */
export function startKeeper(context, announce) {
  const { db, log } = context;
  const isBusy = watchLoad();
  // By trip, in the order in which they fell quiet.
  const pinged = new Map();
  let leftOver = [];

  async function keep(trip) {
    const position = await loadReviewedPosition(context, trip);
    return position && (await keepTrack(db, position)).position;
  }

  async function keepNext() {
    const [next] = pinged.values();
    if (next?.quietAt <= performance.now()) {
      pinged.delete(next.trip.id);
      const position = await keep(next.trip);
      if (position && next.isNews) announce(next.trip, position);
    } else if (leftOver.length > 0) await keep(leftOver.pop());
    else return false;
    return true;
  }

  async function round(signal) {
    while (!signal.aborted && (await keepNext()) && !isBusy());
  }

  // What an earlier release stored, or a server left undone as it stopped. The latest go first.
  async function sweep() {
    leftOver = await db
      .select({ id: trips.id, trackingVersion: trips.trackingVersion })
      .from(positions)
      .innerJoin(trips, eq(trips.id, positions.serviceId))
      .where(isTrackBehind)
      .orderBy(positions.heardAt);
  }

  const stops = [
    repeat('keeping tracks', ROUND_MS, log, round),
    repeat('finding tracks to keep', SWEEP.everyMs, log, sweep, SWEEP),
  ];

  return {
    /** Hears of each marker that a batch has stored. */
    note(trip, { openedAt, closedAt, changedFrom, judgedVersion }) {
      const hourOf = (time) => Math.floor((time - trip.acceptedAt) / KEEP_EVERY_MS);
      const isNews = changedFrom !== null || judgedVersion === 0 || pinged.get(trip.id)?.isNews;
      if (!isNews && hourOf(openedAt ?? closedAt) === hourOf(closedAt)) return;
      pinged.delete(trip.id);
      pinged.set(trip.id, { trip, isNews, quietAt: performance.now() + QUIET_MS });
    },
    stop: () => Promise.all(stops.map((stop) => stop())),
  };
}
