import { LimitHit } from '@freight/domain/contract/limits';
import { declaredIn } from '@freight/domain/contract/trim';
import { Contact } from '@freight/domain/contract/users';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { limitHits } from '../../db/schema/limits.js';
import { users } from '../../db/schema/users.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';

const KINDS_BY_REFUSAL = new Map([
  ['too_many_cancellations', 'cancellations'],
  ['storage_full', 'storage'],
]);

export const isOpenHit = isNull(limitHits.clearedAt);

/** Notes each refusal at a limit for the agents, once its transaction has been rolled back. */
export function noteLimitHits(app, { db, now }) {
  app.addHook('onError', async ({ user }, reply, { code }) => {
    if (!KINDS_BY_REFUSAL.has(code)) return;
    const lastAt = new Date(now());
    await db
      .insert(limitHits)
      .values({ userId: user.id, kind: KINDS_BY_REFUSAL.get(code), firstAt: lastAt, lastAt })
      .onConflictDoUpdate({
        target: [limitHits.userId, limitHits.kind],
        targetWhere: isOpenHit,
        set: { lastAt, count: sql`${limitHits.count} + 1` },
      });
  });
}

/** SQL for the time from which use counts against a limit: `time`, unless it was lifted since. */
export const countedSince = (userId, kind, time) => sql`greatest(
  ${new Date(time).toISOString()}::timestamptz,
  (select max(hit.cleared_at) from ${limitHits} hit where hit.user_id = ${userId} and hit.kind = ${kind}))`;

/** The open ones, oldest first. */
export async function listHits({ db }, { limit, cursor }) {
  const { where, orderBy } = keyset(limitHits.firstAt, limitHits.id, readCursor(cursor));
  const rows = await db
    .select({ ...declaredIn(LimitHit, limitHits), person: declaredIn(Contact, users) })
    .from(limitHits)
    .innerJoin(users, eq(users.id, limitHits.userId))
    .where(and(isOpenHit, where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy: 'firstAt', present: (row) => row });
}

export const liftLimit = ({ db, now }, id) =>
  db
    .update(limitHits)
    .set({ clearedAt: new Date(now()) })
    .where(and(eq(limitHits.id, id), isOpenHit));
