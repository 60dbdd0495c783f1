import { Waiting } from '@freight/domain/contract/waiting';
import { idParams } from '@freight/domain/schemas/fields';
import { readWaiting } from './read.js';

export async function waitingRoutes(app, { context }) {
  app.get(
    '/services/:id/waiting',
    {
      schema: {
        summary: 'The wait at each stop, and what the track says of it',
        params: idParams,
        reply: Waiting,
      },
    },
    ({ user, params }) => readWaiting(context, user, params.id),
  );
}
