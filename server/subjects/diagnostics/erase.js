import { eq, lt } from 'drizzle-orm';
import { logLines } from '../../db/schema/diagnostics.js';
import { sessions } from '../../db/schema/users.js';

const KEPT_MS = 30 * 24 * 3_600_000;

export const eraseOldLogLines = ({ db, now }) =>
  db.delete(logLines).where(lt(logLines.receivedAt, new Date(now() - KEPT_MS)));

/** Erases all that a person's phones have said of themselves. */
export async function eraseDiagnostics(tx, userId) {
  await tx.delete(logLines).where(eq(logLines.userId, userId));
  await tx
    .update(sessions)
    .set({ appVersion: null, model: null, system: null })
    .where(eq(sessions.userId, userId));
}
