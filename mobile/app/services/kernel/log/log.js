import { Mutex } from 'async-mutex';

import { isBug, NotSaved } from '../errors.js';
import { describeError } from './describeError.js';

const KEY = 'log';
const EMPTY = { lines: [], spent: null };
const REPEAT_MS = 3_600_000;
// Of each kind, so that a day of starts cannot push a crash out.
const LINES_KEPT = 30;
const SAME_EVENT = ['kind', 'source', 'summary', 'appVersion'];

/** Whether a repeat of the line's event would still be counted on it. */
export const isCounting = (line, now) => Math.abs(now - Date.parse(line.firstAt)) < REPEAT_MS;

/**
 * What went wrong on this phone, and when the system started it. It is kept in the cache, so that
 * it can tell of a database that does not open. Writing to it never fails.
 *
 * A `source` is a fixed name for the place in the code, and never holds data.
 */
export function createLog({ device, config }) {
  const turns = new Mutex();
  const listeners = new Set();
  let book = EMPTY;
  let loading = null;
  let nextSave = null;

  // The log has nowhere to tell of its own storage's failures, and goes on in memory.
  const load = () =>
    (loading ??= device.cache.read(KEY).then(
      (stored) => (book = stored ?? EMPTY),
      () => {},
    ));

  /** Resolves to whether the change is on disk. A burst of changes shares one write. */
  async function change(changesTo) {
    await load();
    book = { ...book, ...changesTo(book) };
    return (nextSave ??= turns.runExclusive(() => {
      nextSave = null;
      return device.cache.write(KEY, book).then(
        () => true,
        () => false,
      );
    }));
  }

  function withEvent(lines, event) {
    const now = device.now();
    const at = new Date(now).toISOString();
    const same = lines.find(
      (line) => isCounting(line, now) && SAME_EVENT.every((key) => line[key] === event[key]),
    );
    const line = same ?? { id: device.uuid(), ...event, firstAt: at, count: 0, sentCount: 0 };
    const others = lines.filter((other) => other !== same);
    const oldest = others.filter(({ kind }) => kind === event.kind)[LINES_KEPT - 1];
    return [
      { ...line, lastAt: at, count: line.count + 1 },
      ...others.filter((other) => other !== oldest),
    ];
  }

  async function add(details) {
    const event = { ...details, appVersion: config.version };
    await change(({ lines }) => ({ lines: withEvent(lines, event) }));
    for (const listener of listeners) listener();
  }

  /** Keeps bugs and storage failures. An outage or a refusal is part of a normal day. */
  async function error(source, thrown, kind = 'error') {
    if (thrown instanceof NotSaved) await error(source, thrown.cause, kind);
    else if (isBug(thrown)) await add({ kind, source, ...describeError(thrown) });
  }

  return {
    error,
    /** A `catch` handler for work that the caller can do without. It gives `fallback`. */
    noting: (source, fallback) => (thrown) => {
      error(source, thrown);
      return fallback;
    },
    /** The same callback, whose failure is logged and does not reach its caller. */
    shielded: (source, callback) => () => {
      try {
        callback();
      } catch (thrown) {
        error(source, thrown);
      }
    },
    started: (source) => add({ kind: 'start', source }),

    /** `{lines, spent}`: the lines, newest first, and what their sender notes of its own costs. */
    read: () => load().then(() => book),
    change,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Call before the cache is wiped. */
    async forget() {
      await load();
      book = EMPTY;
      await turns.waitForUnlock();
    },
  };
}
