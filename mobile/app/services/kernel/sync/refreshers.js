import { explain, Refusal } from '../errors.js';
import { loadChanged } from './slice.js';

/** Named fetches of server state. One that is asked for is retried until the server answers. */
export function createRefreshers({ lanes, dispatch }) {
  const refreshers = new Map();
  // The stamps that each was last asked for under. They were read first, so its data is no older.
  const held = new Map();

  const request = (name) => refreshers.get(name).request();

  return {
    /**
     * `fetchAndSave` runs on `request(name)`, and on a connect or foreground when one of `topics()`
     * has changed. Without `topics` it always runs then, so it should mostly have nothing to ask.
     */
    define(name, fetchAndSave, topics) {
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
          if (!(error instanceof Refusal)) {
            isStale = true;
            throw error;
          }
          held.delete(name);
        }
        return false;
      });
      function markStale() {
        isStale = true;
        return lane.hurry();
      }
      refreshers.set(name, { topics, request: markStale });
    },
    /** Resolves when the attempt has ended; `selectLoad` says how. */
    request,
    requestAll: () => Promise.all([...refreshers.keys()].map(request)),
    /** Asks for those that have never been compared with the server's stamps. */
    requestUnstamped() {
      for (const name of refreshers.keys()) if (!held.has(name)) request(name);
    },
    requestChanged(stamps) {
      for (const [name, { topics }] of refreshers) {
        const stamp = topics && String(topics().map((topic) => stamps[topic]));
        if (topics && held.get(name) === stamp) continue;
        held.set(name, stamp);
        request(name);
      }
    },
    /** Has it run at the next comparison, whatever the stamps say. */
    expire: (name) => void held.delete(name),
  };
}
