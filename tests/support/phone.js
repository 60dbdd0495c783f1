import { randomUUID } from 'node:crypto';

import { createCore } from '../../mobile/app/services/core.js';
import { defineTasks } from '../../mobile/app/services/tasks.js';
import { checkOutbox, collectBreaches } from './contract.js';
import { startLink } from './link.js';
import { createDevice, createHardware } from './phoneHardware.js';
import { waitFor } from './waitFor.js';

const QUICK_RETRIES = { firstRetry: 20, longestRetry: 200 };

/** The app's real core on fake hardware, reaching the server through a link that tests can break. */
export async function startPhone(
  serverUrl,
  { timing, hardware = createHardware(), isOffline = false } = {},
) {
  const link = await startLink(serverUrl);
  link.setOffline(isOffline);
  const config = { apiUrl: link.url, timing: { ...QUICK_RETRIES, ...timing } };
  const breaches = collectBreaches();
  let run = null;

  const phone = {
    hardware,
    link,
    core: null,
    device: null,
    get commands() {
      return phone.core.commands();
    },
    get state() {
      return phone.core.store.getState();
    },
    /** Waits for a selector to return something truthy. */
    until: (select) => waitFor(() => select(phone.state)),
    untilSent: () => phone.until((state) => state.outbox.every((entry) => entry.refusal)),
    signIn: (name) => phone.core.signIn(`test:${name}`),

    /** A picture as the capture screens hand it over. */
    snap(jpeg, place) {
      const uri = `camera://${randomUUID()}`;
      hardware.cameraRoll.set(uri, jpeg);
      return { uri, takenAt: new Date(hardware.now()).toISOString(), ...place };
    },
    setOffline(isOffline) {
      link.setOffline(isOffline);
      hardware.isConnected = !isOffline;
      hardware.events.emit('network', !isOffline);
    },
    setActive(isActive) {
      hardware.isActive = isActive;
      hardware.events.emit('appState', isActive);
    },

    launch() {
      run = { isDead: false };
      phone.device = createDevice(hardware, run);
      phone.core = createCore({
        device: phone.device,
        config: { ...config, version: hardware.appVersion },
      });
      checkOutbox(phone.core.store, breaches.report);
      defineTasks(phone);
      return phone.core.ready;
    },
    /** As the system does it: nothing more is written, and an open transaction is lost. */
    kill() {
      run.isDead = true;
      phone.core.stop();
      if (hardware.database.inTransaction) hardware.database.exec('ROLLBACK');
    },
    restart() {
      phone.kill();
      return phone.launch();
    },
    stop() {
      phone.kill();
      link.stop();
      hardware.database.close();
      breaches.assertNone();
    },
  };
  await phone.launch();
  return phone;
}
