import { AgentOffer } from '@freight/domain/contract/offers';
import { idParams } from '@freight/domain/schemas/fields';
import { offerPatchSchema } from '@freight/domain/schemas/offer';
import { presentOfferToAgent } from '../../subjects/offers/present.js';
import { editOffer } from './editOffer.js';

export async function offerEditingRoutes(app, { context }) {
  app.patch(
    '/ops/offers/:id',
    {
      schema: {
        summary: 'Change an offer’s terms, or withdraw it',
        params: idParams,
        body: offerPatchSchema(context),
        reply: AgentOffer,
      },
    },
    async ({ params, body }) => presentOfferToAgent(await editOffer(context, params.id, body)),
  );
}
