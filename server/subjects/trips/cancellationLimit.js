import { DAY_MS } from '@freight/domain/time/units';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import { involves, wasCancelledBy } from '../../db/conditions.js';
import { trips } from '../../db/schema/trips.js';
import { countedSince } from '../limits/hits.js';
import { refuseIf } from './access.js';

/**
 * An accept reveals the shipper's phone, so accepting and cancelling must not go on for ever. The
 * vehicle's cancellations count too, or its owner could accept and its driver cancel.
 */
export async function requireFewCancellations(tx, { now, settings }, userId, vehicleId) {
  const count = await tx.$count(
    trips,
    and(
      involves(userId),
      gt(trips.statusChangedAt, countedSince(userId, 'cancellations', now() - DAY_MS)),
      or(
        wasCancelledBy(userId),
        and(inArray(trips.cancelledBy, ['driver', 'owner']), eq(trips.vehicleId, vehicleId)),
      ),
    ),
  );
  refuseIf(count >= settings.cancellationsPerDay && 'too_many_cancellations');
}
