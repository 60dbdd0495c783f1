import { metresBetween } from '@freight/domain/distance';
import { stopFor } from '@freight/domain/stops';

import { selectRegion } from '../../kernel/session/slice.js';
import { isSimulated, selectTrackedTrip } from './selectors.js';
import { simulationChanged } from './slice.js';

const SPEED_MPS = 70 / 3.6;
const APPROACH_DEGREES = 0.1;
const APPROACH_TICKS = 15;
const ROUTE_TICKS = 90;
// Longer steps would be gaps in the track.
const STEP_M = { least: 250, most: 5000 };
const ON_THE_ROAD_M = 100;
const PARKED_MS = 60_000;

/** The point that far along the straight line to `target`, or the target if it is nearer. */
export function stepTowards(from, target, metres) {
  const share = Math.min(1, metres / metresBetween(from, target));
  return {
    lat: from.lat + (target.lat - from.lat) * share,
    lng: from.lng + (target.lng - from.lng) * share,
  };
}

/** The end of the road's stretch that the truck is on, or else the road's start. */
function nextBend(road, at) {
  const detoursM = road
    .slice(1)
    .map(
      (bend, index) =>
        metresBetween(road[index], at) + metresBetween(at, bend) - metresBetween(road[index], bend),
    );
  return road[detoursM.findLastIndex((metres) => metres <= ON_THE_ROAD_M) + 1];
}

// Its clock runs ahead of the real one, since the server believes no truck above 200 km/h.
function nextFix({ status, offer, road }, last, now) {
  const origin = stopFor(offer, 'pickup').point;
  const yard = { lat: origin.lat - APPROACH_DEGREES, lng: origin.lng };
  const bends = road?.line?.map(([lat, lng]) => ({ lat, lng })) ?? [];
  const [way, ticks] =
    status === 'in_transit'
      ? [[origin, ...bends, stopFor(offer, 'delivery').point], ROUTE_TICKS]
      : [[yard, origin], APPROACH_TICKS];
  if (!last) return { ...way[0], time: now };

  const evenM = metresBetween(way[0], way.at(-1)) / ticks;
  const stepM = Math.min(STEP_M.most, Math.max(STEP_M.least, evenM));
  const place = stepTowards(last, nextBend(way, last), stepM);
  const drivenMs = (metresBetween(last, place) / SPEED_MPS) * 1000;
  return { ...place, time: Math.max(now, last.time + Math.max(drivenMs, PARKED_MS)) };
}

/**
 * On a demo server only: made-up fixes, marked as mocked, in place of the device's. They go on until
 * they are stopped or the app is.
 */
export function createSimulation(
  { device, clock, config, scope, store },
  { logbook, follower, take },
) {
  let timer = null;
  let lastFixAt = 0;

  async function tick() {
    const trip = selectTrackedTrip(store.getState());
    if (!trip || !isSimulated(store.getState(), trip.id)) return;
    const { lastPing } = logbook.get(trip.id);
    // A first drive begins by the pickup, wherever the desk is.
    const last = lastPing?.mocked ? lastPing : null;
    const fix = nextFix(trip, last, clock.now());
    const isParked = last && metresBetween(last, fix) < 1;
    if (isParked && device.now() - lastFixAt < PARKED_MS) return;
    lastFixAt = device.now();
    await take([{ ...fix, accuracyM: 5, mocked: true }]);
  }

  function switchTo(serviceId) {
    clearInterval(timer);
    if (serviceId) timer = setInterval(tick, config.timing.simulationTick);
    store.dispatch(simulationChanged(serviceId));
    return follower.align();
  }
  scope.onClose(() => clearInterval(timer));

  return {
    async simulate(serviceId) {
      if (selectRegion(store.getState()).testSignIn) await switchTo(serviceId);
    },
    stopSimulating: () => switchTo(null),
  };
}
