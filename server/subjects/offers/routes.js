import {
  Lanes,
  OfferPage,
  OfferWithRoad,
  PublishedOffer,
  Route,
  UsedSite,
} from '@freight/domain/contract/offers';
import { pageOf } from '@freight/domain/contract/shapes';
import { idParams, line, record } from '@freight/domain/schemas/fields';
import {
  laneSchema,
  laneSettingsSchema,
  newOfferSchema,
  offerSearchSchema,
  routeQuerySchema,
} from '@freight/domain/schemas/offer';
import { startOfferHints } from './hints.js';
import { readLanes, removeLane, saveLane, setLaneSettings } from './lanes.js';
import { lookUpRoute } from './lookUpRoute.js';
import { presentOfferWithRoad, presentSavedOffer } from './present.js';
import { publishOffer } from './publish.js';
import { loadOffer } from './records.js';
import { createOfferSearch } from './search.js';
import { listSites } from './sites.js';

export async function offerRoutes(app, { context }) {
  const search = createOfferSearch(context);
  startOfferHints(context);

  app.get(
    '/offers',
    {
      schema: {
        summary: 'Search the open offers',
        querystring: offerSearchSchema,
        reply: OfferPage,
      },
    },
    async ({ user, query }, reply) => {
      const page = await search(user.id, query);
      return reply.type('application/json').send(page);
    },
  );

  app.get(
    '/offers/:id',
    {
      schema: {
        summary: 'One offer, also when it is no longer open',
        params: idParams,
        reply: OfferWithRoad,
      },
    },
    async ({ params }) => presentOfferWithRoad(await loadOffer(context.db, params.id)),
  );

  app.post(
    '/ops/offers',
    {
      schema: {
        summary: 'Publish an offer, for one truck or several',
        body: newOfferSchema(context),
        reply: PublishedOffer,
      },
    },
    async ({ body, headers }) => {
      const [offer, ...others] = await publishOffer(context, body);
      const copies = others.map(({ id, number }) => ({ id, number }));
      return { ...presentSavedOffer(offer, headers), ...(copies.length > 0 && { copies }) };
    },
  );

  app.get(
    '/ops/routes',
    {
      schema: {
        summary: 'The road between two towns',
        querystring: routeQuerySchema,
        reply: Route,
      },
    },
    async ({ query, headers }) => lookUpRoute(query, headers),
  );

  app.get(
    '/ops/sites',
    {
      schema: {
        summary: 'The sites of a shipper’s earlier offers, newest first',
        querystring: record({ shipper: line }),
        reply: pageOf(UsedSite),
      },
    },
    ({ query }) => listSites(context.db, query),
  );

  app.get('/lanes', { schema: { summary: 'The user’s saved lanes', reply: Lanes } }, ({ user }) =>
    readLanes(context.db, user.id),
  );

  app.patch(
    '/lanes',
    {
      schema: {
        summary: 'Limit new-offer notifications to the saved lanes, or not',
        body: laneSettingsSchema,
        reply: Lanes,
      },
    },
    ({ user, body }) => setLaneSettings(context, user.id, body),
  );

  app.put(
    '/lanes/:id',
    { schema: { summary: 'Save a lane', params: idParams, body: laneSchema, reply: Lanes } },
    ({ user, params, body }) => saveLane(context, user.id, { ...body, id: params.id }),
  );

  app.delete(
    '/lanes/:id',
    { schema: { summary: 'Remove a lane', params: idParams, reply: Lanes } },
    ({ user, params }) => removeLane(context, user.id, params.id),
  );
}
