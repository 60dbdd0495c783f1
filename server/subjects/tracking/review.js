// A batch is judged as it comes. What is learnt later, of a clock or of a change of phone, can
// overturn that, so such a trip's pings are judged again, all together, before they are next read.
import { judgeTrip } from '@freight/domain/tracking/verdicts';
import { eq, sql } from 'drizzle-orm';
import { pings, positions } from '../../db/schema/pings.js';
import { trips } from '../../db/schema/trips.js';
import { moveMarker, openMarker } from './marker.js';

const VERDICT = ['at', 'isDoubtful', 'counts', 'afterCancellation'];

export const milliseconds = (column) => sql`round(date_part('epoch', ${column}) * 1000)`;

// As one JSON value, since tens of thousands of rows are slow to pass through the driver.
async function loadPings(tx, serviceId) {
  const { rows } = await tx.execute(sql`
    select coalesce(json_agg(ping), '[]') as pings from (
      select id, lat, lng, accuracy_m as "accuracyM", session_id as "sessionId", counts,
        clock_offset as "clockOffset", is_doubtful as "isDoubtful",
        after_cancellation as "afterCancellation", ${milliseconds(pings.at)} as at,
        ${milliseconds(pings.recordedAt)} as shown, ${milliseconds(pings.receivedAt)} as "receivedAt"
      from ${pings} where ${pings.serviceId} = ${serviceId} order by ${pings.at}, id) ping`);
  return rows[0].pings;
}

const saveVerdicts = (tx, serviceId, changed) =>
  tx.execute(sql`
    update ${pings} set at = to_timestamp(new.at / 1000), is_doubtful = new."isDoubtful",
      counts = new.counts, after_cancellation = new."afterCancellation"
    from json_to_recordset(${JSON.stringify(changed, ['id', ...VERDICT])}::text::json)
      as new(id uuid, at float8, "isDoubtful" bool, counts bool, "afterCancellation" bool)
    where ${pings.serviceId} = ${serviceId} and ${pings.id} = new.id`);

async function replaceMarker(tx, trip, judged, revision) {
  const marker = openMarker(trip);
  moveMarker(marker, judged);
  const { latest, rival } = marker.odometer;
  const { lat = null, lng = null, accuracyM = null } = latest ?? {};
  const dateOf = (name) => latest && new Date(latest[name]);
  await tx
    .update(positions)
    .set({
      ...{ lat, lng, accuracyM, rival, revision },
      ...{ at: dateOf('time'), recordedAt: dateOf('recordedAt'), seenAt: dateOf('seenAt') },
      judgedVersion: marker.judgedVersion,
      anyDoubtful: marker.anyDoubtful,
      anyAfterCancellation: marker.anyAfterCancellation,
    })
    .where(eq(positions.serviceId, trip.id));
  return marker;
}

const isDue = (position, trip) => position?.judgedVersion < trip.trackingVersion;

/** Gives the new marker, or nothing if another request has just done the work. */
export function reviewPings({ db }, serviceId) {
  return db.transaction(async (tx) => {
    // Batches wait for this lock, so none is stored unseen.
    const isOfTrip = eq(positions.serviceId, serviceId);
    const [position] = await tx.select().from(positions).where(isOfTrip).for('update');
    const [row] = await tx.select().from(trips).where(eq(trips.id, serviceId));
    if (!isDue(position, row)) return null;

    const trip = { ...row, acceptedAt: row.acceptedAt.getTime(), endedAt: row.endedAt?.getTime() };
    const stored = await loadPings(tx, serviceId);
    const judged = stored.map((ping) => ({ ...ping }));
    judgeTrip(trip, judged);
    const changed = judged.filter((ping, at) =>
      VERDICT.some((key) => ping[key] !== stored[at][key]),
    );
    if (changed.length > 0) await saveVerdicts(tx, serviceId, changed);
    judged.sort((a, b) => a.at - b.at);
    return replaceMarker(tx, trip, judged, position.revision + 1);
  });
}

/** The trip's row in `positions`, if it has one, once its pings' verdicts are up to date. */
export async function loadReviewedPosition(context, trip) {
  const load = () => context.db.select().from(positions).where(eq(positions.serviceId, trip.id));
  const [position] = await load();
  if (!isDue(position, trip)) return position;
  await reviewPings(context, trip.id);
  return (await load())[0];
}
