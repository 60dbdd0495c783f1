import { EVENTS } from '@freight/domain/contract/names/events';
import { isRunning } from '@freight/domain/tripFlow';

import { selectTrip } from '../trips/selectors.js';
import { selectServedTrack, selectTrackedTrip } from './selectors.js';
import { positionHeard, trackFetched } from './slice.js';

const WHOLE_TRACK_EVERY_MS = 5 * 60_000;

/** Keeps the server's track of the trips that are on screen, by socket or else by polling. */
export function createWatcher(session, recorder) {
  const { device, config, scope, store, api, socket, refreshers, log } = session;
  const watches = new Set();

  const isTrackedHere = (serviceId) => selectTrackedTrip(store.getState())?.id === serviceId;
  const localised = (latest) =>
    latest && { ...latest, localTime: session.clock.now() - latest.ageSeconds * 1000 };
  const hear = (serviceId, latest) =>
    latest && store.dispatch(positionHeard({ serviceId, latest: localised(latest) }));

  async function fetchTrack(watch) {
    const { serviceId } = watch;
    const track = await api.get(`/services/${serviceId}/track`);
    watch.fetchedAt = device.now();
    store.dispatch(
      trackFetched({ serviceId, track: { ...track, latest: localised(track.latest) } }),
    );
    if (isTrackedHere(serviceId)) await recorder.adopt(serviceId, track);
  }

  // The driver's phone draws its own track, so it needs the server's only once.
  const isDrawnHere = ({ serviceId }) =>
    isTrackedHere(serviceId) && selectServedTrack(store.getState(), serviceId);

  async function poll(watch) {
    const { serviceId } = watch;
    const isLive = isRunning(selectTrip(store.getState(), serviceId)?.status);
    if (!device.appState.isActive() || !isLive || isDrawnHere(watch)) return;
    if (device.now() - watch.fetchedAt >= WHOLE_TRACK_EVERY_MS) return fetchTrack(watch);
    if (socket.isConnected()) return;
    hear(serviceId, (await api.get(`/services/${serviceId}/position`)).latest);
  }

  refreshers.define('tracks', () =>
    Promise.all([...watches].filter((watch) => !isDrawnHere(watch)).map(fetchTrack)),
  );
  socket.on(EVENTS.servicePosition, ({ serviceId, ...latest }) => hear(serviceId, latest));

  /** Returns a function that ends the watch. */
  return function watch(serviceId) {
    const own = { serviceId, fetchedAt: device.now() };
    const timer = setInterval(
      () => poll(own).catch(log.noting('tracking/poll')),
      config.timing.positionPoll,
    );
    const withdraw = scope.onClose(() => clearInterval(timer));
    watches.add(own);
    refreshers.request('tracks');
    return () => {
      watches.delete(own);
      clearInterval(timer);
      withdraw();
    };
  };
}
