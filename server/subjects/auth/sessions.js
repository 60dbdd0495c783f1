import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { sessions, users } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';
import { ACCESS_TOKEN_MS } from './accessTokens.js';
import { canRefresh } from './expiry.js';

// Longer than any access token lives, with room for servers whose clocks differ.
const REVOCATION_MEMORY_MS = 2 * ACCESS_TOKEN_MS;

export const hashOf = (refreshToken) => createHash('sha256').update(refreshToken).digest('hex');
const holds = (refreshToken) => eq(sessions.refreshTokenHash, hashOf(refreshToken));

/**
 * One session for each device. Its refresh token never rotates, so a lost reply signs nobody out.
 * Recently revoked sessions are held in memory, so that a request needs no look-up.
 */
export function createSessions({ db, now, accessTokens, seals }) {
  const revokedAtById = new Map();
  const listeners = [];

  function noteRevoked(rows) {
    const news = rows.filter(({ id }) => !revokedAtById.has(id));
    for (const { id, revokedAt } of news) revokedAtById.set(id, revokedAt.getTime());
    if (news.length > 0) for (const listener of listeners) listener(news.map(({ id }) => id));
  }

  const revocation = { id: sessions.id, revokedAt: sessions.revokedAt };
  const revoke = (executor, condition) =>
    executor
      .update(sessions)
      .set({ revokedAt: new Date(now()) })
      .where(and(condition, isNull(sessions.revokedAt)))
      .returning(revocation);

  const tokensOf = (session) => ({
    accessToken: accessTokens.issue(session),
    signOutToken: `${session.sessionId}.${seals.of(['sign-out', session.sessionId])}`,
  });

  function isEndedBy({ refreshToken, signOutToken }) {
    if (refreshToken) return holds(refreshToken);
    const [id, seal = ''] = signOutToken.split('.');
    return seals.fits(seal, ['sign-out', id]) && eq(sessions.id, id);
  }

  return {
    /** `{user, expiresAt}` for a live access token; otherwise a 401. */
    authenticate(accessToken) {
      const claims = accessTokens.read(accessToken);
      if (!claims || revokedAtById.has(claims.user.sessionId)) {
        throw new Refusal(401, 'sign_in_required');
      }
      return claims;
    },

    async open({ subject, email, givenName }, device) {
      const refreshToken = randomBytes(32).toString('base64url');
      const createdAt = new Date(now());
      return db.transaction(async (tx) => {
        const [user] = await tx
          .insert(users)
          .values({ authSubject: subject, email, givenName, createdAt })
          .onConflictDoUpdate({ target: users.authSubject, set: { email, givenName } })
          .returning();
        const [{ id }] = await tx
          .insert(sessions)
          .values({
            ...device,
            userId: user.id,
            refreshTokenHash: hashOf(refreshToken),
            createdAt,
            lastUsedAt: createdAt,
          })
          .returning({ id: sessions.id });
        return { ...tokensOf({ userId: user.id, sessionId: id, email }), refreshToken, user };
      });
    },

    async refresh(refreshToken, device) {
      const [live] = await db
        .update(sessions)
        .set({ ...device, lastUsedAt: new Date(now()) })
        .from(users)
        .where(
          and(
            holds(refreshToken),
            canRefresh(now()),
            eq(users.id, sessions.userId),
            isNull(users.deletedAt),
          ),
        )
        .returning({ userId: sessions.userId, sessionId: sessions.id, email: users.email });
      if (live) return tokensOf(live);

      // A phone wipes itself on `refresh_refused`, so a wrong or restored database must not say it.
      const isKnown = (await db.$count(sessions, holds(refreshToken))) > 0;
      throw new Refusal(401, isKnown ? 'refresh_refused' : 'refresh_unknown');
    },

    /** Takes either of a session's lasting tokens. Tells whether that ended one. */
    async close(tokens) {
      const condition = isEndedBy(tokens);
      const rows = condition ? await revoke(db, condition) : [];
      noteRevoked(rows);
      return rows.length > 0;
    },

    /** Ends one of a user's sessions. Tells whether they have, or had, such a session. */
    async revokeOne(userId, sessionId) {
      const isIt = and(eq(sessions.id, sessionId), eq(sessions.userId, userId));
      noteRevoked(await revoke(db, isIt));
      return (await db.$count(sessions, isIt)) > 0;
    },

    /** Revokes within a transaction. Call what it returns after the commit. */
    async revokeAllOf(tx, userId) {
      const rows = await revoke(tx, eq(sessions.userId, userId));
      return () => noteRevoked(rows);
    },

    /** Learns what was revoked by other servers, or before this one started. */
    async loadRevocations() {
      const since = now() - REVOCATION_MEMORY_MS;
      for (const [id, revokedAt] of revokedAtById) if (revokedAt <= since) revokedAtById.delete(id);
      noteRevoked(
        await db
          .select(revocation)
          .from(sessions)
          .where(gt(sessions.revokedAt, new Date(since))),
      );
    },

    onRevoked: (listener) => listeners.push(listener),
  };
}
