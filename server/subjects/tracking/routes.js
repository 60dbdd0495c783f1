import { pageOf } from '@freight/domain/contract/shapes';
import { LatestPosition, Ping, PingReceipt, Track } from '@freight/domain/contract/tracking';
import { idParams } from '@freight/domain/schemas/fields';
import { pingBatchSchema, pingListSchema } from '@freight/domain/schemas/ping';
import { loadTrip } from '../trips/access.js';
import { createIntake } from './intake.js';
import { startKeeper } from './keeper.js';
import { startLivePositions } from './live.js';
import { listPings, readPosition, readTrack } from './read.js';

export async function trackingRoutes(app, { context }) {
  const live = startLivePositions(context);
  const keeper = startKeeper(context, live.announce);
  app.addHook('onClose', () => keeper.stop().then(live.stop));
  const receive = createIntake(context, live.announce, keeper);

  app.post(
    '/services/:id/pings',
    {
      schema: {
        summary: "Store the driver's pings. All but those listed as rejected are stored, once",
        params: idParams,
        body: pingBatchSchema,
        reply: PingReceipt,
      },
    },
    ({ user, params, body }) => receive(user, params.id, body),
  );

  const get = (url, schema, read) =>
    app.get(url, { schema: { ...schema, params: idParams } }, async ({ user, params, query }) =>
      read(context, user, await loadTrip(context.db, user, params.id), query),
    );

  get(
    '/services/:id/pings',
    {
      summary: 'Every stored ping, oldest first',
      querystring: pingListSchema,
      reply: pageOf(Ping),
    },
    listPings,
  );
  get(
    '/services/:id/track',
    { summary: 'Latest position, distance, path, stops and gaps', reply: Track },
    readTrack,
  );
  get(
    '/services/:id/position',
    { summary: 'The latest position and the distance', reply: LatestPosition },
    readPosition,
  );
}
