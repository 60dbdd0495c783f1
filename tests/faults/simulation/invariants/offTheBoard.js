import { sql } from 'drizzle-orm';

/**
 * No offer is open once a step or a photo has shown it on a truck, unless an agent has decided so
 * since. One statement reads it, so that phones that are still sending cannot blur it.
 */
export async function loadsOnTheBoard({ backend, offers }) {
  const { rows } = await backend.server.context.db.execute(sql`
    select t.status from offers o join trips t on t.offer_id = o.id
    where o.id in ${offers.map(({ id }) => id)} and o.status = 'open' and greatest(
      (select max(received_at) from trip_events
        where service_id = t.id and status in ('loading', 'in_transit', 'delivered')),
      (select max(received_at) from trip_photos
        where service_id = t.id and kind <> 'incident' and t.cancelled_by <> 'driver')
    ) > greatest(
      t.accepted_at,
      case when t.status = 'cancelled' and t.cancelled_by = 'operations' then t.ended_at end,
      (select max(occurred_at) from trip_settlements
        where service_id = t.id and outcome = 'stays_cancelled'))`);
  return rows.map(({ status }) => `on the board: the load of a ${status} service`);
}
