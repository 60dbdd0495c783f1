// Trucks on the road, as the agents' queue comes to know of them.
import { randomUUID } from 'node:crypto';
import { TOWNS } from '@freight/domain/atlas/towns';
import { withRests } from '@freight/domain/roads/feasibility';
import { roadBetween } from '@freight/domain/roads/road';
import { eq } from 'drizzle-orm';
import { offers, positions, trips, users, vehicles } from '../../server/db/schema/index.js';
import { HOUR } from './fixtures.js';
import { MINUTE, moved, northbound, pingOf } from './tracks.js';

const townCalled = (name) => TOWNS.find((town) => town.name === name);

/** A loaded truck from Bogotá to Medellín, unless `terms` say otherwise. */
export async function truckOn({ server, make }, status = 'in_transit', terms = {}) {
  const driver = await make.driverWithTruck();
  const service = await make.service(driver, status, terms);
  const send = (fixes) =>
    driver.ok.post(`/services/${service.id}/pings`, {
      pings: fixes.map(pingOf),
      sentAt: make.timeIn(),
    });
  const ago = (ms) => server.clock.now() - ms;
  return {
    ...service,
    driver,
    passes(town, { agoMs = 0, mocked } = {}) {
      const startAt = ago(agoMs + 2 * MINUTE);
      const fixes = northbound({
        startAt,
        count: 3,
        everyMs: MINUTE,
        kmh: 50,
        from: townCalled(town),
      });
      return send(fixes.map((fix) => ({ ...fix, mocked })));
    },
    standsIn(town, forMs, { agoMs = 0 } = {}) {
      const [startAt, everyMs] = [ago(agoMs + forMs), Math.floor(forMs / 49)];
      return send(northbound({ startAt, count: 50, everyMs, from: townCalled(town) }));
    },
  };
}

const CITIES = TOWNS.slice(0, 30);

const endAt = (end, { name, department, lat, lng }) => ({
  [`${end}City`]: name,
  [`${end}Department`]: department,
  [`${end}Lat`]: lat,
  [`${end}Lng`]: lng,
});

// How long a truck has stood, and how long its phone has been quiet, at half past nine in the morning.
const HABITS = [
  { name: 'driving' },
  { name: 'in a pass with no signal', quietMs: 45 * MINUTE },
  { name: 'at a meal', stoodMs: 1.5 * HOUR },
  { name: 'asleep', stoodMs: 8 * HOUR },
  { name: 'asleep, with the phone off', stoodMs: 9.5 * HOUR, quietMs: 9 * HOUR },
];

/** Trips with nothing wrong between the largest cities: copies of `model`, since the API would take a minute. */
export async function addOrdinaryTrips({ context: { db, now } }, model, count) {
  const rowOf = async (table, id) => (await db.select().from(table).where(eq(table.id, id)))[0];
  const trip = await rowOf(trips, model.id);
  const vehicle = await rowOf(vehicles, model.vehicleId);
  const { number, payPerKm, rate, ...offer } = await rowOf(offers, model.offerId);
  const ago = (ms = 0) => new Date(now() - ms);

  const made = Array.from({ length: count }, (_, index) => {
    const id = randomUUID();
    const [from, to] = [index, index + 1 + Math.floor(index / 30)].map((at) => CITIES[at % 30]);
    const { line, distanceKm, drivingMinutes } = roadBetween(from, to);
    const [lat, lng, , minutes] = line[(index * 7) % line.length];
    const { stoodMs = 0, quietMs } = HABITS[index % HABITS.length];
    const spentMs = withRests(minutes) * MINUTE + stoodMs + HOUR;
    const deliveryBy = ago(spentMs - withRests(drivingMinutes) * MINUTE - 22 * HOUR).toISOString();
    const terms = {
      ...trip.terms,
      ...endAt('origin', from),
      ...endAt('dest', to),
      distanceKm,
      deliveryBy,
    };
    const people = { ownerId: id, driverId: id };
    return new Map([
      [users, { id, createdAt: ago() }],
      [vehicles, { ...vehicle, ...people, id, plate: `Z${index}` }],
      [offers, { ...offer, id }],
      [
        trips,
        {
          ...trip,
          ...people,
          id,
          offerId: id,
          vehicleId: id,
          statusChangedAt: ago(spentMs),
          terms,
        },
      ],
      [
        positions,
        {
          ...{
            serviceId: id,
            ...moved({ lat, lng }, 6000, index),
            stoppedSince: stoodMs ? ago(stoodMs) : null,
          },
          ...{ seenAt: ago(quietMs), lastFixAt: ago(quietMs), heardAt: ago(quietMs) },
          ...{ revision: 1, anyMocked: false, anyAfterCancellation: false },
        },
      ],
    ]);
  });
  for (const table of made[0].keys())
    await db.insert(table).values(made.map((rows) => rows.get(table)));
}
