import { explain, Refusal } from '../errors.js';
import { loadChanged } from './slice.js';

/** Named fetches of server state. One that is asked for is retried until the server answers. */
export function createRefreshers({ lanes, dispatch }) {
  const requests = new Map();

  return {
    /** `fetchAndSave` runs on every connect and foreground, and on `request(name)`. */
    define(name, fetchAndSave) {
      let isStale = false;
      const lane = lanes.open(`refresh/${name}`, async () => {
        if (!isStale) return false;
        isStale = false;
        dispatch(loadChanged({ name, loading: true }));
        try {
          await fetchAndSave();
          dispatch(loadChanged({ name, loading: false, loaded: true, error: null }));
        } catch (error) {
          dispatch(loadChanged({ name, loading: false, error: explain(error) }));
          if (error instanceof Refusal) return false;
          isStale = true;
          throw error;
        }
        return false;
      });
      requests.set(name, () => {
        isStale = true;
        return lane.hurry();
      });
    },
    /** Resolves when the attempt has ended; `selectLoad` says how. */
    request: (name) => requests.get(name)(),
    requestAll: () => Promise.all([...requests.values()].map((request) => request())),
  };
}
