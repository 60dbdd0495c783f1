import { benefitSchema } from '@freight/domain/schemas/benefit';
import { idParams, wholeListSchema } from '@freight/domain/schemas/fields';
import { endBenefit, listBenefits, saveBenefit } from './benefits.js';

export async function benefitRoutes(app, { context }) {
  app.get(
    '/benefits',
    { schema: { summary: 'The benefits that are valid today', querystring: wholeListSchema } },
    ({ query }) => listBenefits(context, query),
  );

  app.put(
    '/ops/benefits/:id',
    {
      schema: { summary: 'Add or edit a benefit', params: idParams, body: benefitSchema(context) },
    },
    ({ params, body }) => saveBenefit(context, params.id, body),
  );

  app.delete(
    '/ops/benefits/:id',
    { schema: { summary: 'End a benefit now', params: idParams } },
    ({ params }) => endBenefit(context, params.id),
  );
}
