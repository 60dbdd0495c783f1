// A batch is judged as it comes. What is learnt later, of a clock or of a change of phone, can
// overturn that, so such a trip's pings are judged again, all together, before they are next read.
import { judgeTrip } from '@freight/domain/tracking/verdicts';
import { eq, sql } from 'drizzle-orm';
import { pings, positions } from '../../db/schema/pings.js';
import { trips } from '../../db/schema/trips.js';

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

const isDue = (position, trip) => position?.judgedVersion < trip.trackingVersion;

function reviewPings({ db }, serviceId) {
  return db.transaction(async (tx) => {
    // Batches wait for this lock, so none is stored unseen.
    const isOfTrip = eq(positions.serviceId, serviceId);
    const [position] = await tx.select().from(positions).where(isOfTrip).for('update');
    const [row] = await tx.select().from(trips).where(eq(trips.id, serviceId));
    if (!isDue(position, row)) return;

    const trip = { ...row, acceptedAt: row.acceptedAt.getTime(), endedAt: row.endedAt?.getTime() };
    const stored = await loadPings(tx, serviceId);
    const judged = stored.map((ping) => ({ ...ping }));
    judgeTrip(trip, judged);
    const isChanged = (_, at) => VERDICT.some((key) => judged[at][key] !== stored[at][key]);
    const changed = judged.filter(isChanged);
    if (changed.length > 0) await saveVerdicts(tx, serviceId, changed);
    const changedFrom = [...changed, ...stored.filter(isChanged)].reduce(
      (earliest, { at }) => (earliest && earliest <= at ? earliest : new Date(at)),
      position.changedFrom,
    );
    await tx
      .update(positions)
      .set({
        changedFrom,
        revision: position.revision + 1,
        judgedVersion: trip.trackingVersion,
        anyDoubtful: judged.some((ping) => ping.isDoubtful),
        anyAfterCancellation: judged.some((ping) => ping.afterCancellation),
      })
      .where(isOfTrip);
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
