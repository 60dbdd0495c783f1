import {
  contactAfter,
  isAnchored,
  isByPhonesClock,
  offsetsOf,
  readClock,
  stampOf,
  timeStamped,
  UNREAD_CLOCK,
  withServerTime,
} from '@freight/domain/time/phoneClock';
import { runsOf } from '@freight/domain/time/runs';

import { NoAnswer } from '../errors.js';
import { selectClock } from './selectors.js';

// An answer that took longer says too little about when it was written.
const PROMPT_ANSWER_MS = 30_000;

/**
 * True time, as far as this phone can know it. What is saved with a time gets a stamp, which
 * `settle` turns into the true time when it is sent. `askServer` makes any request.
 */
export function openClock({ device, db, store, records, log, askServer }) {
  let clock = selectClock(store.getState()) ?? UNREAD_CLOCK;
  let isDateWithheld = false;

  const keep = (tx) => records.put(tx, 'clock', { ...clock, id: 'own' });

  function become(next) {
    const isNews = next.era !== clock.era || next.contact !== clock.contact;
    clock = next;
    if (isNews) Promise.resolve(keep).then(db.transaction).catch(log.noting('clock/save'));
    return clock;
  }

  const read = () => become(readClock(clock, device.now(), device.uptime()));
  const stampNow = () => ({ ...stampOf(read()), likeliest: offsetsOf(clock).likeliest });

  return {
    now: () => read().shown + offsetsOf(clock).likeliest,

    /** `{shownAt, stamp}` of this moment. Call `keep` in the transaction that saves them. */
    mark() {
      const stamp = stampNow();
      return { shownAt: new Date(clock.shown).toISOString(), stamp };
    },
    keep,

    /** Fixes that have just come, with their likeliest true `time`. One on GPS time needs no stamp. */
    markFixes(fixes) {
      const ofNow = stampNow();
      return runsOf(fixes, 'time').flatMap((run) => {
        const stamp = isByPhonesClock(clock, run.at(-1).time) ? ofNow : null;
        const offset = stamp?.likeliest ?? 0;
        return run.map((fix) => ({ ...fix, shown: fix.time, time: fix.time + offset, stamp }));
      });
    },

    /** `{at, isDoubtful}` to send with a stamped instant. Without them, the server does its best. */
    async settle(shownAt, stamp) {
      if (!stamp) return {};
      const isKnown = () => isAnchored(stamp) || isAnchored(read());
      if (!isKnown() && !isDateWithheld) await askServer();
      if (!isKnown() && isDateWithheld) return {};
      if (!isKnown()) throw new NoAnswer();
      const { at, isDoubtful } = timeStamped(
        Date.parse(shownAt),
        stamp,
        stamp.after ?? contactAfter(stamp, clock),
      );
      return { at: new Date(at).toISOString(), isDoubtful: isDoubtful || undefined };
    },

    /** A stamp that has been settled, made to give the same time however much later. */
    pin: (stamp) => ({ after: contactAfter(stamp, clock), ...stamp }),

    /** Call as a request leaves. What it returns takes the `Date` header of the answer. */
    awaitServerTime() {
      const asked = read();
      return (date) => {
        const { era, shown } = read();
        isDateWithheld = Number.isNaN(Date.parse(date));
        if (isDateWithheld || era !== asked.era || shown - asked.shown > PROMPT_ANSWER_MS) return;
        // The header drops its milliseconds.
        become(withServerTime(clock, Date.parse(date) + 500));
      };
    },
  };
}
