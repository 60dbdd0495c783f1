import { LimitHit } from '@freight/domain/contract/limits';
import { pageOf, Reference } from '@freight/domain/contract/shapes';
import { idParams, pageFields, record } from '@freight/domain/schemas/fields';
import { liftLimit, listHits } from './hits.js';

export async function limitRoutes(app, { context }) {
  app.get(
    '/ops/limits',
    {
      schema: {
        summary: 'Accounts that were refused at a limit, oldest first',
        querystring: record(pageFields),
        reply: pageOf(LimitHit),
      },
    },
    ({ query }) => listHits(context, query),
  );

  app.post(
    '/ops/limits/:id/lift',
    { schema: { summary: 'Start the account’s count afresh', params: idParams, reply: Reference } },
    async ({ params: { id } }) => {
      await liftLimit(context, id);
      return { id };
    },
  );
}
