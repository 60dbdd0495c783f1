import { EVENTS } from '@freight/domain/contract/names/events';
import { ChangedOffer, OfferHint } from '@freight/domain/contract/offers';
import { Reference } from '@freight/domain/contract/shapes';
import { declaredIn } from '@freight/domain/contract/trim';
import { offerRefusal } from '@freight/domain/eligibility';
import { belongsInSearch } from '@freight/domain/offerSearch';
import { BODY_TYPES } from '@freight/domain/vocabulary';
import { differences, isEmpty } from '../../platform/database/transact.js';
import { trackerRoom } from '../../platform/realtime/realtime.js';

const MARKET = 'market';

function isOfInterest({ data: { interest } }, { event, subjects }) {
  if (!interest || !subjects) return true;
  const isNew = event === EVENTS.offerPublished;
  return subjects.some(
    (offer) =>
      (isNew && interest.bodyTypes.includes(offer.requiredBodyType)) ||
      interest.offerIds.includes(offer.id) ||
      belongsInSearch(offer, interest.criteria),
  );
}

/** A socket hears of every offer until it names its interest, or asks for none. */
export function startOfferHints({ realtime }) {
  realtime.io.on('connection', (socket) => socket.join(MARKET));
  realtime.narrowRoom(MARKET, isOfInterest);
  realtime.onRequest(EVENTS.offerHints, ({ enabled, interest, isTracking }, user, socket) => {
    socket[isTracking ? 'join' : 'leave'](trackerRoom(user.id));
    socket.data.interest = interest;
    if (enabled) socket.join(MARKET);
    else socket.leave(MARKET);
    return {};
  });
}

/** Says that an offer came back to the board, changed on it or left it. */
export function announceOffer({ realtime, now }, before, after) {
  const isListed = (offer) => offer !== null && offerRefusal(offer, now()) === null;
  const subjects = [before, after].filter(isListed).map((offer) => declaredIn(OfferHint, offer));
  const announce = (event, shape) =>
    realtime.toRooms([MARKET], event, declaredIn(shape, after), { subjects });
  if (isListed(before) && isListed(after)) announce(EVENTS.offerChanged, ChangedOffer);
  else if (isListed(after)) announce(EVENTS.offerPublished, OfferHint);
  else if (isListed(before)) announce(EVENTS.offerClosed, Reference);
}

/** Says that offers joined the board together, in one event for each body type however many they are. */
export function announceOffers({ realtime, now }, created) {
  const listed = created.filter((offer) => offerRefusal(offer, now()) === null);
  for (const bodyType of BODY_TYPES) {
    const [first, ...others] = listed.filter((offer) => offer.requiredBodyType === bodyType);
    if (!first) continue;
    const { id, ...searchedBy } = declaredIn(OfferHint, first);
    const standsForOthers = others.some((other) => !isEmpty(differences(other, searchedBy)));
    const hint = { id, ...searchedBy, ...(standsForOthers && { standsForOthers }) };
    realtime.toRooms([MARKET], EVENTS.offerPublished, hint, { subjects: [hint] });
  }
}
