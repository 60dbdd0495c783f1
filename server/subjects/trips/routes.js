import { pageOf } from '@freight/domain/contract/shapes';
import { AddedPhoto, Service } from '@freight/domain/contract/trips';
import { id, idParams } from '@freight/domain/schemas/fields';
import { deliverSchema, opsCancelSchema, settleSchema } from '@freight/domain/schemas/settlement';
import {
  acceptSchema,
  acknowledgeSchema,
  cancelSchema,
  markSchema,
  stepSchema,
  takeOverSchema,
  tripListSchema,
  tripPhotoSchema,
} from '@freight/domain/schemas/trip';
import { acceptOffer } from './accept.js';
import { cancelTrip, cancelTripAsAgent } from './cancel.js';
import { acknowledgeChanges } from './changeTerms.js';
import { addMark } from './marks.js';
import { addPhoto, removePhoto } from './photos.js';
import { listServices, loadService } from './read.js';
import { recordDelivery, settleTrip } from './settle.js';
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
  post('/services/:id/marks', 'Mark a moment at a stop', markSchema, addMark);
  post('/services/:id/tracker', 'Track the trip on this phone', takeOverSchema, takeOverTracking);
  post('/services/:id/cancel', 'Cancel before loading', cancelSchema, cancelTrip);
  post('/services/:id/photos', 'Attach an uploaded photo', tripPhotoSchema, addPhoto, AddedPhoto);
  post(
    '/services/:id/acknowledge',
    'Acknowledge a change of terms, and those before it',
    acknowledgeSchema,
    acknowledgeChanges,
  );
  post(
    '/ops/services/:id/cancel',
    'Cancel in any active state',
    opsCancelSchema(context),
    cancelTripAsAgent,
  );
  post(
    '/ops/services/:id/deliver',
    'Record the delivery of an active or cancelled service',
    deliverSchema(context),
    recordDelivery,
  );
  post(
    '/ops/services/:id/settle',
    'Settle work after a cancellation, or edits that missed a delivery',
    settleSchema(context),
    settleTrip,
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
