import { NEWS } from '@freight/domain/contract/names/news';
import { needsTrailer, offerRefusal, vehicleRefusal } from '@freight/domain/eligibility';
import { and, eq, sql } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { tripEvents, trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { lockRows, revise, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { TRAILERS, VEHICLES } from '../fleet/kinds.js';
import { loadRecord } from '../fleet/read.js';
import { openLedger } from '../ledger/followTrip.js';
import { termsOf } from '../offers/present.js';
import { announceOffer } from '../offers/hints.js';
import { lockOffer } from '../offers/records.js';
import { requireNobodySuspended } from '../users/suspension.js';
import { refuseIf } from './access.js';
import { requireFewCancellations } from './cancellationLimit.js';
import { notifyAboutTrip } from './notify.js';
import { announceService, loadService } from './read.js';

const CONFLICTS = { trips_pkey: ['id_reused'] };

async function lockUsable(tx, kind, id, user) {
  const [row] = await lockRows(tx, kind.table, and(eq(kind.table.id, id), kind.usableBy(user.id)));
  if (!row) throw new Refusal(404, 'not_found');
  // A second statement, so that it sees the trip of whoever held the lock before.
  return loadRecord(tx, kind, id, user);
}

async function isRepeat(tx, user, offerId, serviceId) {
  const [trip] = await tx.select().from(trips).where(eq(trips.id, serviceId));
  if (!trip) return false;
  const isSame = trip.offerId === offerId && [trip.driverId, trip.ownerId].includes(user.id);
  if (!isSame) throw new Refusal(409, 'id_reused');
  return true;
}

async function insertTrip(tx, { id, offer, vehicle, trailer, user, authorId, at }) {
  const { plate, bodyType, brand, capacityKg } = vehicle;
  const [trip] = await tx
    .insert(trips)
    .values({
      id,
      offerId: offer.id,
      driverId: vehicle.driverId,
      driverName: sql`(select ${users.fullName} from ${users} where ${eq(users.id, vehicle.driverId)})`,
      ownerId: vehicle.ownerId,
      vehicleId: vehicle.id,
      trailerId: trailer?.id,
      status: 'assigned',
      acceptedAt: at,
      statusChangedAt: at,
      driverLastHeardAt: user.id === vehicle.driverId ? at : null,
      terms: termsOf(offer),
      vehicle: { plate, bodyType, brand, capacityKg },
      trailer: trailer && {
        plate: trailer.plate,
        trailerType: trailer.trailerType,
        capacityKg: trailer.capacityKg,
      },
    })
    .returning();
  await tx.insert(tripEvents).values({
    id,
    serviceId: id,
    status: 'assigned',
    occurredAt: at,
    receivedAt: at,
    at,
    authorId,
  });
  return trip;
}

/** Makes a trip of a locked offer. Every rule is checked under the locks. */
export async function takeOffer(tx, afterCommit, context, user, offer, request) {
  const { serviceId, vehicleId, trailerId, offerVersion } = request;
  const now = context.now();
  refuseIf(offerRefusal(offer, now));
  if (offerVersion < offer.termsVersion || offerVersion > offer.version) {
    throw new Refusal(409, 'offer_changed');
  }
  const vehicle = await lockUsable(tx, VEHICLES, vehicleId, user);
  await requireNobodySuspended(tx, user.id, vehicle);
  const tows = needsTrailer(vehicle.bodyType) && trailerId;
  const trailer = tows ? await lockUsable(tx, TRAILERS, trailerId, user) : null;
  refuseIf(vehicleRefusal({ offer, vehicle, trailer, now, region: context.region }));
  await requireFewCancellations(tx, context, user.id, vehicleId);

  // Read again: the truck's last trip may have ended while this waited for its locks.
  const at = new Date(context.now());
  // Whoever gives a lost service back need not be the one who accepted it.
  const authorId = request.isGivenBack ? null : user.id;
  const trip = await insertTrip(tx, { id: serviceId, offer, vehicle, trailer, user, authorId, at });
  await openLedger({ tx, context, afterCommit, trip });
  const taken = await revise(tx, offers, offer, { status: 'taken' });
  afterCommit(() => announceOffer(context, offer, taken));
  const service = await announceService(tx, context, afterCommit, serviceId);
  if (trip.driverId !== user.id) {
    const notice = { userIds: [trip.driverId], kind: NEWS.serviceAssigned };
    afterCommit(await notifyAboutTrip(tx, context, trip, notice));
  }
  return service;
}

/** Gives the offer to the first eligible vehicle that asks. */
export function acceptOffer(context, user, offerId, request) {
  const { serviceId } = request;

  async function accept(tx, afterCommit) {
    const offer = await lockOffer(tx, offerId);
    // After the lock, so that a retry that overlaps the original finds its own trip.
    if (await isRepeat(tx, user, offerId, serviceId)) return loadService(tx, user, serviceId);

    return takeOffer(tx, afterCommit, context, user, offer, request);
  }

  return transact(context, accept, CONFLICTS);
}
