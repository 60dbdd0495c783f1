// A track goes on from the last kept one that still holds, so a long trip costs what a short one does.
import { setImmediate } from 'node:timers/promises';
import { inOrder } from '@freight/domain/tracking/odometer';
import { extendTrack, NEW_TRACK } from '@freight/domain/tracking/track';
import { and, desc, eq, gt, gte, inArray, lt, not, sql } from 'drizzle-orm';
import { pings, positions, tracks } from '../../db/schema/pings.js';
import { columnsOf, pointOf } from './marker.js';
import { milliseconds } from './review.js';

const WORTH_KEEPING_POINTS = 200;
const POINTS_A_TURN = 500;
const INSTANTS = ['at', 'recordedAt', 'seenAt', 'stoppedSince', 'lastFixAt'];

async function loadKept(db, { serviceId, changedFrom }, isWhole) {
  const stillHolds = changedFrom ? lt(tracks.through, changedFrom) : undefined;
  const [kept] = await db
    .select()
    .from(tracks)
    .where(and(eq(tracks.serviceId, serviceId), eq(tracks.isWhole, isWhole), stillHolds))
    .orderBy(desc(tracks.through))
    .limit(1);
  return kept;
}

// As one JSON value, since thousands of rows are slow to pass through the driver.
async function loadPoints(db, serviceId, isWhole, after) {
  const row = sql`array[${pings.lat}, ${pings.lng}, ${pings.accuracyM}::text::float8,
    ${milliseconds(pings.at)}, ${milliseconds(pings.recordedAt)}]`;
  const isShown = isWhole ? undefined : not(pings.afterCancellation);
  const [{ rows }] = await db
    .select({ rows: sql`coalesce(json_agg(${row}), '[]')` })
    .from(pings)
    .where(
      and(eq(pings.serviceId, serviceId), pings.counts, isShown, after && gt(pings.at, after)),
    );
  return rows
    .map(([lat, lng, accuracyM, at, shown]) => pointOf({ lat, lng, accuracyM, at, shown }))
    .sort(inOrder);
}

// Days of faulty pings take long enough to hold up other requests.
async function extendInTurns(track, points) {
  for (let first = 0; first < points.length; first += POINTS_A_TURN) {
    if (first > 0) await setImmediate();
    track = extendTrack(track, points.slice(first, first + POINTS_A_TURN));
  }
  return track;
}

export const lastHeardAt = ({ heardAt, lastFixAt }) => Math.max(heardAt, lastFixAt);

function caughtUp({ odometer }, position) {
  const columns = columnsOf(odometer, lastHeardAt(position));
  for (const name of INSTANTS) columns[name] = columns[name] ? new Date(columns[name]) : null;
  return { ...columns, changedFrom: null };
}

// The lock is taken only to write, since other trucks' batches wait behind this trip's.
const unlessOvertaken = (db, { serviceId, revision }, write) =>
  db.transaction(async (tx) => {
    const [isAsRead] = await tx
      .select({ revision: positions.revision })
      .from(positions)
      .where(and(eq(positions.serviceId, serviceId), eq(positions.revision, revision)))
      .for('update');
    if (isAsRead) await write(tx);
  });

/**
 * Gives the `track` of a row of `positions`, and that `position` as the track has it. Keeps both for
 * next time, and with them the track that it went on from, for a backlog to fall back on.
 */
export async function keepTrack(db, position, isWhole = true) {
  const { serviceId, changedFrom } = position;
  const kept = await loadKept(db, position, isWhole);
  const points = await loadPoints(db, serviceId, isWhole, kept?.through);
  const track = await extendInTurns(kept?.track ?? NEW_TRACK, points);
  const changes = changedFrom && isWhole ? caughtUp(track, position) : null;
  const isWorthKeeping = points.length >= WORTH_KEEPING_POINTS;
  const ofTrip = eq(tracks.serviceId, serviceId);

  async function write(tx) {
    if (changes) {
      await tx.delete(tracks).where(and(ofTrip, gte(tracks.through, changedFrom)));
      await tx.update(positions).set(changes).where(eq(positions.serviceId, serviceId));
    }
    if (!isWorthKeeping) return;
    const through = new Date(track.odometer.time);
    await tx.insert(tracks).values({ serviceId, isWhole, through, track }).onConflictDoNothing();
    if (!kept) return;
    await tx
      .delete(tracks)
      .where(and(ofTrip, eq(tracks.isWhole, isWhole), lt(tracks.through, kept.through)));
  }

  if (changes || isWorthKeeping) await unlessOvertaken(db, position, write);
  return { track, position: { ...position, ...changes } };
}

/** For trips that have lost pings: nothing that was made from those may stay. */
export const forgetTracks = (db, serviceIds) =>
  db.transaction(async (tx) => {
    await tx
      .update(positions)
      .set({ changedFrom: new Date(0), revision: sql`${positions.revision} + 1` })
      .where(inArray(positions.serviceId, serviceIds));
    await tx.delete(tracks).where(inArray(tracks.serviceId, serviceIds));
  });
