import { Service } from '@freight/domain/contract/trips';
import { id, idParams } from '@freight/domain/schemas/fields';
import { manifestPagesSchema } from '@freight/domain/schemas/manifest';
import { attachPages, removePage } from './pages.js';

export async function manifestRoutes(app, { context }) {
  app.post(
    '/ops/services/:id/manifest',
    {
      schema: {
        summary: 'Attach uploaded pages of the manifest',
        params: idParams,
        body: manifestPagesSchema,
        reply: Service,
      },
    },
    ({ user, params, body }) => attachPages(context, user, params.id, body),
  );

  app.delete(
    '/ops/services/:id/manifest/:mediaId',
    {
      schema: {
        summary: 'Remove a page of the manifest',
        params: idParams.extend({ mediaId: id }),
        reply: Service,
      },
    },
    ({ user, params }) => removePage(context, user, params.id, params.mediaId),
  );
}
