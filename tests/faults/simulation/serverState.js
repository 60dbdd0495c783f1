import { eq, inArray } from 'drizzle-orm';
import { pings } from '../../../server/db/schema/pings.js';
import { trips as tripRows } from '../../../server/db/schema/trips.js';
import { unplacedWork } from '../../../server/db/schema/unplaced.js';
import { threadOf } from '../../support/chat.js';

/** What the server holds for a person. Pings come from the table, since some are for operations only. */
async function holdingsOf({ agent, backend }, person) {
  const list = async (path) => (await person.ok.get(path)).items;
  const [trips, vehicles, trailers, messages] = await Promise.all([
    ...['/services', '/vehicles', '/trailers'].map(list),
    threadOf(agent, person),
  ]);
  const driven = trips.filter(({ driverId }) => driverId === person.id);
  const ids = driven.map(({ id }) => id);
  const { db } = backend.server.context;
  const trackOf = async (id) => [id, await agent.ok.get(`/services/${id}/track`)];
  const rows = await db.select().from(tripRows).where(inArray(tripRows.id, ids));
  return {
    ...{ trips, vehicles, trailers, messages },
    accounts: await list('/earnings/accounts'),
    // With the terms that a driver no longer gets after the end.
    wholeTrips: await Promise.all(ids.map((id) => agent.ok.get(`/services/${id}`))),
    photos: driven.flatMap((trip) => trip.photos),
    turns: Object.fromEntries(rows.map(({ id, turns }) => [id, turns])),
    tracks: Object.fromEntries(await Promise.all(ids.map(trackOf))),
    unplaced: await db.select().from(unplacedWork).where(eq(unplacedWork.userId, person.id)),
    pings: await db.select().from(pings).where(inArray(pings.serviceId, ids)),
  };
}

/** A map from each person to what the server holds for them. */
export async function readServer(world) {
  const entryOf = async (person) => [person, await holdingsOf(world, person)];
  return new Map(await Promise.all(world.people.map(entryOf)));
}
