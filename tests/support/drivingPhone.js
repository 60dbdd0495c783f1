import { driverOnTrip } from './signedInPhone.js';
import { northbound, storedPings } from './tracks.js';
import { waitFor } from './waitFor.js';

export const isPings = ({ path }) => path.endsWith('/pings');

/**
 * A phone signed in as a new driver, tracking a trip. `drive(fixes)` hands each to the task at its
 * own time, moving the phone's clock and the server's together.
 */
export async function startDrivingPhone(t, server, make, { status = 'in_transit', timing } = {}) {
  const options = { url: server.url, now: server.clock.now, timing };
  const { driver, service, phone } = await driverOnTrip(t, make, status, options);
  const { id } = service;
  const { gps } = phone.hardware;
  await waitFor(() => gps.isStarted);
  const waiting = () => phone.hardware.database.get('SELECT count(*) AS count FROM pings').count;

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
    /** Fixes that begin now. */
    road: (count, everyMs = 10_000, kmh = 75) =>
      northbound({ startAt: server.clock.now() + 1000, count, everyMs, kmh }),
    waiting,
    /** Resolves when every ping has gone. */
    async reconnect() {
      phone.setOffline(false);
      await waitFor(() => waiting() === 0);
    },
    stored: () => storedPings(driver, id),
    track: () => driver.ok.get(`/services/${id}/track`),
    batches: () => phone.requestsTo('/pings').map(({ body }) => JSON.parse(body).pings),
  };
}
