import { SavedOffer } from '@freight/domain/contract/offers';
import { idParams } from '@freight/domain/schemas/fields';
import { offerPatchSchema } from '@freight/domain/schemas/offer';
import { presentSavedOffer } from '../../subjects/offers/present.js';
import { editOffer } from './editOffer.js';

export async function offerEditingRoutes(app, { context }) {
  app.patch(
    '/ops/offers/:id',
    {
      schema: {
        summary: 'Change an offer’s terms, or withdraw it',
        params: idParams,
        body: offerPatchSchema(context),
        reply: SavedOffer,
      },
    },
    async ({ user, params, body, headers }) =>
      presentSavedOffer(await editOffer(context, user, params.id, body), headers),
  );
}
