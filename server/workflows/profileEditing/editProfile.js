import { editableIn } from '@freight/domain/edits/editable';
import { isSame } from '@freight/domain/edits/merge';
import { profileSchema } from '@freight/domain/schemas/profile';
import { eq } from 'drizzle-orm';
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
import { outdateReviews } from '../../subjects/fleet/review.js';
import { requireOwnMedia } from '../../subjects/media/store.js';
import { isRepeatedSave, lockCaller } from '../../subjects/users/saves.js';

const CONFLICTS = {
  one_user_per_phone: ['phone_taken', { phone: 'phone_taken' }],
  one_user_per_national_id: ['national_id_taken', { nationalId: 'national_id_taken' }],
};

async function reviseUser(tx, user, changes) {
  if (isEmpty(changes)) return user;
  const revised = await revise(tx, users, user, changes);
  await outdateReviews(tx, user.id, changes);
  return revised;
}

export function saveProfile(context, userId, { saveId, seen, ...mine }, countLookup) {
  async function save(tx) {
    const { caller } = await lockCaller(tx, userId);
    if (await isRepeatedSave(tx, userId, saveId)) return caller;
    const profile = mergeOrRefuse({ seen, mine, current: editableIn('profile', caller) });
    // Two valid edits can add up to a driver without a licence.
    if (!isSame(profile, mine)) parseInput(profileSchema(context), profile);

    const changes = differences(caller, profile);
    if (changes.phone || changes.nationalId)
      await countLookup?.(caller.fullName ? undefined : 'setup');
    await requireOwnMedia(tx, userId, [changes.licencePhotoId]);
    return reviseUser(tx, caller, changes);
  }
  return transact(context, save, CONFLICTS);
}

/** Frees a phone or national ID, if this user still has it. A repeat cannot touch its next holder. */
export function releaseClaims(context, userId, claims) {
  return transact(context, async (tx) => {
    const [user] = await lockRows(tx, users, eq(users.id, userId));
    if (!user) throw new Refusal(404, 'not_found');
    const held = Object.keys(claims).filter((name) => claims[name] && claims[name] === user[name]);
    return reviseUser(tx, user, Object.fromEntries(held.map((name) => [name, null])));
  });
}
