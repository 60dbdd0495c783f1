// The true times of fixes whose phone told only what its clock showed as it sent them. A fix may
// carry that clock, an earlier setting of it, or GPS time. All the fixes of a run carry the same one.
import { metresBetween, offsetBetween } from '../distance.js';
import { isPoor } from '../tracking/places.js';
import { reachIn, runsOf } from './runs.js';
import { CLOCK_SLACK_MS, isNear, spellsOf, trueTime } from './trueTime.js';

const RECENT_MS = 10 * 60_000;
const DRIVEN = { fixes: 5, metres: 1000, step: 100 };
const LEAST_SLOT_MS = 60_000;
const MOST_LANDMARKS = 40;

// What speaks for an offset, and against it.
const WEIGHTS = { freshBySendersClock: 3, joins: 2, likeOtherRuns: 1.5, recent: 1, overlaps: -4 };

function describeRun(fixes, spell, offsets) {
  const [first, last] = [fixes[0], fixes.at(-1)];
  return {
    fixes,
    first,
    last,
    spell,
    offsets,
    offset: spell.offset,
    isDoubtful: false,
    // With a larger offset, one of the fixes would have arrived before it was made.
    largestOffset: fixes.reduce((ms, fix) => Math.min(ms, fix.receivedAt - fix.shown), Infinity),
    isDriven: fixes.length >= DRIVEN.fixes && metresBetween(first, last) >= DRIVEN.metres,
  };
}

const stepMsOf = (run) => Math.round((run.last.shown - run.first.shown) / (run.fixes.length - 1));
const leadsTo = (run, next) => metresBetween(run.last, next.first) <= reachIn(CLOCK_SLACK_MS / 2);
const isAhead = (run, offset) => offset > run.largestOffset + CLOCK_SLACK_MS;

function fitWith(run, offset, other) {
  const pauseAfter = other.first.shown + other.offset - (run.last.shown + offset);
  const pauseBefore = run.first.shown + offset - (other.last.shown + other.offset);
  if (isNear(pauseAfter, 0) && leadsTo(run, other)) return WEIGHTS.joins;
  if (isNear(pauseBefore, 0) && leadsTo(other, run)) return WEIGHTS.joins;
  const overlaps = Math.max(pauseAfter, pauseBefore) < -CLOCK_SLACK_MS;
  return overlaps && run.isDriven && other.isDriven ? WEIGHTS.overlaps : 0;
}

function freshness(run, offset) {
  const age = run.largestOffset - offset;
  if (offset === run.spell.offset && isNear(age, 0)) return WEIGHTS.freshBySendersClock;
  return Math.abs(age) <= RECENT_MS ? WEIGHTS.recent : 0;
}

/** The slots of time in which the run goes on at a steady pace. */
function drivingSlots({ fixes }, slotMs) {
  const legs = fixes.slice(1).map((fix, at) => offsetBetween(fixes[at], fix));
  const steady = fixes.filter((fix, at) => {
    const [leg, next] = [legs[at - 1], legs[at]];
    if (!leg || !next || isPoor(fix)) return false;
    const metres = Math.hypot(leg.east, leg.north);
    return (
      metres >= DRIVEN.step && Math.hypot(next.east - leg.east, next.north - leg.north) < metres / 2
    );
  });
  return new Set(steady.map(({ shown }) => Math.floor(shown / slotMs)));
}

// Stale and wild positions also make runs that overlap, but only one of those drives at a time.
function driveAtOnce(run, other) {
  const slotMs = Math.max(LEAST_SLOT_MS, stepMsOf(run), stepMsOf(other));
  const slots = drivingSlots(run, slotMs);
  if (slots.size === 0) return false;
  const others = drivingSlots(other, slotMs);
  const isShared = (slot) => slots.has(slot) && others.has(slot);
  return [...slots].some((slot) => [slot, slot + 1, slot + 2].every(isShared));
}

const sharesMinutes = (run, next) =>
  fitWith(run, run.spell.offset, next) < 0 && (run.spell !== next.spell || driveAtOnce(run, next));

// A clock set back with no signal shows only in the road: it goes on from a place not yet reached.
function unseenOffsets(run, others) {
  if (!run.isDriven) return [];
  const { offset } = run.spell;
  return others
    .filter((next) => next.isDriven && leadsTo(run, next))
    .filter((next) => sharesMinutes(run, next) || isAhead(run, offset))
    .map((next) => next.first.shown + next.offset - stepMsOf(run) - run.last.shown)
    .filter((unseen) => unseen < offset - CLOCK_SLACK_MS && !isAhead(run, unseen));
}

function place(run, { others, usualOffset, notBefore }) {
  const offsets = [...run.offsets, ...unseenOffsets(run, others)];
  if (offsets.length === 1) return;

  const weigh = (offset) =>
    others.reduce((sum, other) => sum + fitWith(run, offset, other), freshness(run, offset)) +
    (offset === usualOffset ? WEIGHTS.likeOtherRuns : 0);
  const possible = offsets.filter((offset) => !isAhead(run, offset));
  const weights = possible.map(weigh);
  const most = Math.max(...weights);
  const best = possible.filter((_, index) => weights[index] === most);

  const { shown } = run.last;
  const isInTrip = (offset) => shown + offset >= notBefore - CLOCK_SLACK_MS;
  const bounds = { earliest: notBefore, latest: shown + run.largestOffset };
  run.offset = best.find(isInTrip) ?? best[0] ?? run.spell.offset;
  run.isDoubtful = !(most > 0 && best.length === 1) && trueTime(shown, best, bounds).isDoubtful;
}

/** Sets `at` and `isDoubtful` on one phone's fixes, each `{lat, lng, shown, receivedAt, clockOffset}`. */
export function timeFixes(fixes, notBefore) {
  const spells = spellsOf(fixes);
  const runs = spells.flatMap((spell, index) => {
    const neighbours = [spells[index - 1], spells[index + 1]].map((other) => other?.offset ?? 0);
    const offsets = [...new Set([spell.offset, 0, ...neighbours])];
    return runsOf(spell.items, 'shown').map((run) => describeRun(run, spell, offsets));
  });

  // Each run is placed alone, and then beside the others: twice, since those move too.
  for (const run of runs) place(run, { others: [], notBefore });
  if (runs.length > 1) {
    const longest = [...runs].sort((a, b) => b.fixes.length - a.fixes.length);
    const landmarks = longest.slice(0, MOST_LANDMARKS);
    const newestSure = new Map(
      runs.filter((run) => !run.isDoubtful).map((run) => [run.spell, run]),
    );
    // The surest go last, so that a run that is still misplaced cannot drag them along.
    const inTurn = [...runs].sort((a, b) => freshness(a, a.offset) - freshness(b, b.offset));
    for (const run of [...inTurn, ...inTurn]) {
      const model = newestSure.get(run.spell);
      const others = landmarks.filter((other) => other !== run);
      place(run, { others, usualOffset: model === run ? null : model?.offset, notBefore });
    }
  }

  for (const run of runs) {
    for (const fix of run.fixes) {
      fix.at = fix.shown + run.offset;
      fix.isDoubtful = run.isDoubtful;
    }
  }
  return { runs: runs.length };
}
