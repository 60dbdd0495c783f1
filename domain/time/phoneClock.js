// What a phone can know of true time. Its clock may be changed. Its uptime cannot be, but stands
// still in deep sleep and starts again at a reboot, so it only says how long has passed at least.
import { CLOCK_SLACK_MS, isNear, steadyOffset, trueTime } from './trueTime.js';

const CONTACTS_KEPT = 8;

/**
 * The clock as last read. Within an `era` it ran without a break. Across breaks, `setBack` adds up
 * what it lost against the uptime, and `skipped` what it gained, by sleep or by being set forward.
 * `resets` counts the reboots at which it lost its time, as after a flat battery.
 * `contact` holds those four and the clock's `offset` as of the server's last answer, and
 * `earlier` the few contacts before it.
 */
export const UNREAD_CLOCK = {
  shown: 0,
  uptime: 0,
  era: null,
  setBack: 0,
  skipped: 0,
  resets: 0,
  contact: null,
  earlier: [],
};

export function readClock(clock, shown, uptime) {
  if (clock.era === null) return { ...clock, shown, uptime, era: shown };
  const hasRebooted = uptime < clock.uptime;
  const gained = shown - clock.shown - (hasRebooted ? uptime : uptime - clock.uptime);
  if (!hasRebooted && isNear(gained, 0)) return { ...clock, shown, uptime };
  return {
    ...{ shown, uptime, era: shown, contact: clock.contact, earlier: clock.earlier },
    setBack: clock.setBack + Math.max(0, -gained),
    skipped: clock.skipped + Math.max(0, gained),
    resets: clock.resets + Number(hasRebooted && gained < -CLOCK_SLACK_MS),
  };
}

/** The clock, just read, on hearing the server's time. It is the same object if that is no news. */
export function withServerTime(clock, serverTime) {
  const { shown, era, setBack, skipped, resets, contact } = clock;
  const offset = steadyOffset(serverTime - shown, contact?.offset);
  if (contact?.era === era && contact.offset === offset) return clock;
  const earlier = contact ? [...clock.earlier, contact].slice(-CONTACTS_KEPT) : [];
  return { ...clock, earlier, contact: { era, setBack, skipped, resets, offset } };
}

/** The first contact since a stamp. By a later one, the clock may have been changed again. */
export function contactAfter(stamp, { earlier, contact }) {
  const isSince = ({ era, setBack, skipped }) =>
    era !== stamp.contact?.era && setBack >= stamp.setBack && skipped >= stamp.skipped;
  return earlier.find(isSince) ?? contact;
}

/** What to keep beside a time that the clock showed, for `timeStamped`. */
export const stampOf = ({ era, setBack, skipped, resets, contact }) => ({
  era,
  setBack,
  skipped,
  resets,
  contact,
});

// The offset at a stamp, carried from a contact: if all that was skipped was sleep, and if none was.
const ifAsleep = (stamp, contact) => contact.offset + stamp.setBack - contact.setBack;
const ifAwake = (stamp, contact) => ifAsleep(stamp, contact) - (stamp.skipped - contact.skipped);

/** The clock's likeliest offset, and the least that it can be. */
export function offsetsOf(clock) {
  const { contact } = clock;
  if (!contact) return { likeliest: 0, least: 0 };
  const least = ifAwake(clock, contact);
  if (contact.era !== clock.era && isNear(least, 0)) return { likeliest: 0, least };
  const isAsBefore = contact.offset >= least - CLOCK_SLACK_MS;
  return { likeliest: isAsBefore ? contact.offset : ifAsleep(clock, contact), least };
}

/** Whether a fix that has just come carries this clock's time, as opposed to the satellites'. */
export function isByPhonesClock(clock, fixTime) {
  const lead = fixTime - clock.shown;
  const { least, likeliest } = offsetsOf(clock);
  return isNear(lead, 0) || Math.abs(lead) < Math.max(least - lead, lead - likeliest);
}

/** Whether the stamp's time is known without hearing from the server again. */
export const isAnchored = ({ era, contact }) => era === contact?.era;

/** The clock's offset, unless it may have been put right since that was measured. */
export function knownOffset(clock) {
  const { likeliest, least } = offsetsOf(clock);
  return isAnchored(clock) || least > CLOCK_SLACK_MS ? likeliest : 0;
}

/** `{at, isDoubtful}` of a stamped time. Unless it is anchored, `after` is a contact made since. */
export function timeStamped(shown, stamp, after) {
  const before = stamp.contact;
  const unbroken = [before, after].find((contact) => contact?.era === stamp.era);
  if (unbroken) return { at: shown + unbroken.offset, isDoubtful: false };

  const most = ifAwake(stamp, after);
  const least = before ? ifAwake(stamp, before) : -Infinity;
  const bounds = { earliest: shown + least, latest: shown + most };
  if (isNear(least, most)) return trueTime(shown, [steadyOffset(most, before.offset)], bounds);
  // Nothing measured how long the phone was off, so the contact before it is only a bound.
  if (stamp.resets > before?.resets) {
    return { at: trueTime(shown, [ifAsleep(stamp, after), most], bounds).at, isDoubtful: true };
  }
  const offsets = [before ?? after, after].map((contact) => ifAsleep(stamp, contact));
  const { at, isDoubtful } = trueTime(shown, offsets, bounds);
  return { at, isDoubtful: isDoubtful || !before };
}
