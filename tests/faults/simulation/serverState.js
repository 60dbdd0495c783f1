import { inArray } from 'drizzle-orm';
import { pings } from '../../../server/db/schema/pings.js';
import { threadOf } from '../../support/chat.js';

/** What the server holds for a person. Pings come from the table, since some are for operations only. */
async function holdingsOf({ agent, backend }, person) {
  const list = async (path) => (await person.ok.get(path)).items;
  const [trips, vehicles, trailers, messages] = await Promise.all([
    ...['/services', '/vehicles', '/trailers'].map(list),
    threadOf(agent, person),
  ]);
  const driven = trips.filter(({ driverId }) => driverId === person.id);
  const isDriven = inArray(
    pings.serviceId,
    driven.map(({ id }) => id),
  );
  return {
    ...{ trips, vehicles, trailers, messages },
    photos: driven.flatMap((trip) => trip.photos),
    pings: await backend.server.context.db.select().from(pings).where(isDriven),
  };
}

/** A map from each person to `{trips, vehicles, trailers, messages, photos, pings}`. */
export async function readServer(world) {
  const entryOf = async (person) => [person, await holdingsOf(world, person)];
  return new Map(await Promise.all(world.people.map(entryOf)));
}
