// When a person is reminded that a document runs out.
import { regionDateTime } from './region.js';
import { daysBetween } from './text/times.js';
import { DAY_MS } from './time/units.js';

export const REMINDER_DAYS = [30, 7];
const REMINDER_TIME = '09:00';

const VEHICLE_DOCUMENTS = ['insurance', 'roadworthiness'];

/** What a person can renew, as `{document, recordId, plate?, expiry}`. Only an owner edits a vehicle. */
export function renewableBy(profile, vehicles) {
  const ofVehicle = (vehicle) =>
    VEHICLE_DOCUMENTS.map((document) => ({
      document,
      recordId: vehicle.id,
      plate: vehicle.plate,
      expiry: vehicle[`${document}Expiry`],
    }));
  return [
    { document: 'licence', recordId: profile.id, expiry: profile.licenceExpiry },
    ...vehicles.filter(({ ownerId }) => ownerId === profile.id).flatMap(ofVehicle),
  ].filter(({ expiry }) => expiry);
}

/**
 * The reminders of documents that are still valid, soonest first. Each adds to its document an `id`
 * and `inMs`, which is not above zero once it is due. Of those that are due, only the last counts.
 */
export function remindersOf(documents, now, region) {
  const wallClock = regionDateTime(now, region);
  const today = wallClock.slice(0, 10);
  const untilTodays = Date.parse(`${today}T${REMINDER_TIME}Z`) - Date.parse(`${wallClock}Z`);
  return documents
    .filter(({ expiry }) => expiry >= today)
    .flatMap((renewable) => {
      const { document, recordId, expiry } = renewable;
      return REMINDER_DAYS.map((days) => ({
        ...renewable,
        id: `${document}:${recordId}:${expiry}:${days}`,
        inMs: (daysBetween(today, expiry) - days) * DAY_MS + untilTodays,
      })).filter((_, index, all) => !(all[index + 1]?.inMs <= 0));
    })
    .sort((a, b) => a.inMs - b.inMs);
}
