import { eq } from 'drizzle-orm';
import { tripMarks } from '../../db/schema/marks.js';
import { readPosition } from '../tracking/read.js';
import { presentArrival } from './present.js';

export async function readArrival(context, viewer, trip) {
  const { latest, stoppedSince } = await readPosition(context, viewer, trip);
  const marks = await context.db.select().from(tripMarks).where(eq(tripMarks.serviceId, trip.id));
  return presentArrival({ ...trip, marks }, { ...latest, stoppedSince }, context.now());
}
