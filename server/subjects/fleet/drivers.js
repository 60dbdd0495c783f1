import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users.js';
import { Refusal } from '../../platform/errors.js';

/** "Ana María Rojas Díaz" as "Ana M. R. D.": enough to confirm a person whom one already knows. */
export function shortName(fullName) {
  const [first, ...others] = fullName.split(' ');
  return [first, ...others.map(([initial]) => `${initial.toUpperCase()}.`)].join(' ');
}

export const isDriver = (user) => Boolean(user?.roles.includes('driver'));

export async function lookUpDriver(db, phone) {
  const [user] = await db.select().from(users).where(eq(users.phone, phone));
  if (!isDriver(user)) throw new Refusal(404, 'driver_unknown', { phone: 'driver_unknown' });
  return { name: shortName(user.fullName) };
}
