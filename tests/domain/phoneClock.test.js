import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  contactAfter,
  readClock,
  stampOf,
  timeStamped,
  UNREAD_CLOCK,
  withServerTime,
} from '@freight/domain/time/phoneClock';
import fc from 'fast-check';

const MINUTE = 60_000;
const RESET_MS = 4000 * 24 * 60 * MINUTE;

const span = fc.integer({ min: 1, max: 300 }).map((count) => count * 5 * MINUTE);
const event = (kind, ms) => fc.record({ kind: fc.constant(kind), ms });
const change = event(
  'change',
  fc.oneof(
    span,
    span.map((ms) => -ms),
  ),
);
const [work, sleep, reboot] = ['work', 'sleep', 'reboot'].map((kind) => event(kind, span));

/** Taps after each event of a spell with no signal, and gives each tap's `error` and `isDoubtful`. */
function tapThrough(events) {
  let [now, aheadMs, uptime] = [Date.UTC(2027, 0), 10 * MINUTE, MINUTE];
  let clock = withServerTime(readClock(UNREAD_CLOCK, now + aheadMs, uptime), now);
  const taps = events.map(({ kind, ms }) => {
    if (kind === 'change') aheadMs += ms;
    else now += ms;
    if (kind === 'work') uptime += ms;
    if (kind === 'reboot' || kind === 'reset') uptime = 0;
    if (kind === 'reset') aheadMs -= RESET_MS;
    clock = readClock(clock, (now += 1000) + aheadMs, (uptime += 1000));
    return { trueTime: now, shown: clock.shown, stamp: stampOf(clock) };
  });
  const { contact } = withServerTime(clock, now);
  return taps.map(({ trueTime, shown, stamp }) => {
    const { at, isDoubtful } = timeStamped(shown, stamp, contact);
    return { error: Math.abs(at - trueTime), isDoubtful };
  });
}

const holds = (events, check) =>
  fc.assert(
    fc.property(events, (story) =>
      assert.deepEqual(
        tapThrough(story).filter((tap) => !check(tap)),
        [],
      ),
    ),
    { seed: 14, numRuns: 1000 },
  );
const isSureAndTrue = ({ error, isDoubtful }) => error < MINUTE && !isDoubtful;

test('a phone that stays awake knows true time through any changes of its clock', () =>
  holds(fc.array(fc.oneof(work, change)), isSureAndTrue));

test('sleeps and reboots alone make no time doubtful', () =>
  holds(fc.array(fc.oneof(work, sleep, reboot)), isSureAndTrue));

test('with sleeps, reboots and a change of the clock, a time is true or doubtful', () => {
  const rest = fc.array(fc.oneof(work, sleep, reboot));
  const story = fc.tuple(rest, change, rest).map((parts) => parts.flat());
  holds(story, ({ error, isDoubtful }) => error < MINUTE || isDoubtful);
});

test('after a flat battery has reset the clock, the hours that the phone was off are not lost', () => {
  const putRight = event('change', fc.constant(RESET_MS));
  const storyWith = (rest) =>
    fc.tuple(rest, event('reset', span), rest, putRight, rest).map((parts) => parts.flat());
  holds(storyWith(fc.array(work)), ({ error }) => error < MINUTE);
  holds(
    storyWith(fc.array(fc.oneof(work, sleep))),
    ({ error, isDoubtful }) => error < MINUTE || isDoubtful,
  );
});

test('a tap that waits through a second change of the clock goes by the first contact after it', () => {
  const minutes = (count) => count * 60_000;
  const read = (clock, shown, uptime) => readClock(clock, minutes(shown), minutes(uptime));
  const atTap = read(withServerTime(read(UNREAD_CLOCK, 100, 0), minutes(100)), 111, 1);
  const answered = withServerTime(read(atTap, 116, 6), minutes(106));
  const afterSleepAndChange = withServerTime(read(answered, 9000, 7), minutes(126));

  const stamp = stampOf(atTap);
  assert.deepEqual(timeStamped(minutes(111), stamp, contactAfter(stamp, afterSleepAndChange)), {
    at: minutes(101),
    isDoubtful: false,
  });
});
