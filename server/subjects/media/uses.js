import { and, eq, or, sql } from 'drizzle-orm';
import { involves, isActiveTrip, isUnsettledTrip } from '../../db/conditions.js';
import { chatMessages } from '../../db/schema/chat.js';
import { trailers, vehicles } from '../../db/schema/fleet.js';
import { manifestPages } from '../../db/schema/manifests.js';
import { media } from '../../db/schema/media.js';
import { tripPhotos, trips } from '../../db/schema/trips.js';
import { unplacedPhotos } from '../../db/schema/unplaced.js';
import { users } from '../../db/schema/users.js';

const DOCUMENTS = [
  vehicles.registrationPhotoId,
  vehicles.insurancePhotoId,
  trailers.registrationPhotoId,
];

export const REFERENCES = [
  users.licencePhotoId,
  ...DOCUMENTS,
  tripPhotos.mediaId,
  manifestPages.mediaId,
  chatMessages.mediaId,
  unplacedPhotos.mediaId,
];

const mayHaveLoad = or(isActiveTrip, and(eq(trips.status, 'cancelled'), isUnsettledTrip));

const isNamedBy = (column, condition) =>
  sql`exists (select from ${column.table} where ${and(eq(column, media.id), condition)})`;

/** A condition on `media`: some record uses the photo. */
export const isInUse = or(...REFERENCES.map((column) => isNamedBy(column)));

/** A condition on `media`: it is a service's photo, or a document that an agent has approved. */
export const isProofOrApproved = or(
  isNamedBy(tripPhotos.mediaId),
  ...DOCUMENTS.map((column) => isNamedBy(column, eq(column.table.status, 'approved'))),
);

/**
 * A condition on `media`: the user may see the photo. Documents need no clause of their own, since
 * a record takes only its owner's uploads. An agent sees a photo once a record uses it.
 */
export const isVisibleTo = (user) =>
  or(
    eq(media.uploaderId, user.id),
    user.isAgent ? isInUse : undefined,
    sql`exists (
      select from ${tripPhotos} join ${trips} on ${trips.id} = ${tripPhotos.serviceId}
      where ${tripPhotos.mediaId} = ${media.id} and ${user.id} in (${trips.driverId}, ${trips.ownerId})
    )`,
    sql`exists (
      select from ${manifestPages} join ${trips} on ${trips.id} = ${manifestPages.serviceId}
      where ${manifestPages.mediaId} = ${media.id} and ${involves(user.id)} and ${mayHaveLoad}
    )`,
    sql`exists (
      select from ${chatMessages}
      where ${chatMessages.mediaId} = ${media.id} and ${chatMessages.threadId} = ${user.id}
    )`,
  );
