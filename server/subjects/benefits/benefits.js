import { AgentBenefit, Benefit } from '@freight/domain/contract/benefits';
import { declaredIn } from '@freight/domain/contract/trim';
import { editableIn } from '@freight/domain/edits/editable';
import { regionDate } from '@freight/domain/region';
import { date } from '@freight/domain/schemas/fields';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import { keyset, readCursor, toPage } from '../../platform/database/paging.js';
import { benefits } from '../../db/schema/benefits.js';
import { lockRows, transact } from '../../platform/database/transact.js';
import { mergeOrRefuse } from '../../platform/edits.js';
import { Refusal } from '../../platform/errors.js';

const presentBenefit = (row) => declaredIn(Benefit, row);
export const presentBenefitToAgent = (row) => declaredIn(AgentBenefit, row);

/** Those that can be used today, the first to expire first. */
export async function listBenefits({ db, now, region }, { limit, cursor }) {
  const { where, orderBy } = keyset(benefits.validUntil, benefits.id, readCursor(cursor, date));
  const rows = await db
    .select()
    .from(benefits)
    .where(
      and(isNull(benefits.endedAt), gte(benefits.validUntil, regionDate(now(), region)), where),
    )
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, { limit, sortedBy: 'validUntil', present: presentBenefit });
}

export async function loadBenefit({ db }, id) {
  const [row] = await db.select().from(benefits).where(eq(benefits.id, id));
  if (!row) throw new Refusal(404, 'not_found');
  return presentBenefitToAgent(row);
}

export function saveBenefit(context, id, { seen, ...mine }) {
  return transact(context, async (tx) => {
    const createdAt = new Date(context.now());
    await tx
      .insert(benefits)
      .values({ id, ...mine, createdAt })
      .onConflictDoNothing();
    const [row] = await lockRows(tx, benefits, eq(benefits.id, id));
    if (row.endedAt) throw new Refusal(409, 'record_deleted');
    const values = mergeOrRefuse({ seen, mine, current: editableIn('benefit', row) });
    const [saved] = await tx.update(benefits).set(values).where(eq(benefits.id, id)).returning();
    return presentBenefitToAgent(saved);
  });
}

export async function endBenefit({ db, now }, id) {
  const [row] = await db
    .update(benefits)
    .set({ endedAt: sql`coalesce(${benefits.endedAt}, ${new Date(now()).toISOString()})` })
    .where(eq(benefits.id, id))
    .returning();
  if (!row) throw new Refusal(404, 'not_found');
  return presentBenefitToAgent(row);
}
