import { createSigner, createVerifier } from 'fast-jwt';

export const ACCESS_TOKEN_MS = 15 * 60_000;

const REMEMBERED_TOKENS = 10_000;

/** Signed tokens that are checked without the database. */
export function createAccessTokens({ key, opsEmails, now }) {
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, by the server's one clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new Map();

  function decode(token) {
    try {
      const { sub, sid, agent, exp } = verify(token);
      const user = Object.freeze({ id: sub, sessionId: sid, isAgent: opsEmails.includes(agent) });
      if (verified.size >= REMEMBERED_TOKENS) verified.clear();
      return verified.set(token, { user, expiresAt: exp * 1000 }).get(token);
    } catch {
      return null;
    }
  }

  return {
    issue({ userId, sessionId, email }) {
      // The address, not a flag: taking it off the list also ends the tokens already issued.
      const agent = opsEmails.includes(email) ? email : undefined;
      const exp = Math.floor((now() + ACCESS_TOKEN_MS) / 1000);
      return sign({ sub: userId, sid: sessionId, agent, exp });
    },

    /** `{user, expiresAt}`, or null for a forged or expired token. */
    read(token) {
      const claims = verified.get(token) ?? decode(token);
      return claims?.expiresAt > now() ? claims : null;
    },
  };
}
