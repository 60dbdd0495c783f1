// Whether a truck's positions bear out a stay. A fix is `{lat, lng, accuracyM, time}`.
import { kmBetween } from '../distance.js';
import { LIMITS } from '../limits.js';
import { isSameArea } from '../stops.js';
import { MINUTE_MS } from '../time/units.js';
import { PAUSE_MS } from '../tracking/places.js';

// The queue at a port or a plant starts well outside its gate.
const YARD_KM = 2;
const FIX_HOLDS_MS = LIMITS.silentMinutes * MINUTE_MS;
// A tap may be made a little before the gate, or after it.
const TAP_SLACK_MS = 15 * MINUTE_MS;

const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** Where a site has no point, its yard is wherever near its town the truck spent the stay. */
function yardOf({ point, isExact }, fixes) {
  if (isExact) return point;
  const middle = {
    lat: median(fixes.map(({ lat }) => lat)),
    lng: median(fixes.map(({ lng }) => lng)),
  };
  return isSameArea(middle, point) ? middle : point;
}

const isAt = (yard, fix) => kmBetween(fix, yard) <= YARD_KM + (fix.accuracyM ?? 0) / 1000;

/** `there` or `away` for each fix. A truck that is back within minutes never left: those fixes strayed. */
function sidesOf(fixes, yard) {
  const sides = fixes.map(() => 'away');
  let last = -1;
  for (const [index, fix] of fixes.entries()) {
    if (!isAt(yard, fix)) continue;
    sides.fill('there', fix.time - fixes[last]?.time <= PAUSE_MS ? last : index, index + 1);
    last = index;
  }
  return sides;
}

/** Two fixes that agree tell of all the time between them. Any other tells of a few minutes. */
function timeSeen(fixes, yard, from, to) {
  const sides = sidesOf(fixes, yard);
  const seen = { there: 0, away: 0 };
  for (const [index, { time }] of fixes.entries()) {
    for (const other of [index - 1, index + 1]) {
      const edge = other < index ? from : to;
      const share = fixes[other] ? Math.abs(fixes[other].time - time) / 2 : Math.abs(edge - time);
      seen[sides[index]] += sides[other] === sides[index] ? share : Math.min(share, FIX_HOLDS_MS);
    }
  }
  return seen;
}

/** Both taps may be made under a roof, with the truck seen at the gate just before and just after. */
export const evidenceSpan = (from, to) => [from - TAP_SLACK_MS, to + TAP_SLACK_MS];

const UNSEEN = { verdict: 'no_positions', minutesElsewhere: 0 };

/** `{verdict, minutesElsewhere}` for a stay, from the fixes of its `evidenceSpan`, in order. */
export function evidenceAt(stop, around, from, to) {
  if (around.length === 0) return UNSEEN;
  const isDuring = ({ time }) => time >= from && time <= to;
  const yard = yardOf(stop, around.some(isDuring) ? around.filter(isDuring) : around);
  const fixes = around
    .filter((fix) => isDuring(fix) || isAt(yard, fix))
    .map((fix) => ({ ...fix, time: Math.min(Math.max(fix.time, from), to) }));
  if (fixes.length === 0) return UNSEEN;
  const { there, away } = timeSeen(fixes, yard, from, to);
  const minutesElsewhere = Math.round(away / MINUTE_MS);
  if (away > Math.min(there, TAP_SLACK_MS)) return { verdict: 'elsewhere', minutesElsewhere };
  return { verdict: 2 * there >= to - from ? 'agrees' : 'no_positions', minutesElsewhere };
}
