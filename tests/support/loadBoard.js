import { selectOfferList } from '../../mobile/app/services/features/offers/slice.js';
import { selectLoad } from '../../mobile/app/services/kernel/sync/slice.js';
import { fixturesFor } from './fixtures.js';
import { startPhone } from './phone.js';
import { startServer } from './server.js';

export const from = (originCity, originLat, originLng) => ({ originCity, originLat, originLng });
/** Offer fields that name two towns, and leave their points and the distance to the server. */
export const between = (originCity, destCity) => ({
  ...{ originCity, originLat: null, originLng: null },
  ...{ destCity, destLat: null, destLng: null, distanceKm: null },
});
export const FROM_CALI = from('Cali', 3.4372, -76.5225);

/** A server with no offers, Ana and her truck, and a phone not yet signed in. They stop with `t`. */
export async function openLoadBoard(t) {
  const server = await startServer();
  const phone = await startPhone(server.url);
  t.after(() => {
    phone.stop();
    return server.stop();
  });
  const make = fixturesFor(server);

  async function signIn(name = 'ana') {
    await phone.signIn(name);
    await phone.until(selectOfferList);
    await phone.until((state) => !selectLoad(state, 'offers').loading);
  }

  /** Holds back the answer to the next request that matches, which the server has already written. */
  function holdNextReply(pattern) {
    const held = { isWritten: false };
    const released = new Promise((resolve) => (held.release = resolve));
    phone.link.intercept = ({ path }) => {
      if (!pattern.test(path)) return undefined;
      phone.link.intercept = () => {};
      return {
        get holdReply() {
          held.isWritten = true;
          return released;
        },
      };
    };
    return held;
  }

  return {
    ...{ server, make, phone, signIn, holdNextReply },
    ana: await make.driverWithTruck('ana'),
    offers: () => phone.commands.offers,
    listed: () => selectOfferList(phone.state)?.offers.map((offer) => offer.id),
  };
}
