import { randomUUID } from 'node:crypto';
import { signIn } from '../../support/client.js';
import { fixturesFor, HOUR } from '../../support/fixtures.js';
import { createLedger } from './ledger.js';
import { createNetwork } from './network.js';
import { pictureNumber } from './pictures.js';
import { startSeat } from './seat.js';

const OFFER_HOURS = 12;
const BODY_TYPES_ON_OFFER = ['flatbed', 'tractor', 'flatbed', 'tractor', 'tractor'];

async function makePerson(url, make, overrides) {
  const person = await signIn(url, `test:${randomUUID()}`);
  // One picture serves as all of a person's documents, which keeps a seed cheap.
  const documentId = await person.upload(pictureNumber(0));
  person.upload = () => documentId;
  person.user = await person.ok.put('/me', await make.profileInput(person, overrides));
  return person;
}

// Two flatbeds compete for loads. Two tractors do too, and for their owner's two trailers.
async function makePeople(url, make) {
  const [ana, marta, luis, bruno] = await Promise.all(
    [{}, {}, { roles: ['driver'] }, {}].map((overrides) => makePerson(url, make, overrides)),
  );
  const tractor = { bodyType: 'tractor' };
  [ana.vehicle, bruno.vehicle, luis.vehicle, marta.vehicle, luis.trailer] = await Promise.all([
    make.approvedVehicle(ana),
    make.approvedVehicle(bruno),
    make.hiredVehicle(marta, luis, tractor),
    make.approvedVehicle(marta, tractor),
    make.approvedTrailer(marta),
    make.approvedTrailer(marta),
  ]);
  luis.employer = marta;
  return Object.entries({ ana, marta, luis, bruno }).map(([name, person]) =>
    Object.assign(person, { name, fixes: 0, ledger: createLedger() }),
  );
}

/** New people, trucks and offers, with a phone for each person but one, and a second for Ana. */
export async function createWorld(backend, { fates }) {
  // The offers of the seed before expire.
  backend.passTime((OFFER_HOURS + 1) * HOUR);
  const make = fixturesFor({ url: backend.server.url, context: { now: backend.now } });
  const agent = await make.agent();
  let serial = 0;

  const world = {
    backend,
    make,
    agent,
    agents: [agent, backend.secondAgent],
    people: await makePeople(backend.server.url, make),
    network: createNetwork(),
    offers: [],
    /** What the users have begun. A step does not wait for its end. */
    actions: [],
    /** What went wrong while the steps ran, as opposed to what is found after them. */
    violations: new Set(),
    report: (found) => [...found].forEach((violation) => world.violations.add(violation)),
    /** Each saved edit of an offer, with the offer before and after. */
    edits: [],
    /** Each entry that an agent was told had been recorded. */
    entries: [],
    /** When each time that a phone's clock showed really was. */
    trueTimes: new Map(),
    /** Marks what a user makes, so that it can be told apart without trusting the app's ids. */
    nextSerial: () => (serial += 1),
    async publishOffer(requiredBodyType) {
      const pickup = { pickupFrom: make.timeIn(HOUR), pickupTo: make.timeIn(OFFER_HOURS * HOUR) };
      world.offers.push(await make.offer({ requiredBodyType, ...pickup }));
    },
    stop: () => world.seats.forEach((seat) => seat.phone.stop()),
  };
  for (const bodyType of BODY_TYPES_ON_OFFER) await world.publishOffer(bodyType);
  // Accepting needs a connection, so two begin with a trip that they can run without one.
  const [ana, marta, luis] = world.people;
  await make.tryAccept(ana, world.offers[0]);
  await make.tryAccept(luis, world.offers[1], { trailerId: luis.trailer.id });
  world.seats = await Promise.all([ana, marta, luis, ana].map((one) => startSeat(world, one)));
  world.seats.at(-1).isSecondPhone = true;
  world.seats.forEach((seat, index) => world.network.disturb(seat.phone.link, fates[index]));
  return world;
}
