import { NewOffers } from '@freight/domain/contract/offers';
import { declaredIn } from '@freight/domain/contract/trim';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { prepared } from '../../platform/database/prepared.js';
import { isEmpty } from '../../platform/database/transact.js';
import { notifications } from '../../db/schema/notifications.js';
import { offers } from '../../db/schema/offers.js';
import { heaviestLoads } from '../offers/fit.js';
import { isOnNotifiedLane } from '../offers/lanes.js';

export const OLDEST_NEWS_MS = 30 * 24 * 3_600_000;

// A checkpoint is a PostgreSQL snapshot: the set of transactions that had committed. A time or a
// serial number is taken before the commit, so paging by one skips a row that commits late.
const takeCheckpoint = prepared('checkpoint', (db) =>
  db.select({ checkpoint: sql`pg_current_snapshot()::text` }).from(sql`(select) nothing`),
);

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
  // The bounds add nothing, but let an index find the rows. With both, a kept plan expects few.
  const isRecent = sql`${insertedIn} >= pg_snapshot_xmin(${since}::pg_snapshot)
    and ${insertedIn} < pg_snapshot_xmax(${until}::pg_snapshot)`;
  return and(isRecent, sql`not ${isIn(since)}`, isIn(until));
}

/** Counted for each reader, so that publishing an offer writes nothing for each user. */
function selectNewOffers(db, { heaviest, since, until, now }, isOnLane) {
  const heaviestKg = sql`(${heaviest}::text::jsonb ->> ${offers.requiredBodyType})::int`;
  const fits = sql`${offers.weightKg} <= ${heaviestKg}`;
  return db
    .select({
      ...declaredIn(NewOffers, offers),
      offerId: offers.id,
      count: sql`(count(*) over ())::int`,
      fitCount: sql`(count(*) filter (where ${fits}) over ())::int`,
    })
    .from(offers)
    .where(
      and(
        sql`${offers.status} = 'open' and ${offers.pickupTo} > ${now}`,
        isNotNull(heaviestKg),
        committedBetween(offers, since, until),
        isOnLane,
      ),
    )
    .orderBy(desc(fits), desc(offers.createdAt), offers.id)
    .limit(1);
}
const newOffersAnywhere = prepared('new_offers', selectNewOffers);

// Most readings find no new offer, and so never read the lanes.
async function newOffersFor({ db, now }, userId, { heaviest, since, until }) {
  if (!since || isEmpty(heaviest)) return null;
  const wanted = {
    heaviest: JSON.stringify(heaviest),
    since,
    until,
    now: new Date(now()).toJSON(),
  };
  const [anywhere = null] = await newOffersAnywhere(db, wanted);
  const isOnLane = anywhere && (await isOnNotifiedLane(db, userId));
  return isOnLane ? ((await selectNewOffers(db, wanted, isOnLane))[0] ?? null) : anywhere;
}

const readNotifications = prepared('notifications', (db, values) => {
  const { userId, oldest, since, until, afterTime, afterId, rows } = values;
  const after = afterId && [afterTime, afterId];
  const { where, orderBy } = keyset(notifications.createdAt, notifications.id, after);
  return db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        gt(notifications.createdAt, oldest),
        committedBetween(notifications, since, until),
        where,
      ),
    )
    .orderBy(...orderBy)
    .limit(rows);
});

const present = ({ id, kind, data, createdAt }) => ({ id, kind, data, createdAt });

/**
 * What was committed after the checkpoint `since`, oldest first. The reply's `checkpoint` is the
 * `until` of its further pages, and the `since` of the next reading.
 */
export async function readFeed(context, userId, { since, limit, cursor, ...query }) {
  const { db, now } = context;
  const until = query.until ?? (await takeCheckpoint(db, {}))[0].checkpoint;
  const [afterTime, afterId] = readCursor(cursor) || [];
  const oldest = new Date(now() - OLDEST_NEWS_MS).toJSON();
  const rows = await readNotifications(db, {
    userId,
    oldest,
    since,
    until,
    afterTime,
    afterId,
    rows: limit + 1,
  });

  const heaviest = await heaviestLoads(db, userId);
  return {
    ...toPage(rows, { limit, sortedBy: 'createdAt', present }),
    newOffers: await newOffersFor(context, userId, { heaviest, since, until }),
    bodyTypes: Object.keys(heaviest),
    checkpoint: until,
  };
}
