import { timeTap, timeTapsInOrder } from '@freight/domain/time/taps';
import { isActive } from '@freight/domain/tripFlow';
import { TRIP_STATUSES } from '@freight/domain/vocabulary';
import { and, eq, isNotNull, max } from 'drizzle-orm';
import { pings } from '../../db/schema/pings.js';
import { tripEvents } from '../../db/schema/trips.js';

/** What a phone's batches of pings have shown of its clock. */
async function loadContacts(tx, serviceId, sessionId) {
  const { receivedAt, clockOffset } = pings;
  const batches = await tx
    .select({ receivedAt, clockOffset, newestAt: max(pings.at) })
    .from(pings)
    .where(
      and(eq(pings.serviceId, serviceId), eq(pings.sessionId, sessionId), isNotNull(clockOffset)),
    )
    .groupBy(receivedAt, clockOffset);
  return batches.map((batch) => ({
    ...batch,
    receivedAt: batch.receivedAt.getTime(),
    newestAt: Math.min(batch.newestAt, batch.receivedAt),
  }));
}

/** The time columns of a tap as it comes. One with no `occurredAt` is made on the server, now. */
export function arrivingTap(context, user, { occurredAt, at, isDoubtful = false }) {
  const receivedAt = new Date(context.now());
  return {
    occurredAt: new Date(occurredAt ?? receivedAt),
    receivedAt,
    at: new Date(at ?? receivedAt),
    isDoubtful,
    untimedBy: occurredAt && !at ? user.sessionId : null,
  };
}

const tapOf = ({ occurredAt, receivedAt, at, isDoubtful }, more) => ({
  ...{ shown: occurredAt.getTime(), receivedAt: receivedAt.getTime(), at: at.getTime() },
  ...{ isDoubtful, ...more },
});

const arrivalsOf = ({ photos, events, marks }) =>
  [...photos, ...events, ...marks].map(({ receivedAt }) => Date.parse(receivedAt));

async function timeAlone(tx, serviceId, row, notBefore, queuedUntil) {
  const contacts = row.untimedBy && (await loadContacts(tx, serviceId, row.untimedBy));
  const tap = tapOf(row, { contacts, queuedUntil });
  const { at, isDoubtful } = timeTap(tap, new Date(notBefore).getTime());
  return { at: new Date(at), isDoubtful };
}

/** `{at, isDoubtful}` of a photo or other tap that is no step, and came after `notBefore`. */
export const timeLoneTap = (tx, context, user, trip, request, notBefore = trip.acceptedAt) =>
  timeAlone(tx, trip.id, arrivingTap(context, user, request), notBefore, Infinity);

/** A mark's time columns. Since it can earn pay, it is doubted whenever a step would be. */
export async function timeMark({ tx, context, user }, service, request, notBefore) {
  const row = arrivingTap(context, user, request);
  const queuedUntil = Math.max(...arrivalsOf(service));
  return { ...row, ...(await timeAlone(tx, service.id, row, notBefore, queuedUntil)) };
}

/**
 * Gives a new event its true time. The earlier ones that their phone did not time are put right
 * with it, since more is known of that phone's clock by now.
 */
export async function timeEvent(tx, service, event) {
  const isOfTrip = eq(tripEvents.serviceId, service.id);
  const place = ({ status }) => TRIP_STATUSES.indexOf(status);
  const stored = await tx.select().from(tripEvents).where(isOfTrip);
  // Someone else's end of the trip says nothing of when an offline driver tapped.
  const earlier = stored.filter((row) => place(row) < place(event));
  const rows = [...earlier.sort((a, b) => place(a) - place(b)), event];

  const contacts = new Map();
  for (const sessionId of new Set(rows.map((row) => row.untimedBy).filter(Boolean))) {
    contacts.set(sessionId, await loadContacts(tx, service.id, sessionId));
  }
  const arrivals = arrivalsOf(service);
  const taps = rows.map((row) =>
    tapOf(row, {
      contacts: contacts.get(row.untimedBy),
      queuedUntil: Math.max(...arrivals.filter((time) => time < row.receivedAt)),
      endsTrip: !isActive(row.status),
    }),
  );
  const times = timeTapsInOrder(taps).map((time) => ({ ...time, at: new Date(time.at) }));

  for (const [index, { status, at, isDoubtful }] of earlier.entries()) {
    const time = times[index];
    if (time.at.getTime() === at.getTime() && time.isDoubtful === isDoubtful) continue;
    await tx
      .update(tripEvents)
      .set(time)
      .where(and(isOfTrip, eq(tripEvents.status, status)));
  }
  return { ...event, ...times.at(-1) };
}
