import { waitAtMost } from '../timing.js';
import { reachChanged, selectOnline } from './slice.js';

/**
 * Decides when to send and fetch. Only answers from our server say whether the phone is online;
 * the system's network state is often wrong, and only prompts a look.
 */
export function stayInStep({ device, config, scope, send, socket, lanes, refreshers, store }) {
  let isInDoubt = false;

  // In the background there is no banner to correct, and the lanes retry by themselves.
  const probe = lanes.open('probe', async () => {
    const isWorthAsking = isInDoubt || !selectOnline(store.getState());
    isInDoubt = false;
    if (isWorthAsking && device.appState.isActive()) await send({ url: '/health' });
    return false;
  });

  function doubt() {
    isInDoubt = true;
    probe.hurry();
  }

  async function catchUp() {
    lanes.hurry();
    if (!socket.isConnected()) {
      // Connecting refreshes everything, so give it a moment and fetch once.
      await waitAtMost(config.timing.socketHeadStart, socket.open());
      if (socket.isConnected()) return;
    }
    refreshers.requestAll();
  }

  let wasOnline = selectOnline(store.getState());
  store.subscribe(() => {
    const isOnline = selectOnline(store.getState());
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    if (isOnline) lanes.hurry();
    else probe.retryLater();
  });

  socket.on('connect', () => {
    store.dispatch(reachChanged(true));
    refreshers.requestAll();
    lanes.hurry();
  });
  socket.on('disconnect', doubt);
  socket.on('connect_error', () => selectOnline(store.getState()) && doubt());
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
