import { EVENTS } from '@freight/domain/contract/names/events';
import { useEffect, useState } from 'react';
import { io } from 'socket.io-client';
import { useSWRConfig } from 'swr';
import { useConsole } from './useConsole';

const GATHER_MS = 300;
const RECONNECT_MS = 2000;

/** For what no event announces, such as the positions of thousands of trucks. */
export const POLLED = { refreshInterval: 10_000 };

/**
 * Events are only hints: each one has the pages that show its subject fetch again. Positions come
 * for `watchedServiceId` alone, which may be null.
 */
export function useLiveUpdates(watchedServiceId) {
  const { session } = useConsole();
  const { mutate } = useSWRConfig();
  const [connection, setConnection] = useState(null);

  useEffect(() => {
    connection?.socket.emit(EVENTS.serviceWatch, { serviceId: watchedServiceId });
  }, [connection, watchedServiceId]);

  useEffect(() => {
    let stale = [];
    let gathering;
    let reconnecting;

    function refetch(...prefixes) {
      stale.push(...prefixes);
      gathering ??= setTimeout(() => {
        const due = stale;
        [stale, gathering] = [[], undefined];
        mutate((url) => due.some((prefix) => url.startsWith(prefix)));
      }, GATHER_MS);
    }

    // The server closes a socket when its token expires, so each connection takes a new one.
    const socket = io({
      transports: ['websocket'],
      auth: (send) =>
        session.renewToken().then(
          (token) => send({ token }),
          () => send({}),
        ),
    });
    function reconnectIfRefused() {
      if (!socket.active) reconnecting = setTimeout(() => socket.connect(), RECONNECT_MS);
    }
    socket.on('disconnect', reconnectIfRefused);
    socket.on('connect_error', reconnectIfRefused);
    socket.on('connect', () => {
      setConnection({ socket });
      refetch('/');
    });
    const refetchThread = (id) => refetch('/ops/threads?', `/ops/threads/${id}`, '/ops/unanswered');
    socket.on(EVENTS.messageNew, ({ threadId }) => refetchThread(threadId));
    socket.on(EVENTS.threadChanged, ({ id }) => refetchThread(id));
    socket.on(EVENTS.queueChanged, () => refetch('/ops/queue'));
    const refetchService = (id) => refetch(`/services/${id}`, `/ops/services/${id}`);
    socket.on(EVENTS.serviceChanged, ({ id }) => refetchService(id));
    socket.on(EVENTS.accountChanged, ({ id }) => refetchService(id));
    socket.on(EVENTS.servicePosition, ({ serviceId }) => refetch(`/services/${serviceId}/track`));

    return () => {
      socket.off().disconnect();
      clearTimeout(gathering);
      clearTimeout(reconnecting);
    };
  }, [session, mutate]);
}
