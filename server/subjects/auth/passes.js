// A browser that is handed a download has no token. So the address carries a pass, which is good
// for one `use`, lasts a few minutes and ends with the sign-in that asked for it.
import { and, eq, isNull } from 'drizzle-orm';
import { sessions } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';

const PASS_MS = 10 * 60_000;

export function issuePass({ seals, now }, use, sessionId) {
  const until = now() + PASS_MS;
  const pass = [sessionId, until, seals.of([use, sessionId, String(until)])].join('.');
  return { pass, expiresAt: new Date(until) };
}

/** The id of the user that the pass was issued to. */
export async function holderOfPass({ db, seals, now }, use, pass) {
  const [sessionId, until, seal = ''] = pass.split('.');
  const isGood = seals.fits(seal, [use, sessionId, until]) && Number(until) > now();
  const isLive = and(eq(sessions.id, sessionId), isNull(sessions.revokedAt));
  const [session] = isGood ? await db.select().from(sessions).where(isLive) : [];
  if (!session) throw new Refusal(401, 'download_expired');
  return session.userId;
}
