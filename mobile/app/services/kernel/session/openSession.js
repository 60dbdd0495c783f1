import { TOPICS } from '@freight/domain/contract/names/topics';

import { createApi } from '../api/api.js';
import { createHttp } from '../api/http.js';
import { createSocket } from '../api/socket.js';
import { createTokens } from '../api/tokens.js';
import { openClock } from '../clock/clock.js';
import { openMedia } from '../media/media.js';
import { openOutbox } from '../outbox/outbox.js';
import { openRecords } from '../records/records.js';
import { createAcknowledged, withRoom } from '../restore/acknowledged.js';
import { openMemory } from '../restore/memory.js';
import { createDrafts } from '../storage/drafts.js';
import { createLanes } from '../sync/lanes.js';
import { openPacing } from '../sync/pacing.js';
import { createRefreshers } from '../sync/refreshers.js';
import { reachChanged } from '../sync/slice.js';
import { stayInStep } from '../sync/stayInStep.js';
import { waitAtMost } from '../timing.js';

function scopedStore(store, scope, log) {
  return {
    getState: store.getState,
    dispatch: (action) => !scope.isClosed() && store.dispatch(action),
    subscribe: (listener) => scope.onClose(store.subscribe(log.shielded('store', listener))),
  };
}

/** `send`, aborted by sign-out or by the request's own `abortedBy` controller. */
function scopedSend(send, scope) {
  return async ({ abortedBy = new AbortController(), ...request }) => {
    scope.assertOpen();
    const withdraw = scope.onClose(() => abortedBy.abort());
    try {
      return await send({ ...request, signal: abortedBy.signal });
    } finally {
      withdraw();
      scope.assertOpen();
    }
  };
}

/**
 * Everything that belongs to one signed-in account. Each part is bound to `scope`, so whatever is
 * in flight at sign-out lands nowhere. Returns the commands, by feature.
 */
export async function openSession({ userId, scope, device, config, features, onEnded, ...shared }) {
  const { language } = device;
  const { log, identify } = shared;
  const store = scopedStore(shared.store, scope, log);
  const makeRoom = () => acknowledged.makeRoom();
  const { all, transaction } = shared.database;
  const db = scope.guard({ all, transaction: withRoom(transaction, makeRoom) });
  const files = scope.guard({ ...device.files, keep: withRoom(device.files.keep, makeRoom) });
  const secrets = scope.guard(device.secrets);
  const cache = scope.guard(device.cache);
  const pacing = await openPacing({ device, cache, log });
  const lanes = createLanes({ scope, timing: config.timing, now: device.now, pacing, log });

  const records = await openRecords({ db, store });
  const memory = openMemory({ db, records, log });
  const acknowledged = createAcknowledged({ db, files, memory, log });
  const askServer = () => send({ url: '/config' });
  const clock = openClock({ device, db, store, records, log, askServer });

  const onReach = (online) => store.dispatch(reachChanged(online));
  const send = scopedSend(createHttp({ config, language, clock, memory, onReach }), scope);
  const tokens = createTokens({ secrets, send, log, identify, memory, onEnded });
  const api = createApi({ send, tokens, memory, now: clock.now });
  const refreshers = createRefreshers({ lanes, dispatch: store.dispatch });
  const onMissed = refreshers.requestAll;
  const socket = createSocket({ config, language, tokens, memory, lanes, scope, log, onMissed });

  const media = await openMedia({ device, config, db, store, api, files, acknowledged, log });
  const outbox = await openOutbox({
    ...{ device, clock, config, scope, db, store, api, records },
    ...{ media, memory, acknowledged, lanes, log },
  });
  refreshers.define(
    'config',
    () => shared.loadConfig(send, cache),
    () => [TOPICS.config],
  );

  const commands = {
    media: { keep: (picture) => media.keep(picture), uriOf: media.uriOf },
    outbox: { retry: outbox.retry, retryStuck: outbox.retryStuck, dismiss: outbox.dismiss },
    clock: { now: clock.now, mark: clock.mark },
    drafts: createDrafts(db),
    refresh: refreshers.request,
    /** Sends what it can in a few seconds, and returns how many saved things are still unsent. */
    async sendBeforeSignOut() {
      await waitAtMost(config.timing.lastSendBeforeSignOut, lanes.hurry());
      return lanes.countUnsent();
    },
  };

  const session = {
    ...{ userId, device, config, scope, store, db, cache, files, api, socket, clock },
    ...{ records, media, outbox, memory, acknowledged, lanes, pacing, refreshers, log },
    /** For when the server has already ended the session, as deleting the account does. */
    wipe: () => onEnded(null),
  };
  for (const { name, needs = [], start } of features) {
    const needed = Object.fromEntries(needs.map((other) => [other.name, commands[other.name]]));
    commands[name] = await start({ ...session, needs: needed });
  }

  memory.onLoss((tx) => tx.afterCommit(refreshers.requestAll));
  outbox.start();
  stayInStep({ ...session, send });
  media.sweep().catch(log.noting('media/sweep'));
  return commands;
}
