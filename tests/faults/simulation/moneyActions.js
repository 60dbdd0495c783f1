import { randomUUID } from 'node:crypto';
import { RECORDED_KINDS } from '@freight/domain/money';
import { choose } from './scenario.js';

/** An agent records or reverses an entry, and each agent sends a copy of it at the same moment. */
export async function recordEntry({ world, person, pick }) {
  const { items } = await person.ok.get('/services');
  if (items.length === 0) return;
  const serviceId = choose(items, pick).id;
  const mistake = pick % 3 === 0 && world.entries.find((entry) => entry.serviceId === serviceId);
  const entry = {
    id: randomUUID(),
    note: `Entry ${world.nextSerial()}.`,
    ...(mistake
      ? { kind: 'reversal', entryId: mistake.id, amount: mistake.amount }
      : { kind: choose(RECORDED_KINDS, pick), amount: `${pick}.25` }),
  };
  const replies = await Promise.all(
    world.agents.map((agent) => agent.post(`/ops/services/${serviceId}/account`, entry)),
  );
  if (replies[0].status !== replies[1].status) world.report(['refused: a repeated entry']);
  if (replies.some(({ status }) => status === 200)) {
    world.entries.push({ ...entry, serviceId, ownerId: choose(items, pick).ownerId });
  }
}
