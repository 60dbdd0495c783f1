import { NoAnswer } from '../errors.js';
import { claimsOf } from './claimsOf.js';

const EXPIRY_MARGIN_MS = 60_000;

/** The server's routes as the signed-in user: the bearer token, and one refresh on a 401. */
export function createApi({ send, tokens, memory, now }) {
  const sendWith = (token, request) =>
    send({
      ...request,
      headers: { Authorization: `Bearer ${token}`, 'Heard-At': memory.heardAt() },
    });

  async function request(options) {
    const assertNoLoss = memory.watch();
    const token = await tokens.accessToken();
    try {
      return await sendWith(token, options);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    const renewed = await tokens.replace(token);
    if (options.method) assertNoLoss();
    // A second 401 says nothing about the request itself, so it must not count as its refusal.
    return sendWith(renewed, options).catch((error) => {
      throw error.status === 401 ? new NoAnswer({ cause: error }) : error;
    });
  }

  const get = (url, params) => request({ url, params });

  return {
    request,
    get,
    post: (url, data = {}) => request({ method: 'post', url, data }),
    patch: (url, data) => request({ method: 'patch', url, data }),
    put: (url, data) => request({ method: 'put', url, data }),
    delete: (url) => request({ method: 'delete', url }),
    /** The sign-in by which the server knows this phone. */
    sessionId: async () => claimsOf(await tokens.accessToken()).sid,
    /** For before an upload, which a phone sends whole before it reads a 401. */
    async renewExpiredToken() {
      const token = await tokens.accessToken();
      if (claimsOf(token).exp * 1000 < now() + EXPIRY_MARGIN_MS) await tokens.replace(token);
    },
    async getAll(url, params) {
      const items = [];
      let cursor;
      do {
        const page = await get(url, { ...params, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}
