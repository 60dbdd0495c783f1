import { LineAction } from '@freight/domain/contract/queue';
import { declaredIn } from '@freight/domain/contract/trim';
import { Contact } from '@freight/domain/contract/users';
import { and, inArray, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { offers } from '../../db/schema/offers.js';
import { queueActions, queueStates } from '../../db/schema/queue.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import { jsonObject } from '../../platform/database/json.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { agentName, presentBrief } from '../brief.js';
import { selectLines } from './causes.js';

const withLines = (at, region) => sql`with line as (
  select line.*, ${queueStates.takerId}, ${queueStates.closedAt},
    case when ${queueStates.snoozedUntil} > ${new Date(at).toISOString()}
      then ${queueStates.snoozedUntil} end as snoozed_until
  from (${selectLines(at, region)}) line left join ${queueStates} using (id))`;

const isOpen = sql`closed_at is null and snoozed_until is null`;

const sectionsFor = (agent) => ({
  open: isOpen,
  mine: sql`closed_at is null and taker_id = ${agent.id}`,
  snoozed: sql`snoozed_until is not null`,
  closed: sql`closed_at is not null`,
});

export async function countOpenLines({ db, now, region }) {
  const { rows } = await db.execute(
    sql`${withLines(now(), region)} select count(*)::int from line where ${isOpen}`,
  );
  return rows[0].count;
}

/** Oldest first. */
export const selectActions = (db, condition) =>
  db
    .select({
      ...declaredIn(LineAction, queueActions),
      subjectId: queueActions.subjectId,
      authorName: agentName(queueActions.authorId),
    })
    .from(queueActions)
    .where(condition)
    .orderBy(queueActions.seq);

const inFull = (page) => sql`
  select line.id, place, kind, since, facts, subject_id as "subjectId", service_id as "serviceId",
    snoozed_until as "snoozedUntil", closed_at as "closedAt",
    coalesce(line.offer_id, ${trips.offerId}) as "offerId", ${trips.vehicle} ->> 'plate' as plate,
    coalesce(${trips.terms}::json, (select ${jsonObject(presentBrief(offers))} from ${offers}
      where ${offers.id} = line.offer_id)) as load,
    (select ${jsonObject(declaredIn(Contact, users))} from ${users}
      where ${users.id} = coalesce(user_id, ${trips.driverId})) as person,
    case when taker_id is not null
      then json_build_object('id', taker_id, 'name', ${agentName(sql`taker_id`)}) end as taker
  from (${page}) line left join ${trips} on ${trips.id} = service_id`;

function present({ place, load, ...line }, notes) {
  const instant = (name) => ({ [name]: line[name] && new Date(line[name]) });
  return {
    ...Object.assign(line, ...['since', 'snoozedUntil', 'closedAt'].map(instant)),
    load: load && presentBrief(load),
    notes: notes
      .filter((note) => note.subjectId === line.subjectId && note.kind === line.kind)
      .map((note) => declaredIn(LineAction, note)),
  };
}

/** A page of one section, most urgent first, with the size of every section. */
export async function readQueue({ db, now, region }, agent, { section, limit, cursor }) {
  const at = now();
  const sections = sectionsFor(agent);
  const counts = Object.entries(sections).map(
    ([name, holds]) => sql`${name}::text, count(*) filter (where ${holds})`,
  );
  const { where } = keyset(sql`place`, sql`id`, readCursor(cursor, z.int()));
  const page = sql`select * from line where ${and(sections[section], where)}
    order by place, id limit ${limit + 1}`;
  const { rows } = await db.execute(sql`${withLines(at, region)} select
    (select json_build_object(${sql.join(counts, sql`, `)}) from line) as counts,
    (select coalesce(json_agg(shown order by place, id), '[]') from (${inFull(page)}) shown) as lines`);
  const [{ lines, ...figures }] = rows;

  const subjectIds = lines.map(({ subjectId }) => subjectId);
  const notes = await selectActions(
    db,
    and(inArray(queueActions.subjectId, subjectIds), isNotNull(queueActions.note)),
  );
  return {
    ...toPage(lines, { limit, sortedBy: 'place', present: (line) => present(line, notes) }),
    ...figures,
    readAt: new Date(at),
  };
}
