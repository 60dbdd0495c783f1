import { Arrival } from '@freight/domain/contract/arrival';
import { idParams } from '@freight/domain/schemas/fields';
import { loadTrip } from '../trips/access.js';
import { readArrival } from './read.js';

export async function arrivalRoutes(app, { context }) {
  app.get(
    '/services/:id/arrival',
    {
      schema: {
        summary: 'The estimated arrival at the next stop',
        params: idParams,
        reply: Arrival,
      },
    },
    async ({ user, params }) =>
      readArrival(context, user, await loadTrip(context.db, user, params.id)),
  );
}
