import { needsRelease } from '@freight/domain/proof';
import { eq, isNotNull } from 'drizzle-orm';
import { releasedPhotos } from '../../db/schema/customerLinks.js';
import { tripPhotos } from '../../db/schema/trips.js';
import { Refusal } from '../../platform/errors.js';

/** Of the photos that match a condition, those that need a release: `{id, serviceId, isReleased}`. */
export async function loadReleases(db, condition) {
  const { id, serviceId, kind, source } = tripPhotos;
  const photos = await db
    .select({ id, serviceId, kind, source, isReleased: isNotNull(releasedPhotos.id) })
    .from(tripPhotos)
    .leftJoin(releasedPhotos, eq(releasedPhotos.id, id))
    .where(condition)
    .orderBy(tripPhotos.at, id);
  return photos.filter(needsRelease);
}

export async function listReleases(db, serviceId) {
  const photos = await loadReleases(db, eq(tripPhotos.serviceId, serviceId));
  return photos.map(({ id, isReleased }) => ({ id, isReleased }));
}

export async function setRelease({ db, now }, serviceId, id, { isReleased }) {
  const photos = await listReleases(db, serviceId);
  if (!photos.some((photo) => photo.id === id)) throw new Refusal(404, 'not_found');
  const release = { id, releasedAt: new Date(now()) };
  if (isReleased) await db.insert(releasedPhotos).values(release).onConflictDoNothing();
  else await db.delete(releasedPhotos).where(eq(releasedPhotos.id, id));
  return { id, isReleased };
}
