import { EVENTS } from '@freight/domain/contract/names/events';
import { io } from 'socket.io-client';

import { NoAnswer, Refusal } from '../errors.js';

/**
 * The session's socket, kept connected from the first `open()` on. A lane does the reconnecting,
 * because the library gives up when the server refuses a token or closes the socket itself.
 */
export function createSocket({ config, language, tokens, memory, lanes, scope, log, onMissed }) {
  // WebSocket only: long polling would need sticky sessions behind a load balancer.
  const socket = io(config.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: config.timing.request,
  });
  let isWanted = false;

  const connectWith = (token) =>
    new Promise((resolve) => {
      scope.assertOpen();
      const endings = ['connect', 'connect_error', 'disconnect'];
      const finish = () => {
        withdraw();
        for (const event of endings) socket.off(event, finish);
        resolve(socket.connected);
      };
      const withdraw = scope.onClose(finish);
      for (const event of endings) socket.on(event, finish);
      socket.auth = { token, language, heardAt: memory.heardAt() };
      socket.connect();
    });

  const lane = lanes.open('socket', async () => {
    if (!isWanted || socket.connected) return false;
    const token = await tokens.accessToken();
    if (await connectWith(token)) return false;
    const wasRefused = !socket.active;
    if (wasRefused && (await connectWith(await tokens.replace(token)))) return false;
    throw new NoAnswer();
  });

  // Should this fail, the server closes the socket and the lane reconnects.
  socket.on(EVENTS.sessionExpiring, async () => {
    const token = await tokens.replace(socket.auth.token).catch(log.noting('socket/renew'));
    if (!token || !socket.connected) return;
    socket.auth.token = token;
    socket.emit(EVENTS.sessionRenew, token);
  });
  socket.on('disconnect', () => lane.retryLater());
  scope.onClose(() => socket.off().disconnect());

  return {
    isConnected: () => socket.connected,
    /** Resolves when the attempt has ended, connected or not. */
    open() {
      isWanted = true;
      return lane.wake();
    },
    /** The same, but opens no socket that was not wanted. */
    attempt: lane.wake,
    /** An event comes only once, so `onMissed` hears when a listener fails, as on a full disk. */
    on(event, listener) {
      socket.on(event, (...details) => {
        (async () => listener(...details))().catch((error) => {
          log.error(`socket/${event}`, error);
          onMissed();
        });
      });
    },
    /**
     * Emits and gives the acknowledgement, or throws a Refusal or NoAnswer. Never buffers: the
     * outbox is the only queue.
     */
    async ask(event, payload) {
      if (!socket.connected) throw new NoAnswer();
      // Not `emitWithAck`, which rejects in one way for a timeout and for a bug.
      const answer = await new Promise((resolve) => {
        const timed = socket.timeout(config.timing.acknowledgement);
        timed.emit(event, payload, (_silence, acknowledgement) => resolve(acknowledgement));
      });
      if (answer && !answer.error) return answer;
      const status = answer?.error.status;
      // After a change of network, the heartbeat takes over a minute to find the socket dead.
      // And only a new connection can bring a new token.
      if (socket.connected && (!answer || status === 401)) socket.disconnect();
      const isVerdict = status < 500 && ![401, 429].includes(status);
      throw isVerdict ? new Refusal(answer.error) : new NoAnswer();
    },
  };
}
