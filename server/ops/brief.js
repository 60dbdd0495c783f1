import { LoadBrief } from '@freight/domain/contract/ops';
import { declaredIn } from '@freight/domain/contract/trim';
import { sql } from 'drizzle-orm';

/** What tells one load from another, from an offer's row or a service's terms. */
export const presentBrief = (terms) => declaredIn(LoadBrief, { customerReference: null, ...terms });

/** A column with the name that colleagues know an agent by. */
export const agentName = (id) =>
  sql`(select coalesce(agent.given_name, agent.email) from users agent where agent.id = ${id})`;
