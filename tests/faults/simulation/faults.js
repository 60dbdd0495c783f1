import { ACCESS_TOKEN_MS } from '../../../server/subjects/auth/accessTokens.js';
import { DAY, HOUR } from '../../support/fixtures.js';
import { MINUTE } from '../../support/tracks.js';
import { backUp, dealWithCases, goBack } from './restore.js';
import { choose } from './scenario.js';

const SKEWS_MS = [0, HOUR / 6, -HOUR / 6, 5 * HOUR, -5 * HOUR, 400 * DAY, -400 * DAY];

/** Gives `work` a `restart()`, and keeps every phone away until it has ended. */
async function whileServerIsDown(world, work) {
  const { backend, network, seats, people, agents } = world;
  const links = seats.map(({ phone }) => phone.link);
  const wereOffline = links.map((link) => link.isOffline);
  network.isServerDown = true;
  for (const link of links) link.setOffline(true);
  await work(async () => {
    await backend.restart();
    for (const client of [...agents, ...people]) client.url = backend.server.url;
  });
  for (const link of links) link.serverUrl = backend.server.url;
  links.forEach((link, index) => link.setOffline(wereOffline[index]));
  network.isServerDown = false;
}

/** The holder signs out, whatever the warning says, and whoever has no phone takes this one. */
async function switchAccount({ world, seat }) {
  await seat.openApp();
  if (!seat.isSignedIn()) return;
  const { phone, person } = seat;
  const { core, commands } = phone;
  // The question about what is unsent covers the screen, so no tap comes after it.
  seat.isLeaving = true;
  await seat.attempt(async () => {
    const unsent = await commands.sendBeforeSignOut();
    if (seat.isDead) return;
    person.ledger.warnOfLoss(unsent);
    await core.signOut();
    if (seat.isSecondPhone) return;
    const holders = world.seats.filter((each) => !each.isSecondPhone).map((each) => each.person);
    seat.person = world.people.find((other) => !holders.includes(other));
  });
  seat.isLeaving = false;
  await seat.openApp();
}

function fillDisk({ seat, pick }) {
  seat.writesToFail = 1 + (pick % 12);
  seat.hasBeenFull = true;
}

/** Faults aimed at the very writes that a user's step is about to make. */
export const MISHAPS = {
  none() {},
  killAtCommit: ({ seat }) => (seat.diesAtCommit = true),
  killSoon: ({ seat, pick }) => (seat.writesToLive = pick % 4),
  fillDisk,
};

/** The faults that are steps. Those of single requests are in network.js. */
export const FAULTS = {
  loseSignal: ({ seat }) => seat.phone.setOffline(true),
  regainSignal: ({ world, pick }) =>
    choose(
      world.seats.filter(({ phone }) => phone.link.isOffline),
      pick,
    )?.phone.setOffline(false),
  leaveOrReturn: ({ seat: { phone } }) => phone.setActive(!phone.hardware.isActive),
  killAtWrite: ({ seat, pick }) => (seat.writesToLive = pick % 10),
  fillDisk,
  skewClock: ({ seat, pick }) => seat.clock.skew(choose(SKEWS_MS, pick)),
  sleep: ({ seat, pick }) => seat.clock.sleep((3 + (pick % 45)) * MINUTE),
  reboot({ seat, pick }) {
    seat.kill();
    seat.clock.reboot((1 + (pick % 20)) * MINUTE);
  },
  expireTokens: ({ world }) => world.backend.passTime(ACCESS_TOKEN_MS + 1000),
  restartServer: ({ world }) => whileServerIsDown(world, (restart) => restart()),
  backUp,
  restore: ({ world }) => whileServerIsDown(world, (restart) => goBack(world, restart)),
  dealWithCases,
  switchAccount,
};
