import { Device, LogLine } from '@freight/domain/contract/diagnostics';
import { Nothing, pageOf } from '@freight/domain/contract/shapes';
import { reportSchema } from '@freight/domain/schemas/diagnostics';
import { choice, id, idParams, optional, pageFields, record } from '@freight/domain/schemas/fields';
import { storeReport } from './intake.js';
import { listDevices, listLogLines } from './read.js';

// A phone sends at most five an hour.
const REPORTS_A_MINUTE = 30;

export async function diagnosticsRoutes(app, { context }) {
  app.post(
    '/diagnostics',
    {
      config: { rateLimit: { max: REPORTS_A_MINUTE } },
      schema: { summary: 'Report lines of the app’s log', body: reportSchema, reply: Nothing },
    },
    async ({ user, body }) => {
      await storeReport(context, user, body.lines);
      return {};
    },
  );

  app.get(
    '/ops/diagnostics',
    {
      schema: {
        summary: 'What phones have logged, last received first; `all` adds background starts',
        querystring: record({
          ...pageFields,
          section: choice(['faults', 'all']).default('faults'),
          userId: optional(id),
        }),
        reply: pageOf(LogLine),
      },
    },
    ({ query }) => listLogLines(context, query),
  );

  app.get(
    '/ops/users/:id/devices',
    {
      schema: {
        summary: 'A person’s sign-ins, newest first, each with its app and phone',
        params: idParams,
        querystring: record(pageFields),
        reply: pageOf(Device),
      },
    },
    ({ params, query }) => listDevices(context, params.id, query),
  );
}
