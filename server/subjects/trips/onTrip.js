import { offers } from '../../db/schema/offers.js';
import { trips } from '../../db/schema/trips.js';
import { differences, isEmpty, revise, transact } from '../../platform/database/transact.js';
import { followTrip } from '../ledger/followTrip.js';
import { announceOffer } from '../offers/hints.js';
import { termsOf } from '../offers/present.js';
import { lockOffer, termColumns } from '../offers/records.js';
import { loadTrip, lockTrip } from './access.js';
import { notifyAboutTrip } from './notify.js';
import { announceService, loadService } from './read.js';

/** One transaction's hold on a locked trip and its offer, whose rows it keeps up to date. */
export function holdTrip({ tx, context, afterCommit, user, trip, offer }) {
  const held = {
    ...{ tx, context, afterCommit, user, trip, offer },

    async reviseTrip(values) {
      const before = held.trip;
      held.trip = await revise(tx, trips, before, values);
      await followTrip(held, before);
    },

    async reviseOffer(values, terms = {}) {
      const before = held.offer;
      const hasNewTerms = !isEmpty(differences(termsOf(before), terms));
      const after = await revise(tx, offers, before, {
        ...values,
        ...(hasNewTerms && { ...termColumns(terms), termsVersion: before.version + 1 }),
      });
      held.offer = after;
      afterCommit(() => announceOffer(context, before, after));
    },

    async notify(kind, data, userIds = [trip.driverId, trip.ownerId]) {
      afterCommit(await notifyAboutTrip(tx, context, held.trip, { userIds, kind, data }));
    },
  };
  return held;
}

/**
 * Runs `work(held, service)` with a trip and its offer locked; `service` has every term. Gives the
 * Service as the user sees it afterwards, and announces it if the work changed it.
 */
export function onTrip(context, user, serviceId, work, conflicts) {
  async function run(tx, afterCommit) {
    const offer = await lockOffer(tx, (await loadTrip(tx, user, serviceId)).offerId);
    const trip = await lockTrip(tx, user, serviceId);
    const held = holdTrip({ tx, context, afterCommit, user, trip, offer });
    await work(held, await loadService(tx, { isAgent: true }, serviceId));
    if (held.trip === trip) return loadService(tx, user, serviceId);
    return announceService(tx, context, afterCommit, serviceId, user);
  }
  return transact(context, run, conflicts);
}
