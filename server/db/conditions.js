import { ACTIVE_STATUSES } from '@freight/domain/vocabulary';
import { eq, or } from 'drizzle-orm';
import { isOneOf } from './schema/columns.js';
import { trips } from './schema/trips.js';

export const isActiveTrip = isOneOf(trips.status, ACTIVE_STATUSES);

export const involves = (userId) => or(eq(trips.driverId, userId), eq(trips.ownerId, userId));
