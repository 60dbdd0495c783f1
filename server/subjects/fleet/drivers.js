// An owner invites a driver, who drives the vehicle only by agreeing. Either can end that.
import { NEWS } from '@freight/domain/contract/names/news';
import { isDriver } from '@freight/domain/identity';
import { and, eq, ne } from 'drizzle-orm';
import { vehicles } from '../../db/schema/fleet.js';
import { users } from '../../db/schema/users.js';
import { lockRows, revise, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { recordNotification } from '../notifications/record.js';
import { isOfferedTo, requireIdle, VEHICLES } from './kinds.js';
import { loadRecord, shortName } from './read.js';

export const NO_DRIVER = { driverId: null, invitedId: null, invitedPhone: null };

/** Whom the owner chose to drive, whether or not they have agreed. */
export const chosenDriverOf = (row) => row?.driverId ?? row?.invitedId;

/**
 * Notifies `userId` about a vehicle, unless there is nobody or the change is their own.
 * `work` is `{tx, context, afterCommit, authorId}`, here and in the rest of this folder.
 */
export async function tell(work, userId, kind, { id, plate }, more) {
  if (!userId || userId === work.authorId) return;
  const notice = { userIds: [userId], kind, data: { id, plate, ...more } };
  work.afterCommit(await recordNotification(work.tx, work.context, notice));
}

const tellChange = (work, userId, vehicle, change) =>
  tell(work, userId, NEWS.driverChanged, vehicle, { change });

/** Tells the driver whom the owner dropped, and the one whom they invited. Either row may be missing. */
export async function tellDrivers(work, before, after) {
  if (chosenDriverOf(before) === chosenDriverOf(after)) return;
  if (before) {
    await tellChange(
      work,
      chosenDriverOf(before),
      before,
      before.driverId ? 'removed' : 'uninvited',
    );
  }
  if (after) await tellChange(work, after.invitedId, after, 'invited');
}

export async function lookUpDriver(db, phone) {
  const [user] = await db.select().from(users).where(eq(users.phone, phone));
  if (!isDriver(user)) throw new Refusal(404, 'driver_unknown', { phone: 'driver_unknown' });
  return { name: shortName(user.fullName) };
}

const lockOffered = (tx, userId, condition) =>
  lockRows(tx, vehicles, and(isOfferedTo(userId), condition));

/** The reviewer is shown the invited driver, so agreeing leaves the verdict as it is. */
export function joinVehicle(context, id, user) {
  return transact(context, async (tx, afterCommit) => {
    const [row] = await lockOffered(tx, user.id, eq(vehicles.id, id));
    if (!row) throw new Refusal(404, 'invitation_gone');
    if (row.invitedId) {
      await revise(tx, vehicles, row, { ...NO_DRIVER, driverId: user.id });
      await tellChange({ tx, context, afterCommit }, row.ownerId, row, 'agreed');
    }
    return loadRecord(tx, VEHICLES, id, user);
  });
}

async function leave(work, row) {
  await revise(work.tx, vehicles, row, { ...NO_DRIVER, updatedAt: new Date(work.context.now()) });
  await tellChange(work, row.ownerId, row, row.driverId ? 'left' : 'declined');
}

/** Leaves, or declines. It succeeds for any other vehicle too, since a repeat finds it so. */
export function leaveVehicle(context, id, userId) {
  return transact(context, async (tx, afterCommit) => {
    const [row] = await lockOffered(tx, userId, eq(vehicles.id, id));
    if (!row) return;
    await requireIdle(tx, VEHICLES, id);
    await leave({ tx, context, afterCommit, authorId: userId }, row);
  });
}

/** For someone who drives no more. */
export async function leaveOthersVehicles(work, userId) {
  for (const row of await lockOffered(work.tx, userId, ne(vehicles.ownerId, userId))) {
    await leave(work, row);
  }
}
