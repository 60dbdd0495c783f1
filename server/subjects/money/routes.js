import { Account, Earnings, RecordedPayments } from '@freight/domain/contract/money';
import { pageOf } from '@freight/domain/contract/shapes';
import { idParams } from '@freight/domain/schemas/fields';
import { accountListSchema, entrySchema, paymentsSchema } from '@freight/domain/schemas/money';
import { listAccounts, sumEarnings } from './earnings.js';
import { openAccount, recordEntry, recordPayments } from './entries.js';
import { loadAccount } from './read.js';

export async function moneyRoutes(app, { context }) {
  const ofService = (summary, body) => ({
    schema: { summary, params: idParams, ...(body && { body }), reply: Account },
  });

  app.get(
    '/services/:id/account',
    ofService('A service’s account, for the vehicle’s owner'),
    ({ user, params }) => loadAccount(context.db, user, params.id),
  );

  app.get(
    '/earnings',
    { schema: { summary: 'Owed, overdue and paid, by month and by truck', reply: Earnings } },
    ({ user }) => sumEarnings(context, user),
  );

  app.get(
    '/earnings/accounts',
    {
      schema: {
        summary: 'The owner’s accounts, latest first. An `open` one is running or has a balance',
        querystring: accountListSchema,
        reply: pageOf(Account),
      },
    },
    ({ user, query }) => listAccounts(context, user, query),
  );

  app.post(
    '/ops/services/:id/account',
    ofService('Add an entry to a service’s account, or reverse one', entrySchema),
    ({ user, params, body }) => recordEntry(context, user, params.id, body),
  );

  app.post(
    '/ops/services/:id/account/open',
    ofService('Open the account of a service that ended before accounts were kept'),
    ({ user, params }) => openAccount(context, user, params.id),
  );

  app.post(
    '/ops/payments',
    {
      schema: {
        summary: 'Record payments for several services: all of them, or none',
        body: paymentsSchema,
        reply: RecordedPayments,
      },
    },
    ({ user, body }) => recordPayments(context, user, body),
  );
}
