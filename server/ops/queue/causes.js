// Everything that puts a line in the queue. Lines are read from their causes and never stored, so
// each one leaves as its cause does.
import { LINE_KINDS } from '@freight/domain/queue/vocabulary';
import { regionDate } from '@freight/domain/region';
import { sql } from 'drizzle-orm';
import { isActiveTrip, isUnsettledTrip } from '../../db/conditions.js';
import { limitHits } from '../../db/schema/limits.js';
import { ledgers } from '../../db/schema/money.js';
import { needsNewTimes, offers } from '../../db/schema/offers.js';
import { roadTroubles } from '../../db/schema/queue.js';
import { tripChanges, tripPhotos, trips } from '../../db/schema/trips.js';
import { unplacedWork } from '../../db/schema/unplaced.js';
import { isOpenHit } from '../../subjects/limits/hits.js';
import { isOverdueOn } from '../../subjects/money/read.js';
import { isOpenReport } from '../../subjects/unplaced/reports.js';
import { term } from '../serviceFilters.js';

const span = (length) => sql.raw(`interval '${length}'`);
const UNTAKEN = { beforeOpening: span('3 hours'), beforeClosing: span('12 hours') };
const EXPIRED_STAYS = span('1 day');
const START_BEFORE_CLOSING = span('2 hours');
// What a driver is given to tap Start after an accept, or Got it after a change.
const TIME_TO_REACT = span('30 minutes');
// A change to a service that has not started can wait while its pickup is further off than this.
const CHANGE_MATTERS = span('12 hours');
const REMARKS_STAY = span('30 days');

const named = (kind) => sql.raw(`'${kind}'`);

const ofOffers = (now) => [
  {
    kind: named('untaken'),
    offerId: offers.id,
    since: sql`greatest(${offers.createdAt}, ${offers.reopenedAt},
      ${offers.pickupFrom} - ${UNTAKEN.beforeOpening}, ${offers.pickupTo} - ${UNTAKEN.beforeClosing})`,
    from: sql`${offers} where ${offers.status} = 'open' and ${needsNewTimes(offers)} is not true
      and ${offers.pickupFrom} <= ${now} + ${UNTAKEN.beforeOpening}
      and ${offers.pickupTo} between ${now} - ${EXPIRED_STAYS} and ${now} + ${UNTAKEN.beforeClosing}`,
  },
  {
    kind: named('needs_times'),
    offerId: offers.id,
    since: offers.reopenedAt,
    // Without the first half, the planner expects a third of all offers.
    from: sql`${offers} where ${offers.reopenedAt} is not null and ${needsNewTimes(offers)}`,
  },
];

const dueToStart = sql`greatest(${trips.acceptedAt} + ${TIME_TO_REACT},
  ${term('pickupTo')}::timestamptz - ${START_BEFORE_CLOSING})`;

const ofServices = (now) => [
  {
    kind: roadTroubles.kind,
    serviceId: roadTroubles.serviceId,
    since: roadTroubles.since,
    facts: roadTroubles.facts,
    from: roadTroubles,
  },
  {
    kind: named('not_started'),
    serviceId: trips.id,
    since: dueToStart,
    from: sql`${trips} where ${trips.status} = 'assigned' and ${dueToStart} <= ${now}`,
  },
  {
    kind: sql`case ${trips.status} when 'cancelled' then 'work_after_cancellation' else 'missed_change' end`,
    serviceId: trips.id,
    since: trips.unsettledSince,
    from: sql`${trips} where ${isUnsettledTrip}`,
  },
  {
    kind: named('unacknowledged'),
    serviceId: trips.id,
    since: sql`min(${tripChanges.occurredAt})`,
    renewedAt: sql`max(${tripChanges.occurredAt})`,
    from: sql`${tripChanges} join ${trips} on ${trips.id} = ${tripChanges.serviceId}
      where ${tripChanges.awaitsDriver} and ${isActiveTrip}
        and ${tripChanges.occurredAt} <= ${now} - ${TIME_TO_REACT}
        and (${trips.status} <> 'assigned' or ${now} + ${CHANGE_MATTERS} >= least(
          ${term('pickupFrom')}::timestamptz, (${tripChanges.fields} #>> '{pickupFrom,from}')::timestamptz))
      group by ${trips.id}`,
  },
  {
    kind: named('remarks'),
    serviceId: tripPhotos.serviceId,
    since: sql`min(${tripPhotos.receivedAt})`,
    renewedAt: sql`max(${tripPhotos.receivedAt})`,
    facts: sql`jsonb_build_object('remarks', string_agg(distinct ${tripPhotos.remarks}, chr(10)))`,
    from: sql`${tripPhotos}
      where ${tripPhotos.remarks} is not null and ${tripPhotos.receivedAt} > ${now} - ${REMARKS_STAY}
      group by ${tripPhotos.serviceId}`,
  },
];

const ofAccounts = (now, today, { timeZone }) => [
  {
    kind: named('waiting'),
    serviceId: ledgers.id,
    since: ledgers.freeUntil,
    facts: sql`jsonb_build_object('stop', case ${trips.status} when 'loading' then 'pickup' else 'delivery' end)`,
    from: sql`${ledgers} join ${trips} on ${trips.id} = ${ledgers.id} where ${ledgers.freeUntil} < ${now}`,
  },
  {
    kind: named('waiting_pay'),
    serviceId: ledgers.id,
    userId: ledgers.ownerId,
    since: ledgers.proposedSince,
    from: sql`${ledgers} where ${ledgers.proposedSince} is not null`,
  },
  {
    kind: named('overdue'),
    serviceId: ledgers.id,
    userId: ledgers.ownerId,
    since: sql`((${ledgers.dueOn} + 1)::timestamp at time zone ${timeZone})`,
    facts: sql`jsonb_build_object('balance', ${ledgers.balance}::text, 'currency', ${ledgers.currency})`,
    from: sql`${ledgers} where ${isOverdueOn(today)}`,
  },
];

const ALERTS = [
  {
    kind: named('limited'),
    subjectId: limitHits.id,
    userId: limitHits.userId,
    since: limitHits.firstAt,
    facts: sql`jsonb_build_object('limit', ${limitHits.kind})`,
    from: sql`${limitHits} where ${isOpenHit}`,
  },
  {
    kind: named('unplaced'),
    subjectId: unplacedWork.caseId,
    userId: sql`min(${unplacedWork.userId}::text)::uuid`,
    since: sql`min(${unplacedWork.receivedAt})`,
    from: sql`${unplacedWork} where ${isOpenReport} group by ${unplacedWork.caseId}`,
  },
];

const NO_ID = sql`null::uuid`;

// `renewedAt` is when the trouble last grew. A line that was closed before then opens again.
function select({ kind, since, renewedAt = since, facts = sql`'{}'::jsonb`, from, ...ids }) {
  const { serviceId, offerId, userId, subjectId = serviceId ?? offerId } = ids;
  return sql`select ${kind} as kind, ${subjectId} as subject_id, ${serviceId ?? NO_ID} as service_id,
    ${offerId ?? NO_ID} as offer_id, ${userId ?? NO_ID} as user_id, ${since} as since,
    ${renewedAt} as renewed_at, ${facts} as facts from ${from}`;
}

const epochMs = (column) => sql.raw(`round(date_part('epoch', ${column}) * 1000)::bigint`);

/** A query for every line at the time `at`. Its `place` orders them by kind, and then oldest first. */
export function selectLines(at, region) {
  const now = sql`${new Date(at).toISOString()}::timestamptz`;
  const accounts = ofAccounts(now, regionDate(at, region), region);
  const causes = [...ofOffers(now), ...ofServices(now), ...accounts, ...ALERTS];
  return sql`
    select md5(kind || subject_id || ${epochMs('renewed_at')})::uuid as id, cause.*,
      array_position(${sql.raw(`'{${LINE_KINDS}}'`)}::text[], kind) * 1e14::bigint + ${epochMs('since')} as place
    from (${sql.join(causes.map(select), sql` union all `)}) cause`;
}
