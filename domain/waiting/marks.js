// Moments at a stop that are no state of the service. They are optional, and gate nothing.
import { isStepTaken } from '../tripFlow.js';
import { MARK_KINDS } from '../vocabulary.js';

/** The state during which each mark is made. */
export const STATUS_OF_MARK = {
  loading_started: 'loading',
  arrived_delivery: 'in_transit',
  unloading_started: 'in_transit',
};

/** A service that a phone stored before there were marks has no list of them. */
export const markOf = ({ marks = [] }, kind) => marks.find((mark) => mark.kind === kind);

/** The driver's word that the truck is at the delivery. One that is being unloaded has arrived. */
export const arrivalMarkOf = (service) =>
  markOf(service, 'arrived_delivery') ?? markOf(service, 'unloading_started');

/** A mark is taken however late it comes, but not before the step that it follows. */
export const markRefusal = (trip, kind) =>
  isStepTaken(trip, STATUS_OF_MARK[kind]) ? null : 'mark_too_early';

/** The mark that the driver can make now, or null. */
export function nextMark(trip) {
  const kinds = MARK_KINDS.filter((kind) => STATUS_OF_MARK[kind] === trip.status);
  return kinds[kinds.findLastIndex((kind) => markOf(trip, kind)) + 1] ?? null;
}
