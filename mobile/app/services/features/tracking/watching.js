import { EVENTS } from '@freight/domain/contract/names/events';
import { isRunning } from '@freight/domain/tripFlow';

import { selectTrip } from '../trips/selectors.js';
import { selectServedTrack, selectTrackedTrip } from './selectors.js';
import { trackFetched } from './slice.js';

const WHOLE_TRACK_EVERY_MS = 5 * 60_000;

const inMilliseconds = (span) => ({
  ...span,
  from: Date.parse(span.from),
  to: Date.parse(span.to),
});

/** The server's track in the form of this phone's own. */
const readServed = ({ latest, lastFixAt, stops, gaps, ...rest }) => ({
  ...rest,
  latest: latest && { lat: latest.lat, lng: latest.lng, time: Date.parse(latest.seenAt) },
  lastFixAt: lastFixAt && Date.parse(lastFixAt),
  stops: stops.map(inMilliseconds),
  gaps: gaps.map(inMilliseconds),
});

/**
 * Keeps the server's track of the trips that are on screen. A position, by socket or else by
 * polling, only says when to fetch it, so the marker is never ahead of the figures.
 */
export function createWatcher(session, recorder) {
  const { device, config, scope, store, api, socket, refreshers, log } = session;
  const watches = new Set();

  const isTrackedHere = (serviceId) => selectTrackedTrip(store.getState())?.id === serviceId;
  // The driver's phone draws its own track, so it needs the server's only once.
  const isDrawnHere = (serviceId) =>
    isTrackedHere(serviceId) && selectServedTrack(store.getState(), serviceId);
  const followed = () => [...watches].filter(({ serviceId }) => !isDrawnHere(serviceId));

  async function fetchTrack(watch) {
    const { serviceId } = watch;
    const track = readServed(await api.get(`/services/${serviceId}/track`));
    watch.fetchedAt = device.now();
    store.dispatch(trackFetched({ serviceId, track }));
    if (isTrackedHere(serviceId)) await recorder.adopt(serviceId, track);
  }

  function hear({ serviceId, seenAt, distanceKm, stoppedSince }) {
    const track = selectServedTrack(store.getState(), serviceId);
    const isKnown =
      track?.latest?.time === Date.parse(seenAt) &&
      track.distanceKm === distanceKm &&
      track.stoppedSince === stoppedSince;
    const isOnScreen =
      device.appState.isActive() && followed().some((watch) => watch.serviceId === serviceId);
    if (isOnScreen && !isKnown) refreshers.request('tracks');
  }

  async function poll({ serviceId, fetchedAt }) {
    const isLive = isRunning(selectTrip(store.getState(), serviceId)?.status);
    if (!device.appState.isActive() || !isLive || isDrawnHere(serviceId)) return;
    if (Math.abs(device.now() - fetchedAt) >= WHOLE_TRACK_EVERY_MS)
      return refreshers.request('tracks');
    if (socket.isConnected()) return;
    const { latest, ...progress } = await api.get(`/services/${serviceId}/position`);
    if (latest) hear({ serviceId, ...latest, ...progress });
  }

  refreshers.define('tracks', () => Promise.all(followed().map(fetchTrack)));
  socket.on(EVENTS.servicePosition, hear);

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
