import { AgentOffer, Offer } from '@freight/domain/contract/offers';
import { pageOf } from '@freight/domain/contract/shapes';
import { idParams } from '@freight/domain/schemas/fields';
import { offerSchema, offerSearchSchema } from '@freight/domain/schemas/offer';
import { startOfferHints } from './hints.js';
import { presentOffer, presentOfferToAgent } from './present.js';
import { publishOffer } from './publish.js';
import { loadOffer } from './records.js';
import { createOfferSearch } from './search.js';

export async function offerRoutes(app, { context }) {
  const search = createOfferSearch(context);
  startOfferHints(context);

  app.get(
    '/offers',
    {
      schema: {
        summary: 'Search the open offers',
        querystring: offerSearchSchema,
        reply: pageOf(Offer),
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
        reply: Offer,
      },
    },
    async ({ params }) => presentOffer(await loadOffer(context.db, params.id)),
  );

  app.post(
    '/ops/offers',
    { schema: { summary: 'Publish an offer', body: offerSchema(context), reply: AgentOffer } },
    async ({ body }) => presentOfferToAgent(await publishOffer(context, body)),
  );
}
