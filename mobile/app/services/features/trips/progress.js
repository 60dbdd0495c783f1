import { isActive, loadingMinutes } from '@freight/domain/tripFlow';
import { historyOf } from '@freight/domain/tripHistory';
import { TRIP_ORDER } from '@freight/domain/vocabulary';

/**
 * A trip's history, and then the steps ahead. A step's row has `status` and a `state` of done,
 * current or ahead; the loading row also has its `minutes`.
 */
export function timelineOf(trip, now) {
  const { status, events } = trip;
  const stepRow = (event) => ({
    status: event.status,
    event,
    state: isActive(status) && event.status === status ? 'current' : 'done',
    minutes: event.status === 'loading' ? loadingMinutes(events, now) : null,
  });
  const ahead = isActive(status) ? TRIP_ORDER.slice(TRIP_ORDER.indexOf(status) + 1) : [];
  return [
    ...historyOf(trip).map((row) => (row.event ? stepRow(row.event) : row)),
    ...ahead.map((next) => ({ status: next, state: 'ahead' })),
  ];
}

/** A record stored before changes were acknowledged does not say, and then a running trip's count. */
export const unacknowledgedChanges = ({ changes, endedAt }) =>
  changes.filter(({ awaitsDriver = !endedAt }) => awaitsDriver);

/** Whether a photo was lost from the phone or refused, and waits for the driver. */
export const hasStuckPhoto = (trip) => trip.photos.some((photo) => photo.refusal);
