// A road's line is a list of `[lat, lng, km, minutes]`, the last two counted from its start.
// Nothing here needs the atlas or the network, so a phone can use it offline.
import { kmBetween, radians } from '../distance.js';
import { unmappedDrive } from './unmapped.js';

// A town's point is its centre, and its bypass may be this far away.
const BYPASS_KM = 10;

const pointOf = ([lat, lng]) => ({ lat, lng });
export const pathOf = (line) => line.map(pointOf);

/** The point of a stretch that is nearest to a position, as a row of the line. */
function nearestOn(from, to, { lat, lng }) {
  const squeeze = Math.cos(radians(lat)) ** 2;
  const [north, east] = [to[0] - from[0], to[1] - from[1]];
  const along = (lat - from[0]) * north + (lng - from[1]) * east * squeeze;
  const share = Math.min(1, Math.max(0, along / (north ** 2 + east ** 2 * squeeze) || 0));
  return from.map((value, column) => value + share * (to[column] - value));
}

/**
 * What is left from a position to the end of a line, the drive back to the line included.
 * The line runs straight from town to town, and the real road may be `slackKm` from it there:
 * only an `offRoadKm` beyond that means that the truck is on another road.
 */
export function progressAlong(line, position) {
  let nearest = { offRoadKm: Infinity };
  line.slice(1).forEach((to, index) => {
    const row = nearestOn(line[index], to, position);
    const offRoadKm = kmBetween(position, pointOf(row));
    if (offRoadKm < nearest.offRoadKm) nearest = { offRoadKm, row, from: line[index], to };
  });

  const { offRoadKm, row, from, to } = nearest;
  const end = line[line.length - 1];
  // The furthest that a road of this length can bow out between two points this far apart.
  const straightKm = kmBetween(pointOf(from), pointOf(to));
  const slackKm = BYPASS_KM + Math.sqrt(Math.max(0, (to[2] - from[2]) ** 2 - straightKm ** 2)) / 2;
  const leftKm = end[2] - row[2];
  // Beside the stop, the way to it is all that is left, however near the line the truck is.
  const back = unmappedDrive(
    Math.max(0, offRoadKm - slackKm, kmBetween(position, pointOf(end)) - leftKm),
  );
  return {
    remainingKm: leftKm + back.km,
    remainingMinutes: end[3] - row[3] + back.minutes,
    offRoadKm,
    slackKm,
  };
}
