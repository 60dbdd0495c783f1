import { recordNotification } from '../notifications/record.js';

/** Notifies about a trip, with enough of it to word the notification without loading it. */
export function notifyAboutTrip(tx, context, trip, { userIds, kind, data }) {
  const { originCity, destCity, number } = trip.terms;
  return recordNotification(tx, context, {
    userIds,
    kind,
    data: { serviceId: trip.id, originCity, destCity, number, ...data },
  });
}
