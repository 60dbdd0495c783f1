import { Device, LogLine } from '@freight/domain/contract/diagnostics';
import { declaredIn } from '@freight/domain/contract/trim';
import { and, eq, sql } from 'drizzle-orm';
import { logLines } from '../../db/schema/diagnostics.js';
import { sessions, users } from '../../db/schema/users.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';

// Written out, as its partial index needs it to be.
const IS_FAULT = sql`${logLines.kind} <> 'start'`;

async function newestFirst(query, table, sortedBy, condition, { limit, cursor }) {
  const after = keyset(table[sortedBy], table.id, readCursor(cursor), { descending: true });
  const rows = await query
    .where(and(condition, after.where))
    .orderBy(...after.orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy, present: (row) => row });
}

export function listLogLines({ db }, { section, userId, ...page }) {
  const { model, system } = sessions;
  const query = db
    .select({ ...declaredIn(LogLine, logLines), fullName: users.fullName, model, system })
    .from(logLines)
    .innerJoin(sessions, eq(sessions.id, logLines.sessionId))
    .innerJoin(users, eq(users.id, logLines.userId));
  const condition = and(
    section === 'faults' ? IS_FAULT : undefined,
    userId ? eq(logLines.userId, userId) : undefined,
  );
  return newestFirst(query, logLines, 'receivedAt', condition, page);
}

export function listDevices({ db }, userId, page) {
  const query = db.select(declaredIn(Device, sessions)).from(sessions);
  return newestFirst(query, sessions, 'createdAt', eq(sessions.userId, userId), page);
}
