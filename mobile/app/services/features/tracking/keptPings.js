const KIND = 'pings';

// Numbered below those that are waiting, which are newer and so go first.
const QUEUE_AGAIN = `INSERT INTO pings (seq, serviceId, body)
  SELECT (SELECT coalesce(min(seq), 0) FROM pings) - ? + key, ?, value FROM json_each(?)`;

/** Queues again the pings that a restore lost. Returns `keep(tx, serviceId, batch)` for a sent batch. */
export function keepAcknowledgedPings({ acknowledged, needs }, logbook, lane) {
  acknowledged.define(KIND, async (tx, batches) => {
    for (const serviceId of new Set(batches.map((batch) => batch.serviceId))) {
      const pings = batches.flatMap((batch) => (batch.serviceId === serviceId ? batch.pings : []));
      await tx.run(QUEUE_AGAIN, [pings.length, serviceId, JSON.stringify(pings)]);
      const log = logbook.get(serviceId);
      await logbook.put(tx, { ...log, waiting: log.waiting + pings.length });
    }
    tx.afterCommit(lane.hurry);
  });

  needs.trips.onGivenUp(async (tx, serviceId) => {
    await tx.run('DELETE FROM pings WHERE serviceId = ?', [serviceId]);
    await logbook.put(tx, { ...logbook.get(serviceId), waiting: 0 });
  });

  return (tx, serviceId, batch) => {
    const pings = batch.pings.map((ping) =>
      batch.isTimed ? { ...ping, at: ping.at ?? ping.recordedAt } : ping,
    );
    return acknowledged.keep(tx, { id: pings[0].id, kind: KIND, body: { serviceId, pings } });
  };
}
