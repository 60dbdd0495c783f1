import { NEWS } from '@freight/domain/contract/names/news';
import { LIMITS } from '@freight/domain/limits';
import { mayHaveLoad } from '@freight/domain/tripFlow';
import { and, eq } from 'drizzle-orm';
import { manifestPages } from '../../db/schema/manifests.js';
import { requireOwnMedia } from '../media/store.js';
import { refuseIf } from '../trips/access.js';
import { onTrip } from '../trips/onTrip.js';

/** Adds pages after the others. One that the service has, or once had, is passed over. */
export function attachPages(context, agent, serviceId, { mediaIds }) {
  return onTrip(context, agent, serviceId, async (held, service) => {
    const page = { serviceId, authorId: agent.id, addedAt: new Date(context.now()) };
    await requireOwnMedia(held.tx, agent.id, mediaIds);
    let added = 0;
    for (const id of mediaIds) {
      const [row] = await held.tx
        .insert(manifestPages)
        .values({ ...page, id, mediaId: id, version: held.trip.version })
        .onConflictDoNothing()
        .returning();
      if (!row) continue;
      added += 1;
      await held.reviseTrip({});
    }
    refuseIf(service.manifestPages.length + added > LIMITS.manifestPages && 'manifest_page_limit');
    if (added > 0 && mayHaveLoad(service)) {
      await held.notify(NEWS.manifestAttached, {}, [service.driverId]);
    }
  });
}

export function removePage(context, agent, serviceId, mediaId) {
  return onTrip(context, agent, serviceId, async ({ tx, reviseTrip }) => {
    const removed = await tx
      .update(manifestPages)
      .set({ mediaId: null })
      .where(and(eq(manifestPages.serviceId, serviceId), eq(manifestPages.mediaId, mediaId)))
      .returning();
    if (removed.length > 0) await reviseTrip({});
  });
}
