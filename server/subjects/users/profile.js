import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';

export async function loadUser(db, userId) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user || user.deletedAt) throw new Refusal(401, 'sign_in_required');
  return user;
}
