import { EVENTS } from '@freight/domain/contract/names/events';
import { ChangedOffer, OfferHint } from '@freight/domain/contract/offers';
import { Reference } from '@freight/domain/contract/shapes';
import { declaredIn } from '@freight/domain/contract/trim';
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

/** Says that an offer joined the board, changed on it or left it. `before` is null for a new one. */
export function announceOffer({ realtime, now }, before, after) {
  const isListed = (offer) => offer !== null && offerRefusal(offer, now()) === null;
  const announce = (event, shape) => realtime.toRooms([MARKET], event, declaredIn(shape, after));
  if (isListed(before) && isListed(after)) announce(EVENTS.offerChanged, ChangedOffer);
  else if (isListed(after)) announce(EVENTS.offerPublished, OfferHint);
  else if (isListed(before)) announce(EVENTS.offerClosed, Reference);
}
