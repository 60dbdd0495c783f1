import { lt } from 'drizzle-orm';
import { logLines } from '../../db/schema/diagnostics.js';

const KEPT_MS = 30 * 24 * 3_600_000;

export const eraseOldLogLines = ({ db, now }) =>
  db.delete(logLines).where(lt(logLines.receivedAt, new Date(now() - KEPT_MS)));
