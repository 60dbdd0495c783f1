import { eventOf } from '@freight/domain/tripFlow';
import { eq, inArray } from 'drizzle-orm';
import { media } from '../../db/schema/media.js';
import { users } from '../../db/schema/users.js';
import { keyOf } from '../../subjects/media/photoStores.js';
import { loadSoundFixes, readTrack } from '../../subjects/tracking/read.js';
import { loadReviewedPosition } from '../../subjects/tracking/review.js';
import { refuseIf } from '../../subjects/trips/access.js';
import { loadService } from '../../subjects/trips/read.js';
import { loadStays } from '../../subjects/waiting/read.js';
import { asOwner, loadedSince, shownIn } from './copies.js';
import { listReleases } from './releases.js';

/** Each photo with its `jpeg`, which is null if the store has lost it. */
async function withPictures({ db, photoStore }, photos) {
  const mediaIds = photos.map(({ mediaId }) => mediaId);
  const files = await db.select().from(media).where(inArray(media.id, mediaIds));
  const jpegOf = ({ mediaId }) => photoStore.get(keyOf(files.find(({ id }) => id === mediaId)));
  return Promise.all(photos.map(async (photo) => ({ ...photo, jpeg: await jpegOf(photo) })));
}

const PARTS = {
  async full(context, trip, { photos }) {
    const [owner] = await context.db.select().from(users).where(eq(users.id, trip.ownerId));
    const { path } = await readTrack(context, asOwner(trip), trip);
    return { photos, path, ownerName: trip.ownerId === trip.driverId ? null : owner.fullName };
  },

  async customer(context, trip, service) {
    const held = (await listReleases(context.db, trip.id)).filter((photo) => !photo.isReleased);
    const photos = service.photos.filter((photo) => !held.some(({ id }) => id === photo.id));
    const [from, to] = [loadedSince(service), Date.parse(eventOf(service, 'delivered').at)];
    await loadReviewedPosition(context, trip);
    const fixes = from < to ? await loadSoundFixes(context.db, asOwner(trip), trip, from, to) : [];
    return { photos, fixes };
  },
};

/** All that a proof is printed from, as plain data. */
export async function gatherProof(context, trip, { copy, language }) {
  refuseIf(trip.status !== 'delivered' && 'proof_not_ready');
  const whole = await loadService(context.db, asOwner(trip), trip.id);
  const service = shownIn(copy, whole);
  const { photos, ...parts } = await PARTS[copy](context, trip, service);
  const [stays, pictures] = await Promise.all([
    loadStays(context, asOwner(trip), trip, whole),
    withPictures(context, photos),
  ]);
  const { region } = context;
  return { ...parts, service, stays, pictures, copy, language, region, madeAt: context.now() };
}
