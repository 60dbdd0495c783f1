import { CustomerLink } from '@freight/domain/contract/proof';
import { pageOf } from '@freight/domain/contract/shapes';
import { declaredIn } from '@freight/domain/contract/trim';
import { id, idParams } from '@freight/domain/schemas/fields';
import { linkSchema } from '@freight/domain/schemas/proof';
import { listLinks, makeLink, pathOf, revokeLink } from './links.js';

export async function customerLinkRoutes(app, { context }) {
  function present({ protocol, host }, link) {
    const origin = context.settings.publicUrl ?? `${protocol}://${host}`;
    return { ...declaredIn(CustomerLink, link), url: origin + pathOf(link) };
  }

  app.get(
    '/services/:id/links',
    {
      schema: {
        summary: 'The customers’ links that work, newest first. For the owner and agents',
        params: idParams,
        reply: pageOf(CustomerLink),
      },
    },
    async (request) => {
      const links = await listLinks(context, request.user, request.params.id);
      return { items: links.map((link) => present(request, link)), nextCursor: null };
    },
  );

  app.post(
    '/services/:id/links',
    {
      schema: {
        summary: 'Make a link for the customer',
        params: idParams,
        body: linkSchema,
        reply: CustomerLink,
      },
    },
    async (request) => {
      const { user, params, body } = request;
      return present(request, await makeLink(context, user, params.id, body));
    },
  );

  app.delete(
    '/services/:id/links/:linkId',
    {
      schema: {
        summary: 'Revoke a customer’s link',
        params: idParams.extend({ linkId: id }),
        reply: CustomerLink,
      },
    },
    async (request) => {
      const { user, params } = request;
      return present(request, await revokeLink(context, user, params.id, params.linkId));
    },
  );
}
