import { readPosition } from '../tracking/read.js';
import { presentArrival } from './present.js';

export async function readArrival(context, viewer, trip) {
  const { latest, stoppedSince } = await readPosition(context, viewer, trip);
  return presentArrival(trip, { ...latest, stoppedSince }, context.now());
}
