import { Queue } from '@freight/domain/contract/queue';
import { Nothing } from '@freight/domain/contract/shapes';
import { QUEUE_SECTIONS } from '@freight/domain/queue/vocabulary';
import { choice, idParams, pageFields, record } from '@freight/domain/schemas/fields';
import { lineActionSchema } from '@freight/domain/schemas/queue';
import { actOnLine } from './act.js';
import { startPatrol } from './patrol.js';
import { readQueue } from './read.js';

export async function queueRoutes(app, { context }) {
  const patrol = startPatrol(context);
  app.addHook('onClose', patrol.stop);

  app.get(
    '/ops/queue',
    {
      schema: {
        summary: 'What needs an agent, most urgent first',
        querystring: record({ ...pageFields, section: choice(QUEUE_SECTIONS).default('open') }),
        reply: Queue,
      },
    },
    async ({ user, query }) => {
      await patrol.catchUp();
      return readQueue(context, user, query);
    },
  );

  app.post(
    '/ops/queue/:id/actions',
    {
      schema: {
        summary: 'Take a line, add a note to it, snooze it or close it',
        params: idParams,
        body: lineActionSchema,
        reply: Nothing,
      },
    },
    async ({ user, params, body }) => {
      await actOnLine(context, user, params.id, body);
      return {};
    },
  );
}
