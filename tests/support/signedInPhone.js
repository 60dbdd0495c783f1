import { selectTrip } from '../../mobile/app/services/trips/selectors.js';
import { makeJpeg } from './client.js';
import { startPhone } from './phone.js';

/** A phone signed in as `test:<name>` that has fetched its trips. It stops with the test `t`. */
export async function signedInPhone(t, server, name, options) {
  const phone = await startPhone(server.url, options);
  t.after(phone.stop);
  await phone.signIn(name);
  await phone.commands.refresh('trips');

  phone.trip = ({ id }) => selectTrip(phone.state, id);
  phone.tap = ({ id }, status) => phone.commands.trips.advance(id, status);
  phone.photograph = ({ id }, kind, jpeg = makeJpeg()) =>
    phone.commands.trips.addPhoto(id, kind, phone.snap(jpeg));
  phone.requestsTo = (ending) => phone.link.requests.filter(({ path }) => path.endsWith(ending));
  return phone;
}

/** A new driver with one service in `status`, and their phone. */
export async function driverOnTrip(t, server, make, status, options) {
  const name = crypto.randomUUID();
  const driver = await make.driverWithTruck(name);
  const service = await make.service(driver, status);
  const phone = await signedInPhone(t, server, name, options);
  const onServer = () => driver.ok.get(`/services/${service.id}`);
  return { name, driver, service, phone, onServer };
}
