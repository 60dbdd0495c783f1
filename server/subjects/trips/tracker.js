// Which of the driver's phones tracks the trip. Phones are told apart by their sign-in.
import { LIMITS } from '@freight/domain/limits';
import { trackerAt, withTurn } from '@freight/domain/tracking/turns';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { isActiveTrip } from '../../db/conditions.js';
import { trips } from '../../db/schema/trips.js';
import { sessions } from '../../db/schema/users.js';
import { lockRows, revise, transact } from '../../platform/database/transact.js';
import { lockTripAsDriver, refuseIf } from './access.js';
import { announceService, loadService } from './read.js';
import { timeLoneTap } from './times.js';

/** The changes to a trip that give it these turns. Pings are judged again if `turn` is news. */
function turnValues(trip, turn, turns = withTurn(trip.turns, turn)) {
  const holder = trackerAt(trip.turns, turn.from) ?? turn.sessionId;
  const isNews = holder !== turn.sessionId || turns.length < trip.turns.length;
  return { turns, trackingVersion: trip.trackingVersion + Number(isNews) };
}

/** Start gives its phone the whole trip so far. A later step moves the tracking from then on. */
export function turnOfStep(trip, { sessionId }, { status, at, phoneModel }) {
  const isStart = status === 'en_route_pickup';
  const turn = { sessionId, from: isStart ? 0 : at.getTime(), phoneModel };
  if (!isStart) return turnValues(trip, turn);
  // After a restore, a take-over can be given back ahead of the Start that it followed.
  const takeOvers = trip.turns.filter(({ id }) => id);
  return turnValues(trip, turn, [turn, ...takeOvers]);
}

/** Also after the trip's end, since the tap may have waited in a queue with its pings. */
export function takeOverTracking(context, user, serviceId, { id, phoneModel, ...tap }) {
  return transact(context, async (tx, afterCommit) => {
    const trip = await lockTripAsDriver(tx, user, serviceId);
    if (trip.turns.some((turn) => turn.id === id)) return loadService(tx, user, serviceId);
    refuseIf(trip.turns.length >= LIMITS.trackingTurns && 'too_many_takeovers');
    const { at } = await timeLoneTap(tx, context, user, trip, tap);
    const turn = { id, sessionId: user.sessionId, from: at.getTime(), phoneModel };
    await revise(tx, trips, trip, turnValues(trip, turn));
    return announceService(tx, context, afterCommit, serviceId);
  });
}

async function vacantFrom(tx, { turns }, { sessionId, oldestAt, unclaimedFrom }) {
  if (!trackerAt(turns, oldestAt)) return 0;
  const last = turns.at(-1);
  if (last.sessionId === sessionId) return null;
  const [session] = await tx.select().from(sessions).where(eq(sessions.id, last.sessionId));
  if (session && !session.revokedAt) return null;
  return Math.max(last.from, Math.min(session?.revokedAt ?? Infinity, unclaimedFrom));
}

/** A phone that pings gets the time for which no other is known, or since the other signed out. */
export function claimTracking(context, user, serviceId, claim) {
  const { sessionId } = user;
  return transact(context, async (tx, afterCommit) => {
    const trip = await lockTripAsDriver(tx, user, serviceId);
    const from = await vacantFrom(tx, trip, { sessionId, ...claim });
    if (from === null) return;
    await revise(tx, trips, trip, turnValues(trip, { sessionId, from }));
    await announceService(tx, context, afterCommit, serviceId);
  });
}

/** Tells the drivers' other phones that these sign-ins track nothing any more. */
export function announceEndedTrackers(context, sessionIds) {
  const signedOut = context.db
    .select({ id: sessions.userId })
    .from(sessions)
    .where(inArray(sessions.id, sessionIds));
  const wasTrackedThere = and(
    inArray(trips.driverId, signedOut),
    isActiveTrip,
    inArray(sql`${trips.turns} -> -1 ->> 'sessionId'`, sessionIds),
  );
  return transact(context, async (tx, afterCommit) => {
    for (const trip of await lockRows(tx, trips, wasTrackedThere)) {
      await revise(tx, trips, trip, {});
      await announceService(tx, context, afterCommit, trip.id);
    }
  });
}
