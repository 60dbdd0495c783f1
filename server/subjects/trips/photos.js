import { declaredIn } from '@freight/domain/contract/trim';
import { ServicePhoto } from '@freight/domain/contract/trips';
import { addPhotoRefusal, removePhotoRefusal } from '@freight/domain/tripFlow';
import { and, eq } from 'drizzle-orm';
import { removedTripPhotos, tripPhotos, trips } from '../../db/schema/trips.js';
import { revise, transact } from '../../platform/database/transact.js';
import { requireOwnMedia } from '../media/store.js';
import { lockTripAsDriver, refuseIf } from './access.js';
import { announceService, loadService } from './read.js';
import { timeLoneTap } from './times.js';

const CONFLICTS = { trip_photos_pkey: ['id_reused'] };

const photoOf = (service, id) => service.photos.find((photo) => photo.id === id);

async function wasRemoved(tx, serviceId, id) {
  const isIt = and(eq(removedTripPhotos.serviceId, serviceId), eq(removedTripPhotos.id, id));
  return (await tx.$count(removedTripPhotos, isIt)) > 0;
}

/** Taken in every state, since proof from a phone that was offline is still proof. */
export function addPhoto(context, user, serviceId, photo) {
  async function add(tx, afterCommit) {
    const trip = await lockTripAsDriver(tx, user, serviceId);
    const service = await loadService(tx, user, serviceId);
    if (photoOf(service, photo.id) || (await wasRemoved(tx, serviceId, photo.id))) return service;
    refuseIf(addPhotoRefusal(service, photo.kind));
    await requireOwnMedia(tx, user.id, [photo.mediaId]);

    const receivedAt = new Date(context.now());
    const time = await timeLoneTap(tx, context, user, trip, {
      ...photo,
      occurredAt: photo.takenAt,
    });
    await tx
      .insert(tripPhotos)
      .values({ ...photo, ...time, serviceId, takenAt: new Date(photo.takenAt), receivedAt });
    await revise(tx, trips, trip, { driverLastHeardAt: receivedAt });
    return announceService(tx, context, afterCommit, serviceId);
  }
  return transact(context, add, CONFLICTS).then((service) => ({
    ...(photoOf(service, photo.id) ??
      declaredIn(ServicePhoto, { ...photo, serviceId, at: undefined })),
    service,
  }));
}

/** Also succeeds for a photo that has not arrived, which is then never stored. */
export function removePhoto(context, user, serviceId, photoId) {
  return transact(context, async (tx, afterCommit) => {
    const trip = await lockTripAsDriver(tx, user, serviceId);
    const service = await loadService(tx, user, serviceId);
    const photo = photoOf(service, photoId);
    if (photo) refuseIf(removePhotoRefusal(service, photo));
    await tx.insert(removedTripPhotos).values({ serviceId, id: photoId }).onConflictDoNothing();
    if (!photo) return service;

    await tx.delete(tripPhotos).where(eq(tripPhotos.id, photoId));
    await revise(tx, trips, trip, { driverLastHeardAt: new Date(context.now()) });
    return announceService(tx, context, afterCommit, serviceId);
  });
}
