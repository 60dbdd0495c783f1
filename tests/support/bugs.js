import { FEATURES } from '../../mobile/app/services/features/index.js';

/**
 * Gives the app bugs, for the phones that start during the test `t`. While the returned map has a
 * key such as `trip.step confirm` or `post /pings`, that call throws a TypeError whenever the key's
 * function says so of its arguments.
 */
export function plantBugs(t) {
  const bugs = new Map();
  const buggy =
    (keyOf, work) =>
    (...details) => {
      if (bugs.get(keyOf(...details))?.(...details)) return details.missing.status;
      return work?.(...details);
    };

  FEATURES.unshift({
    name: 'bugs',
    start({ outbox, api }) {
      const { define } = outbox;
      outbox.define = (type, handler) => {
        const parts = ['send', 'confirm', 'mustWait', 'onRefused'].map((part) => [
          part,
          buggy(() => `${type} ${part}`, handler[part]),
        ]);
        define(type, { ...handler, ...Object.fromEntries(parts) });
      };
      for (const verb of ['get', 'post']) {
        api[verb] = buggy((url) => `${verb} ${url.slice(url.lastIndexOf('/'))}`, api[verb]);
      }
    },
  });
  t.after(() => FEATURES.shift());
  return bugs;
}
