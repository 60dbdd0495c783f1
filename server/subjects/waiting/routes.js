import { Waiting } from '@freight/domain/contract/waiting';
import { idParams } from '@freight/domain/schemas/fields';
import { waitingPaySchema } from '@freight/domain/schemas/waiting';
import { decideWaitingPay } from './decide.js';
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

  app.post(
    '/ops/services/:id/waiting',
    {
      schema: {
        summary: 'Approve, change or decline the waiting pay of a stop',
        params: idParams,
        body: waitingPaySchema,
        reply: Waiting,
      },
    },
    ({ user, params, body }) => decideWaitingPay(context, user, params.id, body),
  );
}
