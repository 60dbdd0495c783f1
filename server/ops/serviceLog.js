import { LineAction } from '@freight/domain/contract/queue';
import { declaredIn } from '@freight/domain/contract/trim';
import { eq, sql } from 'drizzle-orm';
import { manifestPages } from '../db/schema/manifests.js';
import { queueActions } from '../db/schema/queue.js';
import { tripChanges, tripEvents, trips } from '../db/schema/trips.js';
import { users } from '../db/schema/users.js';
import { Refusal } from '../platform/errors.js';
import { agentName } from './brief.js';
import { selectActions } from './queue/read.js';

const nameOn = (trip) => sql`case ${users.id} when ${trip.driverId} then ${trip.driverName}
  when ${trip.ownerId} then ${users.fullName} else ${agentName(users.id)} end`;

/** Who did what to a service. It is apart from the Service, which its driver and owner get too. */
export async function readServiceLog({ db }, id) {
  const [trip] = await db.select().from(trips).where(eq(trips.id, id));
  if (!trip) throw new Refusal(404, 'not_found');
  const signed = (table, columns) =>
    db
      .select({ ...columns, authorName: nameOn(trip) })
      .from(table)
      .innerJoin(users, eq(users.id, table.authorId))
      .where(eq(table.serviceId, id));
  const [steps, changes, pages, actions] = await Promise.all([
    signed(tripEvents, { key: tripEvents.status }),
    signed(tripChanges, { key: tripChanges.id }),
    signed(manifestPages, { id: manifestPages.id, at: manifestPages.addedAt }),
    selectActions(db, eq(queueActions.subjectId, id)),
  ]);
  const named = [...steps, ...changes].filter(({ authorName }) => authorName);
  return {
    authors: Object.fromEntries(named.map(({ key, authorName }) => [key, authorName])),
    manifestPages: pages,
    actions: actions.map((action) => declaredIn(LineAction, action)),
  };
}
