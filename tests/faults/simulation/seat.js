import { startPhone } from '../../support/phone.js';
import { fitClock } from './phoneClock.js';
import { watchScreen } from './screen.js';

const TIMING = { firstRetry: 5, longestRetry: 60, lastSendBeforeSignOut: 40, socketHeadStart: 100 };
const UNHARMED = { writesToLive: Infinity, diesAtCommit: false, writesToFail: 0 };

/** A phone and whoever holds it. Its app can die at any write, and is opened when next needed. */
export async function startSeat(world, person) {
  const phone = await startPhone(world.backend.server.url, { timing: TIMING });
  const { hardware } = phone;
  let die;
  let death;

  function beginLife() {
    seat.isDead = false;
    death = new Promise((resolve) => (die = resolve));
    watchScreen(world, seat);
  }

  const seat = {
    phone,
    person,
    isDead: false,
    isLeaving: false,
    clock: fitClock(world, hardware),
    /** Stands for the present session, by which the server tells phones apart. */
    signIn: { hasEnded: false },
    ...UNHARMED,
    spare: () => Object.assign(seat, UNHARMED),
    isSignedIn: () => !seat.isDead && phone.state.session.status === 'signedIn',

    /** Waits for something that the app does, unless it dies first. Only coded errors are its own. */
    attempt: (work) =>
      Promise.race([work(), death]).catch((error) => {
        if (!error.code || error.code.startsWith('ERR_')) {
          world.violations.add(`crash: ${error.stack}`);
        }
      }),

    kill() {
      Object.assign(seat, { writesToLive: Infinity, diesAtCommit: false, isDead: true });
      phone.kill();
      die();
    },

    async openApp() {
      if (seat.isDead) {
        const ready = phone.launch();
        beginLife();
        await seat.attempt(() => ready);
      }
      if (seat.isDead || seat.isSignedIn()) return;
      seat.signIn.hasEnded = true;
      seat.signIn = { hasEnded: false };
      await seat.attempt(() => phone.core.signIn(seat.person.user.authSubject));
    },
  };

  hardware.beforeWrite = (write) => {
    hardware.isDiskFull = (seat.writesToFail -= 1) >= 0;
    const isFatal = (seat.writesToLive -= 1) < 0 || (seat.diesAtCommit && write === 'commit');
    if (isFatal) seat.kill();
  };

  beginLife();
  await seat.openApp();
  await phone.until(({ loads }) => loads.fleet?.loaded);
  return seat;
}
