import { startPhone } from './phone.js';
import { storedPings } from './tracks.js';
import { waitFor } from './waitFor.js';

/**
 * A phone signed in as a new driver, tracking a trip. `drive(fixes)` hands each to the task at its
 * own time, moving the phone's clock and the server's together.
 */
export async function startDrivingPhone(t, server, make, { status = 'in_transit', timing } = {}) {
  const name = `driver-${crypto.randomUUID()}`;
  const driver = await make.driverWithTruck(name);
  const { id } = await make.service(driver, status);
  const phone = await startPhone(server.url, { timing });
  t.after(() => phone.stop());
  const { gps } = phone.hardware;
  phone.hardware.now = server.clock.now;
  await phone.signIn(name);
  await waitFor(() => gps.isStarted);
  await phone.until(({ loads }) => Object.values(loads).every((load) => !load.loading));

  return {
    id,
    phone,
    driver,
    gps,
    async drive(fixes, afterEach) {
      for (const fix of fixes) {
        if (fix.time > server.clock.now()) server.clock.set(fix.time);
        await gps.deliver([fix]);
        await afterEach?.(fix);
      }
    },
    waiting: () => phone.hardware.database.get('SELECT count(*) AS count FROM pings').count,
    stored: () => storedPings(driver, id),
    track: () => driver.ok.get(`/services/${id}/track`),
    batches: () =>
      phone.link.requests
        .filter(({ path }) => path.endsWith('/pings'))
        .map(({ body }) => JSON.parse(body).pings),
  };
}
