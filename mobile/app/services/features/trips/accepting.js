import { isActive } from '@freight/domain/tripFlow';

import { isBug, NoAnswer, Refusal } from '../../kernel/errors.js';
import { createSharedWork } from '../../kernel/sync/sharedWork.js';

const ATTEMPT = 'acceptAttempt';

/**
 * Accepting needs a connection and is never sent again by itself. The attempt is saved first, by
 * offer id, so that after a lost reply or a crash the app can ask the server what happened.
 */
export async function startAccepting(
  { device, db, api, records, refreshers, log },
  { reloadTrip },
) {
  const shareAttempt = createSharedWork();
  const attempts = (outcome) => records.list(ATTEMPT).filter((each) => each.outcome === outcome);
  const forget = (tx, offerId) => records.remove(tx, ATTEMPT, offerId);

  const interrupted = attempts('sending').map((attempt) => ({ ...attempt, outcome: 'unknown' }));
  if (interrupted.length > 0)
    await records.save(ATTEMPT, ...interrupted).catch(log.noting('trips/accept'));

  refreshers.define('acceptAttempts', async () => {
    for (const attempt of attempts('unknown')) {
      if (await reloadTrip(attempt.serviceId)) continue;
      await db.transaction(async (tx) => {
        const isUnchanged = records.get(ATTEMPT, attempt.id) === attempt;
        if (isUnchanged) await records.put(tx, ATTEMPT, { ...attempt, outcome: 'not_accepted' });
      });
    }
  });

  // A second try keeps the id, so a first that did arrive is found, and not lost to "already taken".
  function serviceIdFor(offerId) {
    const earlierId = records.get(ATTEMPT, offerId)?.serviceId;
    const earlier = records.get('trip', earlierId);
    return earlierId && (!earlier || isActive(earlier.status)) ? earlierId : device.uuid();
  }

  async function send(offerId, choice) {
    const serviceId = serviceIdFor(offerId);
    const attempt = { id: offerId, serviceId };
    await records.save(ATTEMPT, { ...attempt, outcome: 'sending' });
    try {
      await records.save(
        'trip',
        await api.post(`/offers/${offerId}/accept`, { serviceId, ...choice }),
      );
    } catch (error) {
      if (error instanceof Refusal) {
        await db.transaction((tx) => forget(tx, offerId));
        throw error;
      }
      log.error('trips/accept', error);
      await records.save(ATTEMPT, { ...attempt, outcome: 'unknown' });
      await refreshers.request('acceptAttempts');
      if (!records.get('trip', serviceId))
        throw isBug(error) ? error : new NoAnswer({ cause: error });
    }
    await db.transaction((tx) => forget(tx, offerId));
    return records.get('trip', serviceId);
  }

  return {
    /** Returns the trip. After a NoAnswer, `selectAcceptOutcomes` says what came of it. */
    accept({ offerId, offerVersion, vehicleId, trailerId }) {
      const choice = { offerVersion, vehicleId, trailerId: trailerId ?? undefined };
      return shareAttempt(offerId, () => send(offerId, choice));
    },

    /** An attempt that came to nothing is kept, since its request may yet arrive. */
    dismissAcceptOutcome: (offerId) =>
      db.transaction(async (tx) => {
        const attempt = records.get(ATTEMPT, offerId);
        if (!attempt) return;
        if (records.get('trip', attempt.serviceId)) await forget(tx, offerId);
        else await records.put(tx, ATTEMPT, { ...attempt, told: attempt.outcome });
      }),
  };
}
