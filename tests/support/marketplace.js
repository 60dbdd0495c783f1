import { after } from 'node:test';
import { eq } from 'drizzle-orm';
import { notifications } from '../../server/db/schema/notifications.js';
import { fixturesFor } from './fixtures.js';
import { startServer } from './server.js';

/** One server for a whole test file, with its fixtures and its agent. */
export async function startMarketplace(options) {
  const server = await startServer(options);
  after(() => server.stop());
  const make = fixturesFor(server);
  const notificationsOf = ({ id }) =>
    server.context.db
      .select({ kind: notifications.kind, data: notifications.data })
      .from(notifications)
      .where(eq(notifications.userId, id))
      .orderBy(notifications.createdAt);
  return { server, make, agent: await make.agent(), notificationsOf };
}

/** Every item of a list, by following its cursors. `path` must already have a query. */
export async function allPages(client, path) {
  const items = [];
  let page = await client.ok.get(path);
  for (;;) {
    items.push(...page.items);
    if (page.nextCursor === null) return items;
    page = await client.ok.get(`${path}&cursor=${page.nextCursor}`);
  }
}

export const idsOf = (records) => records.map(({ id }) => id);

/** The kinds of the queue's open lines about a service, an offer or an alert. */
export async function queuedAbout(agent, id) {
  const lines = await allPages(agent, '/ops/queue?section=open');
  return lines.filter((line) => line.subjectId === id).map(({ kind }) => kind);
}
