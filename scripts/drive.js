// Drives a service on a demo server through the app's real core, on the tests' fake phone.
import { setTimeout as sleep } from 'node:timers/promises';
import { destinationOf, originOf } from '@freight/domain/distance';
import { isActive, missingPhotoKinds, nextStatus } from '@freight/domain/tripFlow';
import { Command, InvalidArgumentError } from 'commander';
import { selectOwnTracking } from '../mobile/app/services/features/tracking/selectors.js';
import { selectActiveTrips, selectTrip } from '../mobile/app/services/features/trips/selectors.js';
import { makeJpeg, signIn } from '../tests/support/client.js';
import { startPhone } from '../tests/support/phone.js';
import { generateFixes, startingAt } from './lib/fixes.js';
import { readFixes } from './lib/readFixes.js';
import { main } from './lib/run.js';

const REPORT_EVERY_MS = 2000;
const LONGEST_LEAD_MS = 23 * 3_600_000;

function positive(text) {
  if (!(Number(text) > 0)) throw new InvalidArgumentError('Give a number above zero.');
  return Number(text);
}

const options = new Command('npm run drive --')
  .description("Takes a demo driver's active service to in transit, and drives it.")
  .option('--server <url>', 'a demo or stand-in server', 'http://127.0.0.1:3000')
  .option('--as <name>', 'the test user who drives', 'driver')
  .option('--service <id>', "by default, the driver's running or next service")
  .option('--csv <file>', 'time,lat,lng[,speed_mps,accuracy_m]; by default, a straight route')
  .option('--kmh <number>', 'the speed on the straight route', positive, 80)
  .option('--speed <times>', 'how many times faster than real time', positive, 120)
  .option('--deliver', 'take the proof and tap Delivered at the end')
  .parse()
  .opts();

async function advanceTo(phone, serviceId, status) {
  const { trips } = phone.commands;
  const trip = () => selectTrip(phone.state, serviceId);
  while (trip().status !== status) {
    const next = nextStatus(trip().status);
    for (const kind of missingPhotoKinds(next, trip().photos)) {
      await trips.addPhoto(serviceId, kind, phone.snap(makeJpeg()));
    }
    await trips.advance(serviceId, next);
  }
  await phone.untilSent();
}

async function findTrip(phone) {
  await phone.commands.refresh('trips');
  const trip = options.service
    ? selectTrip(phone.state, options.service)
    : selectActiveTrips(phone.state).find(
        ({ driverId }) => driverId === phone.state.session.userId,
      );
  if (isActive(trip?.status)) return trip;
  throw new Error(
    `test:${options.as} has no such active service. Accept an offer in the app first.`,
  );
}

async function replay(phone, fixes) {
  const beganAt = Date.now();
  let reportedAt = beganAt;
  for (const fix of fixes) {
    const waitMs = beganAt + (fix.time - fixes[0].time) / options.speed - Date.now();
    if (waitMs > 0) await sleep(waitMs);
    await phone.hardware.gps.deliver([{ ...fix, mocked: true }]);
    const own = selectOwnTracking(phone.state);
    if (!own) throw new Error('The service ended on the way.');
    if (Date.now() - reportedAt < REPORT_EVERY_MS) continue;
    reportedAt = Date.now();
    console.log(`${own.distanceKm.toFixed(1)} km, ${own.waiting} pings waiting`);
  }
  await phone.commands.outbox.retry();
  await phone.until((state) => !selectOwnTracking(state)?.waiting);
}

async function drive(phone, recorded) {
  const viewer = await signIn(options.server, `test:${options.as}`).catch(() => {
    throw new Error(`No demo server answers at ${options.server}. Start one with npm start.`);
  });
  await phone.signIn(options.as);
  const { id, offer } = await findTrip(phone);
  await phone.commands.trips.takeOver(id);
  await phone.untilSent();
  const track = () => viewer.ok.get(`/services/${id}/track`);
  const { latest } = await track();

  const route =
    recorded ?? generateFixes(latest ?? originOf(offer), destinationOf(offer), options.kmh);
  const startAt = Math.max(Date.now() + 1000, latest ? Date.parse(latest.recordedAt) + 1000 : 0);
  const fixes = startingAt(route, startAt);
  const spanMs = fixes.at(-1).time - startAt;
  if (startAt - Date.now() + spanMs - spanMs / options.speed > LONGEST_LEAD_MS) {
    throw new Error('At this --speed the pings would be dated over a day ahead, and be ignored.');
  }

  console.log(`Driving ${offer.originCity} to ${offer.destCity}, service ${id}`);
  await advanceTo(phone, id, 'in_transit');
  await replay(phone, fixes);
  if (options.deliver) await advanceTo(phone, id, 'delivered');
  const { distanceKm, stops } = await track();
  console.log(`The server has ${distanceKm.toFixed(1)} km. Stops: ${stops.length}`);
}

await main(async () => {
  const recorded = options.csv && (await readFixes(options.csv));
  const phone = await startPhone(options.server);
  await drive(phone, recorded).finally(phone.stop);
});
