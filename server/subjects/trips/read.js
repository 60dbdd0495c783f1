import { EVENTS } from '@freight/domain/contract/names/events';
import { and, eq, not, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { trips } from '../../db/schema/trips.js';
import { followStays } from '../ledger/followStays.js';
import { isTripOf, onlyTrip } from './access.js';
import { isActiveTrip } from '../../db/conditions.js';
import { presentService, selectServices } from './present.js';

const SECTIONS = { active: isActiveTrip, history: not(isActiveTrip) };

/** The whole Service, for its driver, its owner or an agent; a 404 for anyone else. */
export async function loadService(db, viewer, id) {
  return presentService(onlyTrip(await selectServices(db).where(isTripOf(viewer, id))), viewer);
}

/** Newest first: by the end for history, and otherwise by the accept, which no step moves. */
export async function listServices(db, viewer, { section, limit, cursor }) {
  const sortedBy = section === 'history' ? 'statusChangedAt' : 'acceptedAt';
  const { where, orderBy } = keyset(trips[sortedBy], trips.id, readCursor(cursor), {
    descending: true,
  });
  // A page for each role, since an index gives one role's trips in order but not both together.
  const pageAs = (role) =>
    db
      .select({ id: trips.id })
      .from(trips)
      .where(and(eq(role, viewer.id), SECTIONS[section], where))
      .orderBy(...orderBy)
      .limit(limit + 1);
  const candidates = sql`${pageAs(trips.driverId)} union all ${pageAs(trips.ownerId)}`;
  const rows = await selectServices(db)
    .where(sql`${trips.id} = any(array(${candidates}))`)
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy, present: (row) => presentService(row, viewer) });
}

/** The Service as a transaction left it, which its people and the agents get after the commit. */
export async function announceService(tx, { realtime }, afterCommit, id, viewer) {
  const [row] = await selectServices(tx).where(eq(trips.id, id));
  const service = presentService(row);
  // Every change of a trip ends here, and steps, marks and terms can each change a wait.
  await followStays(tx, service);
  afterCommit(() => {
    realtime.toUsers([row.driverId, row.ownerId], EVENTS.serviceChanged, service, {
      andAgents: true,
    });
  });
  return viewer?.isAgent ? presentService(row, viewer) : service;
}
