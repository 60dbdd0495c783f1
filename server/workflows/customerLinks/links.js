import { randomBytes } from 'node:crypto';
import { linkExpiry } from '@freight/domain/customerLinks';
import { LIMITS } from '@freight/domain/limits';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { customerLinks } from '../../db/schema/customerLinks.js';
import { trips } from '../../db/schema/trips.js';
import { transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { loadTrip, lockTrip, refuseIf } from '../../subjects/trips/access.js';

// Hexadecimal, because messengers take _ and - for formatting or for the end of an address.
const TOKEN = /^[0-9a-f]{32}$/;
const newToken = () => randomBytes(16).toString('hex');

export const pathOf = ({ token }) => `/t/${token}`;

const expiryOf = (trip, madeAt) => linkExpiry({ ...trip, offer: trip.terms }, madeAt);

const described = (link, trip) => ({
  ...link,
  expiresAt: expiryOf(trip, link.createdAt),
  madeBy: link.authorId === trip.ownerId ? 'owner' : 'operations',
});

function requireOwnerOrAgent(user, trip) {
  if (!user.isAgent && user.id !== trip.ownerId) throw new Refusal(403, 'owner_only');
  return trip;
}

const isLink = (serviceId, id) =>
  and(eq(customerLinks.serviceId, serviceId), eq(customerLinks.id, id));

async function workingLinks(db, trip, now) {
  const rows = await db
    .select()
    .from(customerLinks)
    .where(and(eq(customerLinks.serviceId, trip.id), isNull(customerLinks.revokedAt)))
    .orderBy(desc(customerLinks.createdAt), customerLinks.id);
  return rows.map((row) => described(row, trip)).filter(({ expiresAt }) => expiresAt > now);
}

export async function listLinks({ db, now }, user, serviceId) {
  return workingLinks(db, requireOwnerOrAgent(user, await loadTrip(db, user, serviceId)), now());
}

/** A repeat gives the link as it is by now, revoked or not. */
export function makeLink(context, user, serviceId, { id }) {
  return transact(context, async (tx) => {
    const trip = requireOwnerOrAgent(user, await lockTrip(tx, user, serviceId));
    const [known] = await tx.select().from(customerLinks).where(isLink(serviceId, id));
    if (known) return described(known, trip);

    const createdAt = new Date(context.now());
    refuseIf(expiryOf(trip, createdAt) <= createdAt && 'link_too_late');
    const working = await workingLinks(tx, trip, createdAt);
    refuseIf(working.length >= LIMITS.linksPerTrip && 'too_many_links');
    const [link] = await tx
      .insert(customerLinks)
      .values({ serviceId, id, token: newToken(), authorId: user.id, createdAt })
      .returning();
    return described(link, trip);
  });
}

export async function revokeLink({ db, now }, user, serviceId, id) {
  const trip = requireOwnerOrAgent(user, await loadTrip(db, user, serviceId));
  const [link] = await db
    .update(customerLinks)
    .set({ revokedAt: sql`coalesce(${customerLinks.revokedAt}, ${new Date(now()).toISOString()})` })
    .where(isLink(serviceId, id))
    .returning();
  if (!link) throw new Refusal(404, 'not_found');
  return described(link, trip);
}

/** The trip that a link shows. One that is revoked or expired is answered like one never made. */
export async function openLink({ db, now }, token) {
  const [found] = TOKEN.test(token)
    ? await db
        .select({ trip: trips, madeAt: customerLinks.createdAt })
        .from(customerLinks)
        .innerJoin(trips, eq(trips.id, customerLinks.serviceId))
        .where(and(eq(customerLinks.token, token), isNull(customerLinks.revokedAt)))
    : [];
  if (!found || expiryOf(found.trip, found.madeAt) <= now()) throw new Refusal(404, 'not_found');
  return found.trip;
}
