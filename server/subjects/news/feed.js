import { NewOffers } from '@freight/domain/contract/offers';
import { declaredIn } from '@freight/domain/contract/trim';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { notifications } from '../../db/schema/notifications.js';
import { offers } from '../../db/schema/offers.js';
import { heaviestLoads } from '../offers/fit.js';
import { isOnNotifiedLane } from '../offers/lanes.js';

export const OLDEST_NEWS_MS = 30 * 24 * 3_600_000;

// A checkpoint is a PostgreSQL snapshot: the set of transactions that had committed. A time or a
// serial number is taken before the commit, so paging by one skips a row that commits late.
async function takeCheckpoint(db) {
  const { rows } = await db.execute(sql`select pg_current_snapshot()::text as checkpoint`);
  return rows[0].checkpoint;
}

/**
 * A dump that is restored into a new PostgreSQL brings transaction ids from that server's future.
 * Their rows would be hidden now, and turn up as news later.
 */
export async function adoptRestoredRows(db) {
  for (const table of [notifications, offers]) {
    await db
      .update(table)
      .set({ insertedIn: sql`'1'` })
      .where(sql`${table.insertedIn} >= pg_snapshot_xmax(pg_current_snapshot())`);
  }
}

function committedBetween({ insertedIn }, since, until) {
  const isIn = (checkpoint) =>
    sql`pg_visible_in_snapshot(${insertedIn}, ${checkpoint}::pg_snapshot)`;
  if (!since) return isIn(until);
  // The lower bound adds nothing but lets an index find the rows.
  const isRecent = sql`${insertedIn} >= pg_snapshot_xmin(${since}::pg_snapshot)`;
  return and(isRecent, sql`not ${isIn(since)}`, isIn(until));
}

/** Counted for each reader, so that publishing an offer writes nothing for each user. */
async function summariseNewOffers({ db, now }, { heaviest, since, until }, isOnLane) {
  const bodyTypes = Object.keys(heaviest);
  if (!since || bodyTypes.length === 0) return null;
  const heaviestKg = sql`${JSON.stringify(heaviest)}::text::jsonb ->> ${offers.requiredBodyType}`;
  const fits = sql`${offers.weightKg} <= (${heaviestKg})::int`;
  const [latest = null] = await db
    .select({
      ...declaredIn(NewOffers, offers),
      offerId: offers.id,
      count: sql`(count(*) over ())::int`,
      fitCount: sql`(count(*) filter (where ${fits}) over ())::int`,
    })
    .from(offers)
    .where(
      and(
        sql`${offers.status} = 'open'`,
        gt(offers.pickupTo, new Date(now())),
        inArray(offers.requiredBodyType, bodyTypes),
        committedBetween(offers, since, until),
        isOnLane,
      ),
    )
    .orderBy(desc(fits), desc(offers.createdAt), offers.id)
    .limit(1);
  return latest;
}

// Most readings find no new offer, and so never read the lanes.
async function newOffersFor(context, userId, wanted) {
  const anywhere = await summariseNewOffers(context, wanted);
  const isOnLane = anywhere && (await isOnNotifiedLane(context.db, userId));
  return isOnLane ? summariseNewOffers(context, wanted, isOnLane) : anywhere;
}

const present = ({ id, kind, data, createdAt }) => ({ id, kind, data, createdAt });

/**
 * What was committed after the checkpoint `since`, oldest first. The reply's `checkpoint` is the
 * `until` of its further pages, and the `since` of the next reading.
 */
export async function readFeed(context, userId, { since, limit, cursor, ...query }) {
  const { db, now } = context;
  const until = query.until ?? (await takeCheckpoint(db));
  const { where, orderBy } = keyset(notifications.createdAt, notifications.id, readCursor(cursor));
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        gt(notifications.createdAt, new Date(now() - OLDEST_NEWS_MS)),
        committedBetween(notifications, since, until),
        where,
      ),
    )
    .orderBy(...orderBy)
    .limit(limit + 1);

  const heaviest = await heaviestLoads(db, userId);
  return {
    ...toPage(rows, { limit, sortedBy: 'createdAt', present }),
    newOffers: await newOffersFor(context, userId, { heaviest, since, until }),
    bodyTypes: Object.keys(heaviest),
    checkpoint: until,
  };
}
