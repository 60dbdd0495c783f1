import { NEWS } from '@freight/domain/contract/names/news';
import { editableIn } from '@freight/domain/edits/editable';
import { isDriver } from '@freight/domain/identity';
import { and, eq, isNull } from 'drizzle-orm';
import {
  differences,
  isEmpty,
  lockRows,
  revise,
  transact,
} from '../../platform/database/transact.js';
import { mergeOrRefuse } from '../../platform/edits.js';
import { Refusal } from '../../platform/errors.js';
import { requireRoomToKeep } from '../media/quota.js';
import { requireOwnDocuments } from '../media/store.js';
import { isRepeatedSave, lockCaller, noteEarlyDeletion, wasDeletedEarly } from '../users/saves.js';
import { NO_DRIVER, tell, tellDrivers } from './drivers.js';
import { requireIdle, VEHICLES, withoutDocuments } from './kinds.js';
import { loadRecord } from './read.js';
import { backInReview } from './review.js';

/** The owner's record, locked; undefined when no record has this id. */
async function lockOwnRecord(tx, { table, usableBy }, id, userId) {
  const [row] = await lockRows(tx, table, eq(table.id, id));
  if (!row || row.ownerId === userId) return row;
  const usesIt = (await tx.$count(table, and(eq(table.id, id), usableBy(userId)))) > 0;
  throw usesIt ? new Refusal(403, 'owner_only') : new Refusal(404, 'not_found');
}

async function requireNewPlate(tx, { table }, ownerId, plate) {
  const isSame = and(eq(table.ownerId, ownerId), eq(table.plate, plate), isNull(table.deletedAt));
  if ((await tx.$count(table, isSame)) > 0) {
    throw new Refusal(409, 'plate_repeated', { plate: 'plate_repeated' });
  }
}

async function chooseDriver({ caller, holder, driverPhone, row, countLookup }) {
  if (!driverPhone || holder?.id === caller.id) return { ...NO_DRIVER, driverId: caller.id };
  if (driverPhone === row?.invitedPhone || (holder && holder.id === row?.driverId)) return {};
  await countLookup?.();
  if (!isDriver(holder)) throw new Refusal(400, 'invalid_input', { driverPhone: 'driver_unknown' });
  return { driverId: null, invitedId: holder.id, invitedPhone: driverPhone };
}

/**
 * Creates or edits a vehicle or trailer, and sends it to review. `countLookup` is called before a
 * phone number is resolved, and throws when the user has tried too many.
 */
export function saveRecord(context, kind, { id, user, input, countLookup }) {
  const { saveId, seen, ...mine } = input;

  async function save(tx, afterCommit) {
    const { caller, holder } = await lockCaller(tx, user.id, mine.driverPhone);
    const row = await lockOwnRecord(tx, kind, id, user.id);
    const isDeleted = row ? row.deletedAt : await wasDeletedEarly(tx, user.id, id);
    if (isDeleted) throw new Refusal(409, 'record_deleted');
    if ((await isRepeatedSave(tx, user.id, saveId)) && row) return;

    const current = seen && row && editableIn(kind.name, await loadRecord(tx, kind, id, user));
    const { driverPhone, ...values } = current ? mergeOrRefuse({ seen, mine, current }) : mine;
    // Otherwise the driver was changed, or left, since the author looked, and that stands.
    if (kind === VEHICLES && driverPhone === mine.driverPhone) {
      const driver = await chooseDriver({ caller, holder, driverPhone, row, countLookup });
      if (row && !isEmpty(differences(row, driver)))
        await requireIdle(tx, kind, id, 'driver_on_service');
      Object.assign(values, driver);
    }
    // Only a new `saveId` tells sending a rejected record again from a replay of the first save.
    const isResubmitted = saveId && row?.status === 'rejected';
    if (row && isEmpty(differences(row, values)) && !isResubmitted) return;

    if (values.plate !== row?.plate) await requireNewPlate(tx, kind, user.id, values.plate);
    const documentIds = kind.documents.map((name) => values[name]);
    await requireOwnDocuments(tx, user.id, values, kind.documents);
    await requireRoomToKeep(tx, context, user.id, documentIds);
    const at = new Date(context.now());
    const pending = { ...values, ...backInReview(row, at, values.plate) };
    const added = { ...pending, id, ownerId: user.id, createdAt: at };
    const [saved] = row
      ? [await revise(tx, kind.table, row, pending)]
      : await tx.insert(kind.table).values(added).returning();

    const work = { tx, context, afterCommit, authorId: user.id };
    await tellDrivers(work, row, saved);
    if (row && row.status !== saved.status)
      await tell(work, saved.driverId, NEWS.vehicleInReview, saved);
  }

  return transact(
    context,
    async (tx, afterCommit) => {
      await save(tx, afterCommit);
      return loadRecord(tx, kind, id, user);
    },
    { [`${kind.name}s_pkey`]: ['id_reused'] },
  );
}

/** Deletes a locked, idle record. */
export async function retireRecord(work, kind, row) {
  await revise(work.tx, kind.table, row, {
    ...withoutDocuments(kind),
    ...(kind === VEHICLES && NO_DRIVER),
    deletedAt: new Date(work.context.now()),
  });
  await tellDrivers(work, row, null);
}

/** An unknown id is not found, and its first save, which may still be on its way, is then refused. */
export async function deleteRecord(context, kind, id, userId) {
  const found = await transact(context, async (tx, afterCommit) => {
    await lockCaller(tx, userId);
    const row = await lockOwnRecord(tx, kind, id, userId);
    if (!row) await noteEarlyDeletion(tx, userId, id);
    else if (!row.deletedAt) {
      await requireIdle(tx, kind, id);
      await retireRecord({ tx, context, afterCommit, authorId: userId }, kind, row);
    }
    return row;
  });
  if (!found) throw new Refusal(404, 'not_found');
}
