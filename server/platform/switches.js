import { setTimeout as delay } from 'node:timers/promises';
import { Switches } from '@freight/domain/contract/status';
import { isOpsRoute, isWrite } from './http/routeKinds.js';
import { Refusal } from './errors.js';

const SWITCHES_ROUTE = '/stand-in/switches';
const SIGN_IN_ROUTES = ['/auth/google', '/auth/refresh'];

/** The faults that the demo and the stand-in can act out. */
export function createSwitches() {
  const current = { slow: 0, offline: false, refuse: false };
  const offlineListeners = [];

  async function beforeRead() {
    if (current.slow > 0) await delay(current.slow, undefined, { ref: false });
  }

  return {
    current,
    beforeRead,
    async beforeWrite() {
      await beforeRead();
      if (current.refuse) throw new Refusal(409, 'stand_in_refusal');
    },
    set(values) {
      Object.assign(current, values);
      if (current.offline) for (const listener of offlineListeners) listener();
      return current;
    },
    onOffline: (listener) => offlineListeners.push(listener),
  };
}

export function installSwitches(app, switches) {
  app.addHook('onRequest', async (request, reply) => {
    const { url } = request.routeOptions;
    if (url === SWITCHES_ROUTE || isOpsRoute(url)) return;
    if (switches.current.offline) {
      reply.hijack();
      request.socket.destroy();
    } else if (isWrite(request.method) && !SIGN_IN_ROUTES.includes(url)) {
      await switches.beforeWrite();
    } else {
      await switches.beforeRead();
    }
  });

  app.post(
    SWITCHES_ROUTE,
    {
      config: { public: true },
      schema: {
        summary: 'Act slow, offline or refusing',
        body: Switches.partial(),
        reply: Switches,
      },
    },
    async ({ body }) => switches.set(body),
  );
}
