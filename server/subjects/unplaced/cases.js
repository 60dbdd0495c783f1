import { NEWS } from '@freight/domain/contract/names/news';
import { declaredIn } from '@freight/domain/contract/trim';
import { Contact } from '@freight/domain/contract/users';
import { messageFor, MESSAGES } from '@freight/domain/messages/index';
import { and, countDistinct, eq, inArray, lte, max, min, sql } from 'drizzle-orm';
import { trips } from '../../db/schema/trips.js';
import { unplacedPhotos, unplacedWork } from '../../db/schema/unplaced.js';
import { users } from '../../db/schema/users.js';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { transact } from '../../platform/database/transact.js';
import { notifyAboutTrip } from '../trips/notify.js';
import { isOpenReport, SERVICE } from './reports.js';

const { caseId, receivedAt } = unplacedWork;

const fieldsWhere = (object, test) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => test(value)));

function presentReport(
  { work: { id, type, payload, reason, madeAt }, person, mediaIds },
  language,
) {
  const code = Object.hasOwn(MESSAGES, reason) ? reason : 'not_placed';
  const report = { id, person, madeAt, reason: messageFor(code, language) };
  if (type !== SERVICE) {
    return {
      ...report,
      type,
      mediaIds,
      facts: fieldsWhere(payload, (value) => typeof value === 'string'),
    };
  }
  const offer = fieldsWhere(payload.offer, (value) => value !== null);
  return { ...report, status: payload.status, plate: payload.vehicle.plate, offer };
}

const reportsOf = (db, ids) =>
  db
    .select({
      work: unplacedWork,
      person: declaredIn(Contact, users),
      mediaIds: sql`array(
        select ${unplacedPhotos.mediaId}::text from ${unplacedPhotos}
        where (${unplacedPhotos.userId}, ${unplacedPhotos.workId}) = (${users.id}, ${unplacedWork.id}))`,
      serviceId: trips.id,
    })
    .from(unplacedWork)
    .innerJoin(users, eq(users.id, unplacedWork.userId))
    .leftJoin(trips, eq(trips.id, caseId))
    .where(and(isOpenReport, inArray(caseId, ids)))
    .orderBy(unplacedWork.madeAt);

/** Open reports, gathered by what they concern. The case that has waited longest is first. */
export async function listCases({ db }, { limit, cursor }, language) {
  const { where, orderBy } = keyset(min(receivedAt), caseId, readCursor(cursor));
  const cases = await db
    .select({ id: caseId, since: min(receivedAt), lastReceivedAt: max(receivedAt) })
    .from(unplacedWork)
    .where(isOpenReport)
    .groupBy(caseId)
    .having(where)
    .orderBy(...orderBy)
    .limit(limit + 1);
  const rows = await reportsOf(
    db,
    cases.map(({ id }) => id),
  );

  function present(head) {
    const own = rows.filter(({ work }) => work.caseId === head.id);
    const reports = own.map((row) => presentReport(row, language));
    return {
      ...head,
      hasService: own.some((row) => row.serviceId),
      copies: reports.filter((report) => report.offer),
      entries: reports.filter((report) => !report.offer),
    };
  }
  return toPage(cases, { limit, sortedBy: 'since', present });
}

export async function countCases(db) {
  const [{ count }] = await db
    .select({ count: countDistinct(caseId) })
    .from(unplacedWork)
    .where(isOpenReport);
  return count;
}

/** Closes what the agent saw. A report that came since stays open. */
export function closeCase(context, id, { lastReceivedAt }) {
  return transact(context, async (tx, afterCommit) => {
    const closed = await tx
      .update(unplacedWork)
      .set({ closedAt: new Date(context.now()) })
      .where(and(eq(caseId, id), isOpenReport, lte(receivedAt, new Date(lastReceivedAt))))
      .returning();
    if (await tx.$count(trips, eq(trips.id, id))) return;

    // The service is about to leave their phones, delivered or not, so this is its cancellation.
    for (const { type, payload, userId } of closed) {
      if (type !== SERVICE || payload.status === 'cancelled') continue;
      const news = {
        userIds: [userId],
        kind: NEWS.serviceCancelled,
        data: { cancelledBy: 'operations' },
      };
      afterCommit(await notifyAboutTrip(tx, context, { id, terms: payload.offer }, news));
    }
  });
}
