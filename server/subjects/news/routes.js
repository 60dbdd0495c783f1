import { Feed } from '@freight/domain/contract/notifications';
import { optional, pageFields, record, says } from '@freight/domain/schemas/fields';
import { z } from 'zod';
import { adoptRestoredRows, readFeed } from './feed.js';

const checkpoint = optional(
  z.string(says('cursor_invalid')).regex(/^\d{1,19}:\d{1,19}:[\d,]{0,6000}$/, 'cursor_invalid'),
);
const querystring = record({ since: checkpoint, until: checkpoint, ...pageFields });

export async function newsRoutes(app, { context }) {
  await adoptRestoredRows(context.db);

  app.get(
    '/notifications',
    { schema: { summary: 'The user’s news since a checkpoint', querystring, reply: Feed } },
    ({ user, query }) => readFeed(context, user.id, query),
  );
}
