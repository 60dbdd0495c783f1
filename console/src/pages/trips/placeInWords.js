import { whereabouts } from '@freight/domain/atlas/nearest';

/** With the coordinates too, which an agent needs to send help or settle a dispute. */
export const placeInWords = (point, format) =>
  `${format.whereabouts(whereabouts(point))} (${format.point(point)})`;
