import { Nothing, pageOf } from '@freight/domain/contract/shapes';
import { Service } from '@freight/domain/contract/trips';
import { Placing, UnplacedCase } from '@freight/domain/contract/unplaced';
import { idParams, pageFields, record } from '@freight/domain/schemas/fields';
import {
  closingSchema,
  entryParams,
  reinstatementSchema,
  serviceCopySchema,
  unplacedEntrySchema,
} from '@freight/domain/schemas/unplaced';
import { closeCase, listCases } from './cases.js';
import { placeCopy, reinstateAsAgent } from './lostServices.js';
import { keepEntry, withdrawReport } from './reports.js';

const nothing = () => ({});

export async function unplacedRoutes(app, { context }) {
  app.post(
    '/services/:id/copy',
    {
      schema: {
        summary: 'After a restore, square the phone’s copy of a service with the server',
        params: idParams,
        body: serviceCopySchema(context),
        reply: Placing,
      },
    },
    async ({ user, params, body }) => ({
      outcome: await placeCopy(context, user, params.id, body),
    }),
  );

  app.post(
    '/unplaced',
    {
      schema: {
        summary: 'Hand the agents an outbox entry that a restore left without a place',
        body: unplacedEntrySchema,
        reply: Nothing,
      },
    },
    ({ user, body }) => keepEntry(context, user.id, body).then(nothing),
  );

  app.delete(
    '/unplaced/:id',
    { schema: { summary: 'The entry has found its place', params: entryParams, reply: Nothing } },
    ({ user, params }) => withdrawReport(context, user.id, params.id).then(nothing),
  );

  app.get(
    '/ops/unplaced',
    {
      schema: {
        summary: 'What phones gave back and the server could not place',
        querystring: record(pageFields),
        reply: pageOf(UnplacedCase),
      },
    },
    ({ query, language }) => listCases(context, query, language),
  );

  app.post(
    '/ops/unplaced/:id/reinstate',
    {
      schema: {
        summary: 'Put a lost service back, on the terms that one user’s phone holds',
        params: idParams,
        body: reinstatementSchema(context),
        reply: Service,
      },
    },
    ({ params, body }) => reinstateAsAgent(context, params.id, body),
  );

  app.post(
    '/ops/unplaced/:id/close',
    { schema: { summary: 'Close a case', params: idParams, body: closingSchema, reply: Nothing } },
    ({ params, body }) => closeCase(context, params.id, body).then(nothing),
  );
}
