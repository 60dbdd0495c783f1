import { destinationOf, metresBetween, originOf } from '@freight/domain/distance';

import { selectRegion } from '../../kernel/session/slice.js';
import { selectTrackedTrip } from './selectors.js';

const SPEED_MPS = 70 / 3.6;
const APPROACH_DEGREES = 0.1;
const APPROACH_TICKS = 15;
const ROUTE_TICKS = 90;
const PARKED_MS = 60_000;

/** The point that far along the straight line to `target`, or the target if it is nearer. */
export function stepTowards(from, target, metres) {
  const share = Math.min(1, metres / metresBetween(from, target));
  return {
    lat: from.lat + (target.lat - from.lat) * share,
    lng: from.lng + (target.lng - from.lng) * share,
  };
}

// Its clock runs ahead of the real one, since the server believes no truck above 200 km/h.
function nextFix({ status, offer }, last, now) {
  const origin = originOf(offer);
  const yard = { lat: origin.lat - APPROACH_DEGREES, lng: origin.lng };
  const [start, target, ticks] =
    status === 'in_transit'
      ? [origin, destinationOf(offer), ROUTE_TICKS]
      : [yard, origin, APPROACH_TICKS];
  if (!last) return { ...start, time: now };

  const stepM = Math.max(250, metresBetween(start, target) / ticks);
  const place = stepTowards(last, target, stepM);
  const drivenMs = (metresBetween(last, place) / SPEED_MPS) * 1000;
  return { ...place, time: Math.max(now, last.time + Math.max(drivenMs, PARKED_MS)) };
}

/** On a demo server only: made-up fixes, marked as mocked, in place of the device's. */
export function startSimulation({ device, config, scope, store }, { logbook, follower, take }) {
  let timer = null;
  let lastFixAt = 0;

  async function tick() {
    const trip = selectTrackedTrip(store.getState());
    const log = trip && logbook.get(trip.id);
    if (!log?.isSimulated) return;
    const fix = nextFix(trip, log.lastPing, device.now());
    const isParked = log.lastPing && metresBetween(log.lastPing, fix) < 1;
    if (isParked && device.now() - lastFixAt < PARKED_MS) return;
    lastFixAt = device.now();
    await take([{ ...fix, accuracyM: 5, mocked: true }]);
  }

  const run = () => (timer ??= setInterval(tick, config.timing.simulationTick));
  scope.onClose(() => clearInterval(timer));
  if (logbook.list().some((log) => log.isSimulated)) run();

  return async function simulate(serviceId) {
    if (!selectRegion(store.getState()).testSignIn) return;
    // The drive begins by the pickup, wherever the desk is.
    await logbook.change(serviceId, () => ({ isSimulated: true, lastPing: null }));
    follower.align();
    run();
  };
}
