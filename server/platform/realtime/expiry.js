import { EVENTS } from '@freight/domain/contract/names/events';

const NOTICE_MS = 60_000;

/**
 * Closes a socket when its token expires. Shortly before, `session:expiring` invites the client to
 * send a new one with `session:renew`, which spares it reconnecting and fetching everything again.
 */
export function endWithToken(socket, { sessions, now }) {
  let timers = [];
  const cancel = () => timers.forEach(clearTimeout);

  function schedule() {
    cancel();
    const leftMs = socket.data.expiresAt - now();
    timers = [
      setTimeout(() => socket.emit(EVENTS.sessionExpiring), Math.max(0, leftMs - NOTICE_MS)),
      setTimeout(() => socket.disconnect(true), leftMs),
    ];
  }

  socket.on(EVENTS.sessionRenew, (token) => {
    try {
      const { user, expiresAt } = sessions.authenticate(token);
      const { sessionId, isAgent } = socket.data.user;
      if (user.sessionId !== sessionId || user.isAgent !== isAgent) return;
      socket.handshake.auth.token = token;
      socket.data.expiresAt = expiresAt;
      schedule();
    } catch {
      // A bad token renews nothing, and the socket ends on time.
    }
  });
  socket.on('disconnect', cancel);
  schedule();
}
