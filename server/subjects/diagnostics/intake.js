import { lt, sql } from 'drizzle-orm';
import { logLines } from '../../db/schema/diagnostics.js';
import { lockCaller } from '../users/saves.js';

// Of each kind, so that starts cannot push a crash out. For each person, since sign-ins are free.
const LINES_KEPT = 50;

/** Stores a phone's lines. One that comes again changes nothing, unless its count has risen. */
export function storeReport({ db, now }, { id: userId, sessionId }, lines) {
  const rows = [...new Map(lines.map((line) => [line.id, line])).values()].map((line) => ({
    ...line,
    userId,
    sessionId,
    firstAt: new Date(line.firstAt),
    lastAt: new Date(line.lastAt),
    receivedAt: new Date(now()),
  }));

  return db.transaction(async (tx) => {
    await lockCaller(tx, userId);
    await tx
      .insert(logLines)
      .values(rows)
      .onConflictDoUpdate({
        target: [logLines.userId, logLines.id],
        set: {
          count: sql`excluded.count`,
          lastAt: sql`excluded.last_at`,
          receivedAt: sql`excluded.received_at`,
        },
        setWhere: lt(logLines.count, sql`excluded.count`),
      });
    await tx.execute(sql`
      delete from ${logLines} where user_id = ${userId} and id in (
        select id from (
          select id, row_number() over (partition by kind order by received_at desc, last_at desc)
          from ${logLines} where user_id = ${userId}
        ) ranked where row_number > ${LINES_KEPT})`);
  });
}
