import { LIMITS } from '@freight/domain/limits';
import { isActive } from '@freight/domain/tripFlow';

import { isBug, Refusal } from '../../kernel/errors.js';
import { selectIsLost } from '../../kernel/restore/lost.js';
import { keepAcknowledgedPings } from './keptPings.js';
import { timedPings } from './pingTimes.js';
import { selectTrackedTrip } from './selectors.js';

// Leaves ten seconds for the request, so that the server's position is never 90 s old.
const HOLD_MS = 80_000;
const REST_MS = 10 * 60_000;

const NEWEST = 'SELECT seq, body FROM pings WHERE serviceId = ? ORDER BY seq DESC LIMIT ?';

/** Sends saved pings, always the newest first, so that a backlog never delays the live position. */
export function startSending(session, logbook, deliveries) {
  const { device, clock, scope, db, store, api, lanes, refreshers, memory } = session;
  const flushing = new Set();
  const restingSince = new Map(logbook.list().map((log) => [log.serviceId, log.stuckAt]));
  let timer = null;

  const isTracked = (log) => selectTrackedTrip(store.getState())?.id === log.serviceId;
  const withPings = () => logbook.list().filter((log) => log.waiting > 0);

  // Android stops timers in the background, so the last fix before the deadline must do the sending.
  function holdLeftMs(log) {
    if (!isTracked(log) || flushing.has(log.serviceId)) return 0;
    if (log.waiting >= LIMITS.pingsPerBatch) return 0;
    const hasNews = (log.lastPing?.time ?? null) !== log.sharedAt;
    const since = hasNews ? log.sharedAt : log.sentAt;
    const fixes = deliveries.last();
    const heldMs = Math.max(clock.now(), fixes.newest) - since;
    return heldMs < 0 ? 0 : HOLD_MS - fixes.gapMs - heldMs;
  }

  const isResting = (log) => Math.abs(device.now() - restingSince.get(log.serviceId)) < REST_MS;
  const isLost = (log) => selectIsLost(store.getState(), log.serviceId);
  const readyLogs = () => withPings().filter((log) => !isResting(log) && !isLost(log));

  async function sendBatch({ serviceId, lastPing, endTappedAt }) {
    const assertNoLoss = memory.watch();
    const rows = await db.all(NEWEST, [serviceId, LIMITS.pingsPerBatch]);
    const saved = rows.map((row) => JSON.parse(row.body));
    const batch = await timedPings(clock, saved);
    const sentAt = clock.now();
    const { serviceStatus, isTrackedElsewhere } = await api.post(`/services/${serviceId}/pings`, {
      ...batch,
      ...(!batch.isTimed && { sentAt: new Date(device.now()).toISOString() }),
      ...(endTappedAt && { endTappedAt }),
    });
    // The ending may have overtaken this batch, which was then judged without knowing of the tap.
    if (logbook.get(serviceId).endTappedAt !== endTappedAt) return;
    const hasEnded = !isActive(serviceStatus) && isTracked({ serviceId });

    // Every ping now has its verdict, and a rejected one would only be rejected again.
    await db.transaction(async (tx) => {
      assertNoLoss();
      if (rows.length > 0) await keepBatch(tx, serviceId, batch);
      const sent = rows.map((row) => row.seq);
      await tx.run(`DELETE FROM pings WHERE seq IN (${sent.map(() => '?')})`, sent);
      const log = logbook.get(serviceId);
      const waiting = rows.length === 0 ? 0 : log.waiting - rows.length;
      const sharedAt = lastPing?.time ?? null;
      const isOver = log.isOver || hasEnded;
      await logbook.put(tx, { ...log, waiting, sentAt, sharedAt, isOver, stuckAt: null });
    });
    if (rows.length === LIMITS.pingsPerBatch) flushing.add(serviceId);
    else flushing.delete(serviceId);
    if (hasEnded) await Promise.all(['trips', 'notifications'].map(refreshers.request));
    else if (isTrackedElsewhere && isTracked({ serviceId })) await refreshers.request('trips');
  }

  async function markStuck({ serviceId }, error) {
    await session.log.error('pings', error, 'stuck');
    await logbook.change(serviceId, () => ({ stuckAt: device.now() }));
  }

  async function sendNext({ isHurried }) {
    clearTimeout(timer);
    if (isHurried) restingSince.clear();
    if (isHurried) for (const log of withPings()) flushing.add(log.serviceId);

    const ready = readyLogs();
    const due = ready.filter((log) => holdLeftMs(log) <= 0);
    const log = due.find(isTracked) ?? due[0];
    if (!log) {
      if (ready.length > 0) timer = setTimeout(lane.wake, holdLeftMs(ready[0]));
      return false;
    }
    try {
      await sendBatch(log);
    } catch (error) {
      // Refused pings are kept. Those of a past trip rest, so as not to hold up the present one's.
      if (isBug(error)) await markStuck(log, error);
      else if (!(error instanceof Refusal) || isTracked(log)) throw error;
      restingSince.set(log.serviceId, device.now());
    }
    return true;
  }

  const countUnsent = () => withPings().reduce((sum, log) => sum + log.waiting, 0);
  const lane = lanes.open('pings', sendNext, {
    countUnsent,
    hasWork: () => readyLogs().length > 0,
  });
  const keepBatch = keepAcknowledgedPings(session, logbook, lane);
  scope.onClose(() => clearTimeout(timer));
}
