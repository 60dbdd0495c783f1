import { setTimeout as sleep } from 'node:timers/promises';
import { waitAtMost } from '../../../mobile/app/services/kernel/timing.js';
import { AGENT_ACTIONS, openPage } from './agentActions.js';
import { FAULTS, MISHAPS } from './faults.js';
import { addsUp } from './invariants/addsUp.js';
import { bookedOnce } from './invariants/bookedOnce.js';
import { changesShown } from './invariants/changesShown.js';
import { givenBack, noteHandedOver, wasLost } from './invariants/givenBack.js';
import { agrees, queuesEmpty } from './invariants/inStep.js';
import { keptPrivate } from './invariants/keptPrivate.js';
import { loadsOnTheBoard } from './invariants/offTheBoard.js';
import { savedOnce } from './invariants/savedOnce.js';
import { keptCapacity } from './invariants/seenFirst.js';
import { trueRecord } from './invariants/trueRecord.js';
import { dealWithCases, holdsLostCancellation } from './restore.js';
import { choose, scenarioOf } from './scenario.js';
import { readServer } from './serverState.js';
import { USER_ACTIONS } from './userActions.js';
import { createWorld } from './world.js';

// The next step does not wait for a slow one, so that they overlap.
const PATIENCE_MS = 30;
const SETTLING_MS = 15_000;

function report(world, person, violations) {
  for (const violation of violations) world.violations.add(`${violation} (${person.name})`);
}

async function act(world, seat, { name, mishap = 'none', pick }) {
  await seat.openApp();
  if (!seat.isSignedIn()) return;
  const { phone, person } = seat;
  const { commands } = phone;
  const canTap = () => phone.commands === commands && !seat.isLeaving;
  const turn = { world, seat, phone, person, pick, commands, canTap };
  MISHAPS[mishap]({ seat, pick });
  const action = seat.attempt(() => USER_ACTIONS[name](turn));
  world.actions.push(action);
  await waitAtMost(PATIENCE_MS, action);
}

async function takeStep(world, step) {
  const { name, phone, pick } = step;
  const seat = world.seats[phone];
  const turn = { world, seat, person: seat.person, agent: choose(world.agents, pick), pick };
  if (name === 'raceForOffer') {
    await Promise.all(world.seats.map((each) => act(world, each, { name, pick })));
  } else if (name in USER_ACTIONS) await act(world, seat, step);
  else await (AGENT_ACTIONS[name] ?? FAULTS[name])(turn);
  await sleep(pick % 3);
  await world.network.afterStep();
  world.report(await loadsOnTheBoard(world));
  if (seat.isSignedIn()) report(world, seat.person, keptPrivate(world, seat));
}

async function heal(world) {
  for (const seat of world.seats) seat.spare();
  await world.network.heal();
  for (const seat of world.seats) {
    if (!seat.phone.hardware.isActive) seat.phone.setActive(true);
    seat.phone.setOffline(false);
    await seat.openApp();
  }
  await Promise.all(world.actions);
}

/** Gives what the server holds once the phones have caught up, or have had long enough. */
async function settle(world) {
  const deadline = Date.now() + SETTLING_MS;
  const isBusy = ({ phone }) =>
    !queuesEmpty(phone).next().done || Object.values(phone.state.loads).some((one) => one.loading);
  for (; ; await sleep(10)) {
    const isLate = Date.now() > deadline;
    for (const seat of world.seats) await act(world, seat, { name: 'dismissRefusals' });
    const hadCases = await dealWithCases({ world, agent: world.agent });
    // No notification tells that a cancelled service's case was closed. The next refresh does.
    for (const { phone } of world.seats.filter(holdsLostCancellation))
      phone.commands.refresh('lostTrips');
    if ((hadCases || world.seats.some(isBusy)) && !isLate) continue;
    // Trips and chat must arrive unasked. The fleet is fetched when its screen opens.
    await Promise.all(world.seats.map(({ phone }) => phone.commands?.refresh('fleet')));
    const server = await readServer(world);
    const isInStep = ({ phone, person }) => agrees(phone, server.get(person)).next().done;
    if (isLate || (world.seats.every(isInStep) && !world.seats.some(isBusy))) return server;
  }
}

function tally(world, trips, holdings) {
  const count = (kind) => holdings.reduce((sum, held) => sum + held[kind].length, 0);
  const ended = (status) => trips.filter((trip) => trip.status === status).length;
  return {
    ...{ trips: trips.length, delivered: ended('delivered'), cancelled: ended('cancelled') },
    changes: trips.flatMap((trip) => trip.changes).length,
    marks: trips.flatMap((trip) => trip.marks).length,
    crossed: trips.filter(({ endedAt, events }) => events.some((one) => one.receivedAt > endedAt))
      .length,
    entries: holdings.flatMap(({ accounts }) =>
      accounts.flatMap(({ entries }) => entries.filter(({ note }) => note)),
    ).length,
    settlements: trips.flatMap((trip) => trip.settlements).length,
    reinstated: trips.filter(({ id }) => wasLost(world, id)).length,
    unplaced: count('unplaced'),
    ...{ photos: count('photos'), pings: count('pings'), messages: count('messages') },
  };
}

async function check(world, server) {
  for (const seat of world.seats) {
    const { phone, person } = seat;
    report(world, person, queuesEmpty(phone));
    report(world, person, agrees(phone, server.get(person)));
    report(world, person, keptPrivate(world, seat));
  }
  for (const [person, held] of server) {
    noteHandedOver(world, person, held);
    report(world, person, givenBack(world, person, held));
    for await (const violation of savedOnce(person, held, Boolean(world.restored)))
      report(world, person, [violation]);
    report(world, person, trueRecord(world, person, held));
    report(world, person, changesShown(world, person, held));
    report(world, person, keptCapacity(person, held));
    report(world, person, addsUp(world, person, held));
  }
  world.report(await loadsOnTheBoard(world));
  const trips = [...server].flatMap(([person, held]) =>
    held.trips.filter(({ driverId }) => driverId === person.id),
  );
  const violations = [...world.violations, ...bookedOnce(world, trips)];
  return { violations, stored: tally(world, trips, [...server.values()]) };
}

/** Plays one seed, heals everything, and gives `{violations, stored}`. */
export async function runSeed(backend, seed, { onStep } = {}) {
  const scenario = scenarioOf(seed);
  const world = await createWorld(backend, scenario);
  try {
    for (const agent of world.agents) await openPage(agent, world.offers[seed % 2].id);
    for (const step of scenario.steps) {
      onStep?.({ ...step, holder: world.seats[step.phone].person.name });
      await takeStep(world, step);
    }
    await heal(world);
    return await check(world, await settle(world));
  } finally {
    world.stop();
  }
}
