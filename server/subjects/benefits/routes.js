import { AgentBenefit, Benefit } from '@freight/domain/contract/benefits';
import { pageOf } from '@freight/domain/contract/shapes';
import { benefitSchema } from '@freight/domain/schemas/benefit';
import { idParams, wholeListSchema } from '@freight/domain/schemas/fields';
import { endBenefit, listBenefits, loadBenefit, saveBenefit } from './benefits.js';

export async function benefitRoutes(app, { context }) {
  app.get(
    '/benefits',
    {
      schema: {
        summary: 'The benefits that are valid today',
        querystring: wholeListSchema,
        reply: pageOf(Benefit),
      },
    },
    ({ query }) => listBenefits(context, query),
  );

  app.get(
    '/ops/benefits/:id',
    { schema: { summary: 'One benefit', params: idParams, reply: AgentBenefit } },
    ({ params }) => loadBenefit(context, params.id),
  );

  app.put(
    '/ops/benefits/:id',
    {
      schema: {
        summary: 'Add or edit a benefit',
        params: idParams,
        body: benefitSchema(context),
        reply: AgentBenefit,
      },
    },
    ({ params, body }) => saveBenefit(context, params.id, body),
  );

  app.delete(
    '/ops/benefits/:id',
    { schema: { summary: 'End a benefit now', params: idParams, reply: AgentBenefit } },
    ({ params }) => endBenefit(context, params.id),
  );
}
