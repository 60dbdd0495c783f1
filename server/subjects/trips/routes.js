import { pageOf } from '@freight/domain/contract/shapes';
import { AddedPhoto, Service } from '@freight/domain/contract/trips';
import { id, idParams } from '@freight/domain/schemas/fields';
import {
  acceptSchema,
  cancelSchema,
  opsCancelSchema,
  stepSchema,
  takeOverSchema,
  tripListSchema,
  tripPhotoSchema,
} from '@freight/domain/schemas/trip';
import { acceptOffer } from './accept.js';
import { cancelTrip, cancelTripAsAgent } from './cancel.js';
import { addPhoto, removePhoto } from './photos.js';
import { listServices, loadService } from './read.js';
import { advanceTrip } from './steps.js';
import { announceEndedTrackers, takeOverTracking } from './tracker.js';

export async function tripRoutes(app, { context }) {
  context.sessions.onRevoked((sessionIds) =>
    announceEndedTrackers(context, sessionIds).catch((error) => context.log.warn(error)),
  );

  app.get(
    '/services',
    {
      schema: {
        summary: 'The services that the user drives or owns',
        querystring: tripListSchema,
        reply: pageOf(Service),
      },
    },
    ({ user, query }) => listServices(context.db, user, query),
  );

  app.get(
    '/services/:id',
    { schema: { summary: 'One service', params: idParams, reply: Service } },
    ({ user, params }) => loadService(context.db, user, params.id),
  );

  const post = (url, summary, schema, work, reply = Service) =>
    app.post(
      url,
      { schema: { summary, params: idParams, body: schema, reply } },
      ({ user, params, body }) => work(context, user, params.id, body),
    );

  post('/offers/:id/accept', 'Accept an offer', acceptSchema, acceptOffer);
  post('/services/:id/status', 'Enter the next state', stepSchema, advanceTrip);
  post('/services/:id/tracker', 'Track the trip on this phone', takeOverSchema, takeOverTracking);
  post('/services/:id/cancel', 'Cancel before loading', cancelSchema, cancelTrip);
  post('/services/:id/photos', 'Attach an uploaded photo', tripPhotoSchema, addPhoto, AddedPhoto);
  post(
    '/ops/services/:id/cancel',
    'Cancel in any active state',
    opsCancelSchema,
    cancelTripAsAgent,
  );

  app.delete(
    '/services/:id/photos/:photoId',
    {
      schema: {
        summary: 'Remove a photo whose step is not yet tapped',
        params: idParams.extend({ photoId: id }),
        reply: Service,
      },
    },
    ({ user, params }) => removePhoto(context, user, params.id, params.photoId),
  );
}
