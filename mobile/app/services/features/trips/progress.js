import { atOf } from '@freight/domain/time/trueTime';
import { isActive, loadingMinutes } from '@freight/domain/tripFlow';
import { TRIP_ORDER } from '@freight/domain/vocabulary';

/**
 * A trip's story, oldest first. A row is `{change}`, or `{status, event, state}` with a `state` of
 * done, current or ahead; the loading row also has its `minutes`.
 */
export function timelineOf({ status, events, changes }, now) {
  const happened = events.map((event) => ({
    status: event.status,
    event,
    state: isActive(status) && event.status === status ? 'current' : 'done',
    minutes: event.status === 'loading' ? loadingMinutes(events, now) : null,
  }));
  const ahead = isActive(status) ? TRIP_ORDER.slice(TRIP_ORDER.indexOf(status) + 1) : [];

  // A change follows the last step before it.
  const stepBefore = ({ occurredAt }) =>
    events.findLast((event) => Date.parse(atOf(event)) <= Date.parse(occurredAt)) ?? events[0];
  const withChanges = (row) => [
    row,
    ...changes.filter((change) => stepBefore(change) === row.event).map((change) => ({ change })),
  ];
  return [
    ...happened.flatMap(withChanges),
    ...ahead.map((next) => ({ status: next, state: 'ahead' })),
  ];
}

/** Whether a photo was lost from the phone or refused, and waits for the driver. */
export const hasStuckPhoto = (trip) => trip.photos.some((photo) => photo.refusal);
