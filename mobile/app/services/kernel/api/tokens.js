import { NoAnswer, Refusal, SessionClosed } from '../errors.js';

const SESSION_ENDINGS = ['refresh_refused', 'refresh_unknown'];

/**
 * The session's tokens. Only the server's word, or tokens that are really absent, call `onEnded`:
 * a locked keychain or a bad connection is a reason to try later.
 */
export function createTokens({ secrets, send, log, identify, memory, onEnded }) {
  let tokens = null;
  let refreshing = null;

  function end(reason) {
    onEnded(reason);
    return new SessionClosed();
  }

  async function load() {
    if (tokens) return tokens;
    const stored = await secrets.read().catch((cause) => {
      log.error('tokens/read', cause);
      throw new NoAnswer({ cause });
    });
    if (!stored) throw end('refresh_unknown');
    tokens ??= stored;
    return tokens;
  }

  async function refresh() {
    const { refreshToken } = tokens;
    const data = { refreshToken, device: identify(), heardAt: memory.heardAt() };
    try {
      const reply = await send({ method: 'post', url: '/auth/refresh', data });
      if (reply.forgotten) await memory.squareWith(reply.forgotten);
      tokens = { refreshToken, accessToken: reply.accessToken, signOutToken: reply.signOutToken };
    } catch (error) {
      if (SESSION_ENDINGS.includes(error.code)) throw end(error.code);
      throw error instanceof Refusal ? new NoAnswer({ cause: error }) : error;
    }
    // Unsaved, the new token costs only one more refresh at the next start.
    await secrets.write(tokens).catch(log.noting('tokens/save'));
    return tokens.accessToken;
  }

  return {
    accessToken: async () => (await load()).accessToken,
    /** A token newer than the one that was refused. Callers share one refresh. */
    async replace(refusedToken) {
      if (tokens.accessToken !== refusedToken) return tokens.accessToken;
      refreshing ??= refresh().finally(() => (refreshing = null));
      return refreshing;
    },
  };
}
