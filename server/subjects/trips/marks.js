import { TRIP_ORDER } from '@freight/domain/vocabulary';
import { markOf, markRefusal, STATUS_OF_MARK } from '@freight/domain/waiting/marks';
import { tripMarks } from '../../db/schema/marks.js';
import { refuseIf, requireDriver } from './access.js';
import { onTrip } from './onTrip.js';
import { timeMark } from './times.js';

/** The last sure time of the steps that a mark comes after. */
function earliestFor({ events, acceptedAt }, kind) {
  const before = TRIP_ORDER.slice(0, TRIP_ORDER.indexOf(STATUS_OF_MARK[kind]) + 1);
  const isSure = ({ status, isDoubtful }) => before.includes(status) && !isDoubtful;
  return events.findLast(isSure)?.at ?? acceptedAt;
}

/** The first mark of each kind stands, from whichever phone. It is also taken after the trip's end. */
export function addMark(context, user, serviceId, { id, kind, ...tap }) {
  return onTrip(context, user, serviceId, async (held, service) => {
    requireDriver(user, held.trip);
    refuseIf(service.marks.some((mark) => mark.id === id && mark.kind !== kind) && 'id_reused');
    if (markOf(service, kind)) return;
    refuseIf(markRefusal(service, kind));

    const times = await timeMark(held, service, tap, earliestFor(service, kind));
    await held.tx.insert(tripMarks).values({ id, serviceId, kind, ...times });
    await held.reviseTrip({ driverLastHeardAt: times.receivedAt });
  });
}
