import { IDENTITY_FIELDS, LICENCE_FIELDS } from '@freight/domain/identity';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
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
import { loadRecord } from './read.js';

/** Approves or rejects the version that the agent saw, and tells the owner. */
export function reviewRecord(context, kind, id, agent, { status, rejectReason, version }) {
  const { table, name } = kind;
  const verdict = { status, rejectReason: status === 'rejected' ? rejectReason : null };

  async function review(tx, afterCommit) {
    const [row] = await lockRows(tx, table, and(eq(table.id, id), isNull(table.deletedAt)));
    if (!row) throw new Refusal(404, 'not_found');
    const isRepeat = isEmpty(differences(row, verdict)) && [0, 1].includes(row.version - version);
    if (!isRepeat) {
      if (row.version !== version) throw new Refusal(409, 'record_changed');
      await revise(tx, table, row, { ...verdict, updatedAt: new Date(context.now()) });
      afterCommit(
        await recordNotification(tx, context, {
          userIds: [row.ownerId],
          kind: kind.reviewNews,
          data: { id, plate: row.plate, ...verdict },
        }),
      );
    }
    return loadRecord(tx, kind, id, agent);
  }

  return transact(context, review, { [`${name}s_approved_plate`]: ['plate_taken'] });
}

async function raiseVersions(tx, table, condition) {
  const rows = await lockRows(tx, table, and(condition, isNull(table.deletedAt)));
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await tx
    .update(table)
    .set({ version: sql`${table.version} + 1` })
    .where(inArray(table.id, ids));
}

/**
 * A reviewer sees a record with its owner and its driver's licence. So `changes` to those make a
 * new version of the record, and a verdict on the old one is refused. The user must be locked.
 */
export async function outdateReviews(tx, userId, changes) {
  const touches = (fields) => fields.some((name) => name in changes);
  const drives = eq(vehicles.driverId, userId);
  if (touches(IDENTITY_FIELDS)) {
    await raiseVersions(tx, vehicles, or(drives, eq(vehicles.ownerId, userId)));
    await raiseVersions(tx, trailers, eq(trailers.ownerId, userId));
  } else if (touches(LICENCE_FIELDS)) await raiseVersions(tx, vehicles, drives);
}
