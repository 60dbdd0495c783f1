import { declaredIn } from '@freight/domain/contract/trim';
import { ServicePhoto } from '@freight/domain/contract/trips';
import { addPhotoRefusal, removePhotoRefusal } from '@freight/domain/tripFlow';
import { and, eq } from 'drizzle-orm';
import { removedTripPhotos, tripPhotos } from '../../db/schema/trips.js';
import { requireOwnMedia } from '../media/store.js';
import { refuseIf, requireDriver } from './access.js';
import { holdIfLoaded } from './offerOfTrip.js';
import { onTrip } from './onTrip.js';
import { timeLoneTap } from './times.js';

const CONFLICTS = { trip_photos_pkey: ['id_reused'] };

const photoOf = (service, id) => service.photos.find((photo) => photo.id === id);

async function wasRemoved(tx, serviceId, id) {
  const isIt = and(eq(removedTripPhotos.serviceId, serviceId), eq(removedTripPhotos.id, id));
  return (await tx.$count(removedTripPhotos, isIt)) > 0;
}

/** Taken in every state, since proof from a phone that was offline is still proof. */
export async function addPhoto(context, user, serviceId, sent) {
  const photo = {
    ...sent,
    // Where a picture was picked says nothing of where it was taken.
    ...(sent.source === 'gallery' && { lat: null, lng: null }),
    ...(sent.kind !== 'delivery_document' && { receiverName: null, remarks: null }),
  };

  async function add(held, service) {
    const { tx } = held;
    const trip = requireDriver(user, held.trip);
    if (photoOf(service, photo.id) || (await wasRemoved(tx, serviceId, photo.id))) return;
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
    await held.reviseTrip({ driverLastHeardAt: receivedAt });
    await holdIfLoaded(held, photo);
  }
  const service = await onTrip(context, user, serviceId, add, CONFLICTS);
  const asSent = declaredIn(ServicePhoto, { ...photo, serviceId, at: undefined });
  return { ...(photoOf(service, photo.id) ?? asSent), service };
}

/** Also succeeds for a photo that has not arrived, which is then never stored. */
export function removePhoto(context, user, serviceId, photoId) {
  return onTrip(context, user, serviceId, async ({ tx, trip, reviseTrip }, service) => {
    requireDriver(user, trip);
    const photo = photoOf(service, photoId);
    if (photo) refuseIf(removePhotoRefusal(service, photo));
    await tx.insert(removedTripPhotos).values({ serviceId, id: photoId }).onConflictDoNothing();
    if (!photo) return;

    await tx.delete(tripPhotos).where(eq(tripPhotos.id, photoId));
    await reviseTrip({ driverLastHeardAt: new Date(context.now()) });
  });
}
