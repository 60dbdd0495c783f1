import { selectTrip } from '../../mobile/app/services/features/trips/selectors.js';
import { selectOnline } from '../../mobile/app/services/kernel/sync/slice.js';
import { makeJpeg } from './client.js';
import { startPhone } from './phone.js';

const hasFetchedAll = ({ loads }) =>
  loads.trips?.loaded && Object.values(loads).every(({ loaded, loading }) => loaded && !loading);

/**
 * A phone on which that person is signed in and has fetched everything once. It stops with the
 * test `t`. `url` is another way to the server, and `now` another clock.
 */
export async function phoneOf(t, person, { url = person.url, now = Date.now, timing } = {}) {
  const phone = await startPhone(url, { timing });
  t.after(phone.stop);
  phone.hardware.now = now;
  await phone.core.signIn(person.user.authSubject);
  await phone.until(hasFetchedAll);

  return Object.assign(phone, {
    trip: ({ id }) => selectTrip(phone.state, id),
    tap: ({ id }, status) => phone.commands.trips.advance(id, status),
    photograph: ({ id }, kind, jpeg = makeJpeg()) =>
      phone.commands.trips.addPhoto(id, kind, phone.snap(jpeg)),
    requestsTo: (ending) => phone.link.requests.filter(({ path }) => path.endsWith(ending)),
    /** Loses the signal for as long as `meanwhile` takes, and resolves when it has caught up. */
    async passTunnel(meanwhile) {
      phone.setOffline(true);
      if (phone.hardware.isActive) await phone.until((state) => !selectOnline(state));
      await meanwhile?.();
      // It names no topic, so it runs at every comparison.
      const before = phone.state.loads.lostTrips;
      phone.setOffline(false);
      await phone.until((state) => state.loads.lostTrips !== before && hasFetchedAll(state));
    },
  });
}

/** A new driver with one service in `status`, and their phone. */
export async function driverOnTrip(t, make, status, options) {
  const name = crypto.randomUUID();
  const driver = await make.driverWithTruck(name);
  const service = await make.service(driver, status);
  await driver.signInAgain();
  const phone = await phoneOf(t, driver, options);
  const onServer = () => driver.ok.get(`/services/${service.id}`);
  return { name, driver, service, phone, onServer };
}
