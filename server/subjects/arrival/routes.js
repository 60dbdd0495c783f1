import { Arrival, Sighting } from '@freight/domain/contract/arrival';
import { pageOf } from '@freight/domain/contract/shapes';
import { idParams, wholeListSchema } from '@freight/domain/schemas/fields';
import { loadTrip } from '../trips/access.js';
import { listSightings } from './fleet.js';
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

  app.get(
    '/fleet/positions',
    {
      schema: {
        summary: 'The last position of each running service of the user’s own vehicles',
        querystring: wholeListSchema,
        reply: pageOf(Sighting),
      },
    },
    ({ user, query }) => listSightings(context, user.id, query),
  );
}
