import { EVENTS } from '@freight/domain/contract/names/events';
import { offerRefusal } from '@freight/domain/eligibility';

const MARKET = 'market';

/** Every socket hears of offers until it asks not to, as a phone on a trip does to spare its data. */
export function startOfferHints({ realtime }) {
  realtime.io.on('connection', (socket) => socket.join(MARKET));
  realtime.onRequest(EVENTS.offerHints, ({ enabled }, user, socket) => {
    if (enabled) socket.join(MARKET);
    else socket.leave(MARKET);
    return {};
  });
}

/** Says that an offer joined or left the list. `before` is null for a new one. */
export function announceOffer({ realtime, now }, before, after) {
  const isListed = (offer) => offer !== null && offerRefusal(offer, now()) === null;
  if (isListed(before) === isListed(after)) return;
  const { id, requiredBodyType } = after;
  if (isListed(after)) realtime.toRooms([MARKET], EVENTS.offerPublished, { id, requiredBodyType });
  else realtime.toRooms([MARKET], EVENTS.offerClosed, { id });
}
