import { editableIn } from '@freight/domain/edits/editable';
import { isSame } from '@freight/domain/edits/merge';
import { profileRefusals } from '@freight/domain/identity';
import { profileSchema } from '@freight/domain/schemas/profile';
import { and, eq } from 'drizzle-orm';
import { isActiveTrip } from '../../db/conditions.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import {
  differences,
  isEmpty,
  lockRows,
  revise,
  transact,
} from '../../platform/database/transact.js';
import { mergeOrRefuse } from '../../platform/edits.js';
import { parseInput, Refusal } from '../../platform/errors.js';
import { lockVehiclesOf } from '../../subjects/fleet/kinds.js';
import { followProfile } from '../../subjects/fleet/review.js';
import { requireOwnDocuments } from '../../subjects/media/store.js';
import { isRepeatedSave, lockCaller } from '../../subjects/users/saves.js';

const TAKEN = { nationalId: 'national_id_taken', phone: 'phone_taken' };

const CONFLICTS = {
  one_user_per_phone: [TAKEN.phone, { phone: TAKEN.phone }],
  one_user_per_national_id: [TAKEN.nationalId, { nationalId: TAKEN.nationalId }],
};

/** Names every field at fault. The unique indexes, which settle a race, would name only one. */
async function requireAllowed(tx, user, changes) {
  const fields = {};
  for (const [name, code] of Object.entries(TAKEN)) {
    if (changes[name] && (await tx.$count(users, eq(users[name], changes[name]))))
      fields[name] = code;
  }
  const isOnService = (await tx.$count(trips, and(eq(trips.driverId, user.id), isActiveTrip))) > 0;
  Object.assign(fields, profileRefusals(user, { ...user, ...changes }, { isOnService }));
  if (!isEmpty(fields)) throw new Refusal(409, Object.values(fields)[0], fields);
}

async function reviseUser(work, user, changes) {
  const revised = await revise(work.tx, users, user, changes);
  await followProfile(work, user, revised);
  return revised;
}

export function saveProfile(context, userId, { saveId, seen, ...mine }, countLookup) {
  async function save(tx, afterCommit) {
    const { caller } = await lockCaller(tx, userId);
    if (await isRepeatedSave(tx, userId, saveId)) return caller;
    const profile = mergeOrRefuse({ seen, mine, current: editableIn('profile', caller) });
    // Two valid edits can add up to a driver without a licence.
    if (!isSame(profile, mine)) parseInput(profileSchema(context), profile);

    const changes = differences(caller, profile);
    if (isEmpty(changes)) return caller;
    if (changes.phone || changes.nationalId) {
      await countLookup?.(caller.fullName ? undefined : 'setup');
    }
    await lockVehiclesOf(tx, userId);
    await requireAllowed(tx, caller, changes);
    await requireOwnDocuments(tx, userId, changes, ['licencePhotoId']);
    return reviseUser({ tx, context, afterCommit, authorId: userId }, caller, changes);
  }
  return transact(context, save, CONFLICTS);
}

/** Frees a phone or national ID, if this user still has it. A repeat cannot touch its next holder. */
export function releaseClaims(context, userId, claims) {
  return transact(context, async (tx, afterCommit) => {
    const [user] = await lockRows(tx, users, eq(users.id, userId));
    if (!user) throw new Refusal(404, 'not_found');
    const held = Object.keys(claims).filter((name) => claims[name] && claims[name] === user[name]);
    if (held.length === 0) return user;
    await lockVehiclesOf(tx, userId);
    const released = Object.fromEntries(held.map((name) => [name, null]));
    return reviseUser({ tx, context, afterCommit }, user, released);
  });
}
