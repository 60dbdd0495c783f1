import { and, gt, isNull, or, sql } from 'drizzle-orm';
import { trips } from '../../db/schema/trips.js';
import { sessions } from '../../db/schema/users.js';

const IDLE_LIMIT_MS = 90 * 24 * 3_600_000;

// A service that was accepted by the day on which the phone last came, and had not ended then.
const mayHoldProof = sql`exists (
  select from ${trips}
  where ${trips.driverId} = ${sessions.userId}
    and ${trips.acceptedAt} < ${sessions.lastUsedAt} + interval '1 day'
    and coalesce(${trips.endedAt}, 'infinity') > ${sessions.lastUsedAt}
)`;

/** A condition on `sessions`. A refused phone wipes itself, so none expires with proof on it. */
export const canRefresh = (now) =>
  and(
    isNull(sessions.revokedAt),
    or(gt(sessions.lastUsedAt, new Date(now - IDLE_LIMIT_MS)), mayHoldProof),
  );
