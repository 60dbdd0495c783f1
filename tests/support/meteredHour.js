import assert from 'node:assert/strict';
import { selectOwnTracking } from '../../mobile/app/services/features/tracking/selectors.js';
import { startDrivingPhone } from './drivingPhone.js';
import { startMeter } from './meter.js';
import { MINUTE, northbound } from './tracks.js';
import { waitFor } from './waitFor.js';

const SECONDS = 3600;
const HEARTBEAT_BYTES = (SECONDS / 25) * (3 + 7);

/**
 * Drives an hour at 80 km/h on a moved clock, and gives the `bytes` that it took, its `requests`, and how
 * many `offerNotices` the phone showed.
 * In the background, fixes come 20 s at a time. An app that `isKilled` starts anew for each delivery.
 * Meanwhile `offersAnHour` offers that fit the truck are published, and leave the list again, and the
 * phone loses its signal and `reconnects` that often.
 */
export async function driveMeteredHour(t, server, make, conditions) {
  const { isActive, isKilled, offersAnHour = 0, reconnects = 0 } = conditions;
  const { now } = server.clock;
  const meter = await startMeter(t, server);
  // The wait that gathers a burst of offers runs on real time, which would hide most of their cost.
  const timing = { offerBurst: 0 };
  const trip = await startDrivingPhone(t, { ...server, url: meter.url }, make, { timing });
  trip.phone.setActive(isActive);
  const fixes = northbound({ startAt: now() + 1000, count: SECONDS, everyMs: 1000, kmh: 80 });
  const { io } = server.context.realtime;
  const sockets = () => io.local.in(`user:${trip.driver.id}`).fetchSockets();
  await trip.drive(fixes.slice(0, 1));
  await waitFor(async () => (await sockets()).length > 0);
  meter.bytes = isKilled ? 0 : HEARTBEAT_BYTES;
  const requestsBefore = trip.phone.link.requests.length;

  const isDue = (done, anHour, time) => done < ((time - fixes[0].time) / 1000 / SECONDS) * anHour;
  let tunnels = 0;
  let published = 0;
  let listed = null;
  async function trade(time) {
    if (!isDue(published, offersAnHour, time)) return;
    if (listed)
      await (await make.agent()).ok.patch(`/ops/offers/${listed.id}`, { status: 'withdrawn' });
    listed = await make.offer();
    published += 1;
  }

  let sharedAt = fixes[0].time;
  const perDelivery = isActive ? 4 : 20;
  for (let first = 1; first < fixes.length; first += perDelivery) {
    const delivery = fixes.slice(first, first + perDelivery);
    const { time } = delivery.at(-1);
    server.clock.set(time);
    if (isKilled) await trip.phone.restart();
    await trip.gps.deliver(delivery);
    assert.ok(time - sharedAt <= 85_000, `The position was ${time - sharedAt} ms old`);
    await trade(time);
    for (; isDue(tunnels, reconnects, time); tunnels += 1) await trip.phone.passTunnel();
    if (trip.waiting() === 0) sharedAt = selectOwnTracking(trip.phone.state).position.time;
    // The server's timer runs on real time, so its notice is given here.
    const [socket] = await sockets();
    if (isKilled || socket.data.expiresAt - now() > MINUTE) continue;
    socket.emit('session:expiring');
    await waitFor(() => socket.data.expiresAt - now() > MINUTE);
  }
  return {
    bytes: meter.bytes,
    requests: trip.phone.link.requests.length - requestsBefore,
    offerNotices: trip.phone.hardware.notifications.filter(({ key }) => key === 'offers').length,
  };
}
