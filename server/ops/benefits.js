import { regionDate } from '@freight/domain/region';
import { and, gte, isNull, not } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../platform/database/paging.js';
import { benefits } from '../db/schema/benefits.js';
import { presentBenefitToAgent } from '../subjects/benefits/benefits.js';

/** Newest first: those that drivers see today, or those that were ended or ran out. */
export async function listAllBenefits({ db, now, region }, { section, limit, cursor }) {
  const isCurrent = and(
    isNull(benefits.endedAt),
    gte(benefits.validUntil, regionDate(now(), region)),
  );
  const { where, orderBy } = keyset(benefits.createdAt, benefits.id, readCursor(cursor), {
    descending: true,
  });
  const rows = await db
    .select()
    .from(benefits)
    .where(and(section === 'current' ? isCurrent : not(isCurrent), where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy: 'createdAt', present: presentBenefitToAgent });
}
