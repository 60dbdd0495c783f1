// Troubles on the road take the atlas to find, which is too slow to do for every truck at each
// request. So they are found on a round, and stored.
import { isSame } from '@freight/domain/edits/merge';
import { troublesOnRoad } from '@freight/domain/queue/road';
import { isRunning } from '@freight/domain/tripFlow';
import { and, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { tripMarks } from '../../db/schema/marks.js';
import { pings, positions } from '../../db/schema/pings.js';
import { roadTroubles } from '../../db/schema/queue.js';
import { trips } from '../../db/schema/trips.js';
import { repeat } from '../../platform/repeat.js';
import { isRunningTrip, lastSignAt } from '../silence.js';

const ROUND_MS = 30_000;
const STALE_MS = 3 * ROUND_MS;
// A larger fleet takes several rounds, and no more of the server's time.
const TRIPS_A_ROUND = 500;
const BATCH = 50;
// A trip that was faked overnight must still be there in the morning, or on Monday.
const MOCKED_STAYS_MS = 3 * 24 * 3_600_000;

const msOf = (date) => date?.getTime() ?? null;
const hasPosition = eq(positions.serviceId, trips.id);

const hasArrived = sql`exists (select from ${tripMarks}
  where ${tripMarks.serviceId} = ${trips.id} and ${tripMarks.kind} <> 'loading_started')`;

const mockedSince = sql`case when ${positions.anyMocked} then coalesce(
  (select ${roadTroubles.since} from ${roadTroubles}
    where ${roadTroubles.serviceId} = ${trips.id} and ${roadTroubles.kind} = 'mocked'),
  (select ${pings.receivedAt} from ${pings}
    where ${pings.serviceId} = ${trips.id} and ${pings.mocked} order by ${pings.at} limit 1),
  ${positions.heardAt}) end`.mapWith(pings.receivedAt);

function loadTrips(db, ids) {
  const { id, version, status, statusChangedAt, endedAt, terms, vehicle } = trips;
  const { revision, lat, lng, seenAt, stoppedSince } = positions;
  return db
    .select({
      ...{ id, version, status, statusChangedAt, endedAt, offer: terms, vehicle, hasArrived },
      ...{ revision, lat, lng, seenAt, stoppedSince, mockedSince },
      // A step is a sign of life too.
      lastSignAt: sql`greatest(${lastSignAt}, ${statusChangedAt})`.mapWith(seenAt),
    })
    .from(trips)
    .leftJoin(positions, hasPosition)
    .where(inArray(id, ids))
    .orderBy(id);
}

function asRunning({ lat, lng, seenAt, ...trip }) {
  const stoppedSince = msOf(trip.stoppedSince);
  return {
    ...trip,
    statusChangedAt: msOf(trip.statusChangedAt),
    lastSignAt: msOf(trip.lastSignAt),
    stoppedSince,
    position: seenAt && { lat, lng, time: msOf(seenAt), stoppedSince },
  };
}

function troublesOf(trip, stored, { now, region }) {
  const { id: serviceId, version, revision, status, endedAt, mockedSince } = trip;
  const known = stored
    .filter((trouble) => trouble.serviceId === serviceId)
    .map((trouble) => ({ ...trouble, since: msOf(trouble.since) }));
  const found = isRunning(status) ? troublesOnRoad(asRunning(trip), { now, region, known }) : [];
  if (mockedSince && (!endedAt || now - endedAt < MOCKED_STAYS_MS)) {
    found.push({ kind: 'mocked', since: mockedSince, facts: {} });
  }
  return found.map((one) => ({ ...one, since: new Date(one.since), serviceId, version, revision }));
}

const keyOf = ({ serviceId, kind }) => serviceId + kind;
const stateOf = (row) => row && { ...row, since: msOf(row.since) };

async function store(db, found, stored) {
  const before = new Map(stored.map((row) => [keyOf(row), row]));
  const changed = found.filter((row) => !isSame(stateOf(row), stateOf(before.get(keyOf(row)))));
  for (const row of found) before.delete(keyOf(row));
  const { serviceId, kind } = roadTroubles;
  if (changed.length > 0) {
    const set = ['since', 'facts', 'version', 'revision'].map((name) => [
      name,
      sql.raw(`excluded.${name}`),
    ]);
    await db
      .insert(roadTroubles)
      .values(changed)
      .onConflictDoUpdate({ target: [serviceId, kind], set: Object.fromEntries(set) });
  }
  const gone = [...before.values()].map((row) =>
    and(eq(serviceId, row.serviceId), eq(kind, row.kind)),
  );
  if (gone.length > 0) await db.delete(roadTroubles).where(or(...gone));
}

async function lookAt({ db, now, region }, chosen, signal) {
  for (let at = 0; at < chosen.length && !signal?.aborted; at += BATCH) {
    const ids = chosen.slice(at, at + BATCH).map(({ id }) => id);
    const stored = await db.select().from(roadTroubles).where(inArray(roadTroubles.serviceId, ids));
    const rows = await loadTrips(db, ids);
    const found = rows.flatMap((trip) => troublesOf(trip, stored, { now: now(), region }));
    await store(db, found, stored);
    // The embedded database runs on this thread, so requests get a turn between batches.
    await new Promise(setImmediate);
  }
}

function tripsAfter({ db, now }, lastId) {
  const select = () => db.select({ id: trips.id }).from(trips);
  const endedLately = gt(trips.endedAt, new Date(now() - MOCKED_STAYS_MS));
  const watched = union(
    select().where(isRunningTrip),
    select().innerJoin(positions, hasPosition).where(and(endedLately, positions.anyMocked)),
    db.select({ id: roadTroubles.serviceId }).from(roadTroubles),
  ).as('watched');
  return db
    .select()
    .from(watched)
    .where(lastId && gt(watched.id, lastId))
    .orderBy(watched.id)
    .limit(TRIPS_A_ROUND);
}

const troubledThatMovedOn = ({ db }) =>
  db
    .selectDistinct({ id: trips.id })
    .from(roadTroubles)
    .innerJoin(trips, eq(trips.id, roadTroubles.serviceId))
    .leftJoin(positions, hasPosition)
    .where(
      or(
        ne(trips.version, roadTroubles.version),
        sql`${positions.revision} is distinct from ${roadTroubles.revision}`,
      ),
    );

/**
 * Starts the rounds. Before the queue is read, `catchUp()` looks again at each troubled trip that
 * has news, so that a line never outlasts its cause. Servers that share a database each go round,
 * and store the same.
 */
export function startPatrol(context) {
  let lastRoundAt = -Infinity;
  let lastId;
  let underWay;

  async function goRound(signal) {
    const startedAt = context.now();
    const chosen = await tripsAfter(context, lastId);
    lastId = chosen[TRIPS_A_ROUND - 1]?.id;
    await lookAt(context, chosen, signal);
    lastRoundAt = startedAt;
  }
  const round = (signal) => (underWay ??= goRound(signal).finally(() => (underWay = undefined)));
  const isStale = () => Math.abs(context.now() - lastRoundAt) > STALE_MS;

  return {
    stop: repeat('patrol', ROUND_MS, context.log, round),
    async catchUp() {
      if (isStale()) await underWay;
      if (isStale()) await round();
      else await lookAt(context, await troubledThatMovedOn(context));
    },
  };
}
