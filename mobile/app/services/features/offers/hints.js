import { EVENTS } from '@freight/domain/contract/names/events';
import { NEWS } from '@freight/domain/contract/names/news';

import { selectTrackedTrip } from '../tracking/selectors.js';
import { offerActions } from './slice.js';

/**
 * Turns the socket's offer hints off while a trip is tracked. They cost about 190 bytes an offer,
 * so in a busy market they would outweigh the pings. Offers is still fetched whenever it is opened.
 */
export function spareHintsOnTheRoad({ store, socket, refreshers, needs }) {
  const isWanted = () => !selectTrackedTrip(store.getState());
  // As the server has it. A new connection starts with them on.
  let isOn = true;
  socket.on('disconnect', () => (isOn = true));

  refreshers.define('offerHints', async () => {
    const enabled = isWanted();
    if (enabled === isOn || !socket.isConnected()) return;
    await socket.ask(EVENTS.offerHints, { enabled });
    isOn = enabled;
    if (enabled) for (const missed of ['offers', 'watchedOffers']) refreshers.request(missed);
  });

  // Without hints, this is how the Offers list learns that it has grown.
  needs.notifier.onNews(({ kind, data }) => {
    const isHinted = isWanted() && socket.isConnected();
    if (kind !== NEWS.newOffers || isHinted) return;
    store.dispatch(offerActions.offerPublished({ ...data, id: data.offerId }));
  });

  let wasWanted = true;
  store.subscribe(() => {
    if (isWanted() === wasWanted) return;
    wasWanted = !wasWanted;
    refreshers.request('offerHints');
  });
}
