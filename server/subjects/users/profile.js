import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.js';
import {
  differences,
  isEmpty,
  lockRows,
  revise,
  transact,
} from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { requireOwnMedia } from '../media/store.js';
import { isRepeatedSave, lockCaller } from './saves.js';

const CONFLICTS = {
  one_user_per_phone: ['phone_taken', { phone: 'phone_taken' }],
  one_user_per_national_id: ['national_id_taken', { nationalId: 'national_id_taken' }],
};

export async function loadUser(db, userId) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user || user.deletedAt) throw new Refusal(401, 'sign_in_required');
  return user;
}

export function saveProfile(context, userId, { saveId, ...profile }) {
  async function save(tx) {
    const { caller } = await lockCaller(tx, userId);
    const changes = differences(caller, profile);
    if ((await isRepeatedSave(tx, userId, saveId)) || isEmpty(changes)) return caller;
    await requireOwnMedia(tx, userId, [changes.licencePhotoId]);
    return revise(tx, users, caller, changes);
  }
  return transact(context, save, CONFLICTS);
}

/** Frees a phone or national ID, if this user still has it. A repeat cannot touch its next holder. */
export function releaseClaims(context, userId, claims) {
  return transact(context, async (tx) => {
    const [user] = await lockRows(tx, users, eq(users.id, userId));
    if (!user) throw new Refusal(404, 'not_found');
    const held = Object.keys(claims).filter((name) => claims[name] && claims[name] === user[name]);
    if (held.length === 0) return user;
    return revise(tx, users, user, Object.fromEntries(held.map((name) => [name, null])));
  });
}
