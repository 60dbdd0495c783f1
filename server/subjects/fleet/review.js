import { NEWS } from '@freight/domain/contract/names/news';
import { isDriver, isRenamed, isUnseenDriver } from '@freight/domain/identity';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { trailers, vehicles } from '../../db/schema/fleet.js';
import {
  differences,
  isEmpty,
  lockRows,
  revise,
  transact,
} from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { recordNotification } from '../notifications/record.js';
import { leaveOthersVehicles, tell } from './drivers.js';
import { isOfferedTo } from './kinds.js';
import { loadRecord } from './read.js';

/** The columns that send a record to review. One that held its plate goes on holding it. */
export const backInReview = (row, at, plate = row.plate) => ({
  status: 'pending_review',
  rejectReason: null,
  keepsPlate: plate === row?.plate && (row.status === 'approved' || row.keepsPlate),
  updatedAt: at,
});

/**
 * Approves or rejects the version that the agent saw, and tells the owner and the driver.
 * Rejecting an approved record withdraws the approval, and any rejection frees the plate.
 */
export function reviewRecord(context, kind, id, agent, { status, rejectReason, version }) {
  const { table, name } = kind;
  const verdict = { status, rejectReason: status === 'rejected' ? rejectReason : null };

  async function review(tx, afterCommit) {
    const [row] = await lockRows(tx, table, and(eq(table.id, id), isNull(table.deletedAt)));
    if (!row) throw new Refusal(404, 'not_found');
    const isRepeat = isEmpty(differences(row, verdict)) && [0, 1].includes(row.version - version);
    if (!isRepeat) {
      if (row.version !== version) throw new Refusal(409, 'record_changed');
      await revise(tx, table, row, {
        ...verdict,
        keepsPlate: false,
        updatedAt: new Date(context.now()),
      });
      afterCommit(
        await recordNotification(tx, context, {
          userIds: [row.ownerId, row.driverId ?? row.ownerId],
          kind: kind.reviewNews,
          data: { id, plate: row.plate, ...verdict },
        }),
      );
    }
    return loadRecord(tx, kind, id, agent);
  }

  return transact(context, review, { [`${name}s_approved_plate`]: ['plate_taken'] });
}

async function raiseVersions(tx, table, ownerId) {
  const rows = await lockRows(tx, table, and(eq(table.ownerId, ownerId), isNull(table.deletedAt)));
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await tx
    .update(table)
    .set({ version: sql`${table.version} + 1` })
    .where(inArray(table.id, ids));
}

async function reviewDriverAgain(work, userId) {
  const at = new Date(work.context.now());
  for (const row of await lockRows(work.tx, vehicles, isOfferedTo(userId))) {
    const wasApproved = row.status === 'approved';
    await revise(work.tx, vehicles, row, wasApproved ? backInReview(row, at) : {});
    if (wasApproved) await tell(work, row.ownerId, NEWS.vehicleInReview, row);
  }
}

/**
 * A reviewer sees a record with its owner and its driver's licence. So a change to those makes a new
 * version, on which an earlier verdict is refused, and a changed driver needs a new approval.
 * The user and their vehicles must be locked.
 */
export async function followProfile(work, before, after) {
  if (isUnseenDriver(before, after)) await reviewDriverAgain(work, after.id);
  if (isDriver(before) && !isDriver(after)) await leaveOthersVehicles(work, after.id);
  if (isRenamed(before, after)) {
    for (const table of [vehicles, trailers]) await raiseVersions(work.tx, table, after.id);
  }
}
