import { EVENTS } from '@freight/domain/contract/names/events';

import { waitAtMost } from '../timing.js';
import { reachChanged, selectOnline } from './slice.js';

/**
 * Decides when to send and fetch. Only answers from our server say whether the phone is online;
 * the system's network state is often wrong, and only prompts a look.
 */
export function stayInStep(session) {
  const { device, config, clock, scope, send, socket, lanes, refreshers, store } = session;
  const isOnline = () => selectOnline(store.getState());
  let isInDoubt = false;
  let isBehind = false;

  const comparison = lanes.open('comparison', async () => {
    if (!isBehind || !socket.isConnected()) return false;
    const hearTime = clock.awaitServerTime();
    const stamps = await socket.ask(EVENTS.stamps, {}).catch((error) => {
      refreshers.requestUnstamped();
      throw error;
    });
    isBehind = false;
    hearTime(new Date(stamps.now).toUTCString());
    refreshers.requestChanged(stamps);
    return false;
  });

  // In the background there is no banner to correct, and the lanes retry by themselves.
  const probe = lanes.open('probe', async () => {
    const mayBeOffline = isInDoubt && isOnline();
    isInDoubt = false;
    // A socket that connects is as good an answer, and is being tried anyway.
    if (!isOnline()) await waitAtMost(config.timing.socketHeadStart, socket.attempt());
    if ((mayBeOffline || !isOnline()) && device.appState.isActive()) await send({ url: '/health' });
    return false;
  });

  function doubt() {
    isInDoubt = true;
    probe.hurry();
  }

  async function catchUp() {
    isBehind = true;
    lanes.hurry();
    // The socket tells what has changed, so give it a moment before fetching everything.
    await waitAtMost(config.timing.socketHeadStart, socket.open());
    await waitAtMost(config.timing.socketHeadStart, comparison.wake());
    if (isBehind) refreshers.requestAll();
  }

  let wasOnline = isOnline();
  store.subscribe(() => {
    if (isOnline() === wasOnline) return;
    wasOnline = !wasOnline;
    if (wasOnline) lanes.hurry();
    else probe.retryLater();
  });

  socket.on('connect', () => {
    isBehind = true;
    store.dispatch(reachChanged(true));
    lanes.hurry();
  });
  socket.on('disconnect', doubt);
  socket.on('connect_error', () => isOnline() && doubt());
  // The system reports the state at once, and in the background it starts the app again and again.
  let seemedUp = true;
  function onNetwork(seemsUp) {
    if (!seemsUp) doubt();
    else if (!seemedUp || !wasOnline || device.appState.isActive()) lanes.hurry();
    seemedUp = seemsUp;
  }
  scope.onClose(device.network.subscribe(onNetwork));
  scope.onClose(device.appState.subscribe((isActive) => isActive && catchUp()));

  if (device.appState.isActive()) catchUp();
  else lanes.wake();
}
