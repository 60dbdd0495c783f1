import { and, eq, isNull } from 'drizzle-orm';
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
