import { randomUUID } from 'node:crypto';
import { HOUR } from './fixtures.js';
import { SITES } from './sites.js';
import { MINUTE, pingOf } from './tracks.js';

/** A hired driver's service between the usual sites, with moves that take the server's clock along. */
export async function startHaul(server, make, offer) {
  const { owner, driver } = await make.ownerAndDriver();
  const service = await make.service(driver, 'assigned', {
    ...{ ...SITES, pickupFrom: make.timeIn(), pickupTo: make.timeIn(6 * HOUR) },
    ...offer,
  });
  const path = `/services/${service.id}`;
  const now = () => ({ at: make.timeIn(), occurredAt: make.timeIn() });

  async function ping(points) {
    for (let first = 0; first < points.length; first += 50) {
      const pings = points.slice(first, first + 50).map(pingOf);
      await driver.ok.post(`${path}/pings`, { pings, sentAt: make.timeIn() });
    }
  }

  return {
    ...{ owner, driver, service, path, ping },
    step: (status) => driver.ok.post(`${path}/status`, make.stepInput(status, now())),
    mark: (kind) => driver.ok.post(`${path}/marks`, { id: randomUUID(), kind, ...now() }),
    photo: async (kind, { jpeg, ...fields } = {}) =>
      make.addPhoto(driver, service, kind, {
        ...{ mediaId: await driver.upload(jpeg), at: make.timeIn(), source: 'camera' },
        ...fields,
      }),
    /** Goes straight from one point to another, with a ping every few minutes. */
    async drive(from, to, minutes, every = 5) {
      const count = Math.ceil(minutes / every);
      const start = server.clock.now();
      const pointAt = (share) => ({
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
        time: start + minutes * MINUTE * share,
      });
      server.clock.advance(minutes * MINUTE);
      await ping(Array.from({ length: count }, (_, at) => pointAt((at + 1) / count)));
    },
  };
}

/** Takes a loading haul to Delivered, with a signature that has these fields. */
export async function finishHaul({ photo, step }, signature) {
  await photo('loading');
  await step('in_transit');
  await photo('delivery');
  await photo('delivery_document', { source: 'signature', ...signature });
  return step('delivered');
}
