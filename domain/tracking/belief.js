// Which of the last few places the truck was really at. No fix can be judged alone: a stale one may
// be near and claim to be exact. So each place has some support, each move has a cost, and the way
// through them with the best balance is believed. `npm run bench -- tracks` shows what a weight does.
import {
  couldHaveLeftSooner,
  isImpossible,
  isLongStay,
  isSameSpot,
  isSudden,
  legBetween,
  turnBetween,
} from './places.js';
import { agree, examine } from './suspicion.js';

/** A doubt is settled, for better or worse, once more places than this hang on it. */
export const MOST_PLACES = 14;

const MOST_VOTES = 4;
const MOST_SKIPPED = 3;
const CONVINCING_PLACES = 3;

// A lone place is not worth turning back for. The newest is, since nothing has contradicted it yet.
const SUPPORT = {
  faint: 0.02,
  vote: 0.15,
  lone: 1,
  halt: 1.9,
  agreement: 2,
  newest: 2.1,
  onTheWay: 3,
  longStay: 4.8,
  longStayAtAnEnd: 6,
};
const COST = {
  toEcho: 0.7,
  turningBack: 2,
  suddenSpeed: 2.5,
  toStray: 2.5,
  changingEchoes: 3.3,
  jump: 5,
};

function supportOf(findings, isFirst, isNewest) {
  const { place, isOnTheWay, isHalt, isEcho, isFamiliar, isSource, isCopy, isSuspect } = findings;
  const votes = Math.min(place.fixes, MOST_VOTES);
  if (isLongStay(place) && (isFamiliar || !isEcho || isSource)) {
    return isFirst || isNewest ? SUPPORT.longStayAtAnEnd : SUPPORT.longStay;
  }
  // Live readings differ in their last digits, and a cached one does not.
  if (isEcho) return votes * (isCopy ? SUPPORT.faint : SUPPORT.vote);
  if (isSuspect) return SUPPORT.faint;
  if (isOnTheWay) return SUPPORT.onTheWay;
  if (isNewest) return Math.max(SUPPORT.newest, votes - SUPPORT.lone);
  if (isFirst) return votes - SUPPORT.lone / 2;
  return isHalt ? SUPPORT.halt : SUPPORT.lone;
}

function costOfDriving(way, leg, end) {
  const { place, at, isEcho, isSuspect } = end;
  let cost = 0;
  if (isSudden(way.hasStood ? 0 : (way.leg ?? leg).speed, leg.speed)) cost += COST.suddenSpeed;
  if (place.fixes > 1 && isSudden(leg.speed, 0)) cost += COST.suddenSpeed;
  // Given time, anywhere is within reach.
  if (at - way.end.at - 1 > MOST_SKIPPED) cost += COST.toStray;
  // Suspects that agree are a truck on its way, even one so slow that they echo each other.
  if (isSuspect && way.end.isSuspect && agree(way.end, end)) return cost - SUPPORT.agreement;
  if (way.end.comesBack && isEcho) cost += COST.changingEchoes;
  else if (way.end.comesBack && !isLongStay(place)) cost += COST.toStray;
  if (isEcho) cost += COST.toEcho;
  return way.leg ? cost + COST.turningBack * turnBetween(way.leg, leg) : cost;
}

// A position that stays frozen after the truck has left does not disprove the stop.
const costOfJumping = ({ place, isHalt }, end) =>
  isHalt && isLongStay(place) && couldHaveLeftSooner(place, end.place)
    ? COST.suddenSpeed
    : COST.jump;

const startAt = (end, score, leg = null) => ({
  end,
  score,
  leg,
  hasStood: end.place.fixes > 1,
  before: null,
});

/** A way has an examined place as its `end`, which it reached by `leg`. This one goes a place on. */
function extend(before, end, support) {
  const score = before.score + support;
  if (isSameSpot(before.end.place, end.place)) {
    return { end, score, leg: before.leg, hasStood: true, before };
  }
  const leg = legBetween(before.end.place, end.place);
  const hasStood = end.place.fixes > 1;
  return isImpossible(leg)
    ? { end, score: score - costOfJumping(before.end, end), leg: null, hasStood, before }
    : { end, score: score - costOfDriving(before, leg, end), leg, hasStood, before };
}

const bestOf = (ways) => ways.reduce((best, way) => (way.score > best.score ? way : best));

/**
 * Of `places`, those `believed`, and the echoes that they show to be `ghosts`. `settled` is the
 * place before them and the leg that led to it, if there is one.
 */
export function judge(settled, places) {
  const examined = examine(settled ? [settled.place, ...places] : places);
  const ways = settled ? [startAt(examined.shift(), 0, settled.leg)] : [];
  examined.forEach((end, at) => {
    const support = supportOf(end, !settled && at === 0, at === places.length - 1);
    const choices = ways.map((way) => extend(way, end, support));
    // The next turn's cost depends on the leg, so the best way so far may not stay the best.
    const unbroken = choices.filter(({ before }) => before.end.at === end.at - 1);
    if (choices.length > 0) ways.push(...new Set([bestOf(choices), bestOf(unbroken)]));
    if (!settled && (end.isEcho || !end.isSuspect)) ways.push(startAt(end, support));
  });

  const believed = [];
  for (let way = bestOf(ways); way; way = way.before) believed.unshift(way.end.place);
  if (settled) believed.shift();
  // So long with nothing to believe, it is the settled place that must be given up.
  if (believed.length === 0 && places.length > MOST_PLACES) return judge(null, places);

  const isGhost = ({ place, isEcho }) =>
    isEcho && !believed.some((other) => isSameSpot(place, other));
  const ghosts = believed.length < CONVINCING_PLACES ? [] : examined.filter(isGhost);
  return { believed, ghosts: ghosts.map(({ place }) => place) };
}
