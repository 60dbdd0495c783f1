import { editableIn } from '@freight/domain/edits/editable';
import { and, eq } from 'drizzle-orm';
import { vehicles } from '../../db/schema/fleet.js';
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
import { requireOwnMedia } from '../media/store.js';
import { isRepeatedSave, lockCaller, noteEarlyDeletion, wasDeletedEarly } from '../users/saves.js';
import { isDriver } from './drivers.js';
import { deletionOf, isBusy, VEHICLES } from './kinds.js';
import { loadRecord } from './read.js';

/** The owner's record, locked; undefined when no record has this id. */
async function lockOwnRecord(tx, { table, usableBy }, id, userId) {
  const [row] = await lockRows(tx, table, eq(table.id, id));
  if (!row || row.ownerId === userId) return row;
  const usesIt = (await tx.$count(table, and(eq(table.id, id), usableBy(userId)))) > 0;
  throw usesIt ? new Refusal(403, 'owner_only') : new Refusal(404, 'not_found');
}

async function requireIdle(tx, kind, id) {
  if ((await tx.$count(kind.table, and(eq(kind.table.id, id), isBusy(kind)))) > 0) {
    throw new Refusal(409, `${kind.name}_busy`);
  }
}

async function chooseDriver({ caller, holder, driverPhone, row, countLookup }) {
  if (!driverPhone || holder?.id === caller.id) return caller.id;
  if (!holder || holder.id !== row?.driverId) await countLookup?.();
  if (!isDriver(holder)) throw new Refusal(400, 'invalid_input', { driverPhone: 'driver_unknown' });
  return holder.id;
}

/**
 * Creates or edits a vehicle or trailer, and sends it to review. `countLookup` is called before a
 * phone number is resolved, and throws when the user has tried too many.
 */
export function saveRecord(context, kind, { id, user, input, countLookup }) {
  const { saveId, seen, ...mine } = input;

  async function save(tx) {
    const { caller, holder } = await lockCaller(tx, user.id, mine.driverPhone);
    const row = await lockOwnRecord(tx, kind, id, user.id);
    const isDeleted = row ? row.deletedAt : await wasDeletedEarly(tx, user.id, id);
    if (isDeleted) throw new Refusal(409, 'record_deleted');
    if ((await isRepeatedSave(tx, user.id, saveId)) && row) return;

    const current = seen && row && editableIn(kind.name, await loadRecord(tx, kind, id, user));
    const { driverPhone, ...values } = current ? mergeOrRefuse({ seen, mine, current }) : mine;
    // Otherwise the driver was changed, or left, since the author looked, and that stands.
    if (kind === VEHICLES && driverPhone === mine.driverPhone) {
      values.driverId = await chooseDriver({ caller, holder, driverPhone, row, countLookup });
    }
    // Only a new `saveId` tells sending a rejected record again from a replay of the first save.
    const isResubmitted = saveId && row?.status === 'rejected';
    if (row && isEmpty(differences(row, values)) && !isResubmitted) return;

    const documentIds = kind.documents.map((name) => values[name]);
    await requireOwnMedia(tx, user.id, documentIds);
    await requireRoomToKeep(tx, context, user.id, documentIds);
    const at = new Date(context.now());
    const pending = { ...values, status: 'pending_review', rejectReason: null, updatedAt: at };
    if (row) await revise(tx, kind.table, row, pending);
    else await tx.insert(kind.table).values({ ...pending, id, ownerId: user.id, createdAt: at });
  }

  return transact(
    context,
    async (tx) => {
      await save(tx);
      return loadRecord(tx, kind, id, user);
    },
    { [`${kind.name}s_pkey`]: ['id_reused'] },
  );
}

/** An unknown id is not found, and its first save, which may still be on its way, is then refused. */
export async function deleteRecord(context, kind, id, userId) {
  const found = await transact(context, async (tx) => {
    await lockCaller(tx, userId);
    const row = await lockOwnRecord(tx, kind, id, userId);
    if (!row) await noteEarlyDeletion(tx, userId, id);
    else if (!row.deletedAt) {
      await requireIdle(tx, kind, id);
      await revise(tx, kind.table, row, deletionOf(kind, new Date(context.now())));
    }
    return row;
  });
  if (!found) throw new Refusal(404, 'not_found');
}

/** Succeeds for any vehicle that the user does not drive, since a repeat finds it so. */
export function leaveVehicle(context, id, userId) {
  return transact(context, async (tx) => {
    const isDriven = and(eq(vehicles.id, id), eq(vehicles.driverId, userId));
    const [row] = await lockRows(tx, vehicles, isDriven);
    if (!row) return;
    await requireIdle(tx, VEHICLES, id);
    await revise(tx, vehicles, row, { driverId: null, updatedAt: new Date(context.now()) });
  });
}
