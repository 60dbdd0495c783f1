import { isPingDue } from '@freight/domain/tracking/sampling';

import { describeLog, goingOnFrom, withPoint } from './ownTrack.js';
import { selectTrackedTrip, startedAtOf } from './selectors.js';
import { fixArrived } from './slice.js';

const WORTH_ADOPTING_KM = 0.2;

const degrees = (angle) => Number(angle.toFixed(6));
// Phones report a negative speed or accuracy when they do not know it.
const measured = (value, scale = 1) =>
  value != null && value >= 0 ? Math.round(value * scale) : undefined;

export const isUsable = ({ lat, lng, time }) =>
  [lat, lng, time].every(Number.isFinite) && !Number.isNaN(new Date(time).getTime());

const cleaned = (fix) => ({
  lat: degrees(fix.lat),
  lng: degrees(fix.lng),
  time: Math.round(fix.time),
  recordedAt: new Date(Math.round(fix.shown)).toISOString(),
  stamp: fix.stamp,
  speedKmh: measured(fix.speedMps, 3.6),
  accuracyM: measured(fix.accuracyM),
  mocked: fix.mocked || undefined,
});

const withPing = (log, { lat, lng, time, accuracyM, mocked }) => ({
  ...log,
  ...withPoint(log, { lat, lng, time, accuracyM }),
  lastPing: { lat, lng, time, mocked },
  waiting: log.waiting + 1,
});

/** Turns the device's fixes into saved pings. Deliveries may overlap, repeat or be out of order. */
export function createRecorder({ device, clock, db, store }, logbook) {
  let newestSeen = null;

  // A first fix from before the Start is the system's cached one, and is nobody's business. If such
  // fixes keep coming, they are live, and it is the Start that was dated ahead.
  function ofThisTrip(fixes, trip, log) {
    const startedAt = startedAtOf(trip);
    const previous = newestSeen?.serviceId === trip.id ? newestSeen.time : Infinity;
    newestSeen = { serviceId: trip.id, time: fixes.at(-1).time };
    if (log.lastPing) return fixes;
    return fixes.filter(({ time }) => time >= startedAt || time > previous);
  }

  async function save(tx, given) {
    const trip = selectTrackedTrip(store.getState());
    if (!trip) return;
    const now = clock.now();
    const before = logbook.get(trip.id);
    const fixes = ofThisTrip(given, trip, before);
    let log = before;
    for (const fix of fixes) {
      if (!isPingDue(log.lastPing, fix, now)) continue;
      const { time, ...fields } = fix;
      const ping = { id: device.uuid(), ...fields };
      const row = [trip.id, JSON.stringify(ping)];
      await tx.run('INSERT INTO pings (serviceId, body) VALUES (?, ?)', row);
      log = withPing(log, fix);
    }
    if (log !== before) {
      await logbook.put(tx, log);
      await clock.keep(tx);
    }
    const newest = fixes.at(-1)?.time;
    if (newest >= log.lastPing?.time) {
      tx.afterCommit(() => store.dispatch(fixArrived(Math.min(newest, now))));
    }
  }

  return {
    /** Takes usable fixes, as the clock has marked them. */
    async record(fixes) {
      const usable = fixes.map(cleaned);
      usable.sort((a, b) => a.time - b.time);
      if (usable.length > 0) await db.transaction((tx) => save(tx, usable));
    },

    /** After a change of phone in mid-trip, the server knows of more road than this log does. */
    adopt: (serviceId, served) =>
      logbook.change(serviceId, (log) =>
        served.distanceKm >= describeLog(log).distanceKm + WORTH_ADOPTING_KM
          ? goingOnFrom(served)
          : {},
      ),
  };
}
