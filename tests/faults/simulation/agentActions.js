import { randomUUID } from 'node:crypto';
import { OUTCOMES_OF } from '@freight/domain/vocabulary';
import { replyTo } from '../../support/chat.js';
import { checkDecision, checkEdit } from './invariants/seenFirst.js';
import { recordEntry } from './moneyActions.js';
import { choose } from './scenario.js';
import { editOf } from './termEdits.js';

/** Opens an offer and its service. The page then goes stale until the agent's next turn. */
export async function openPage(agent, offerId) {
  const offer = await agent.ok.get(`/ops/offers/${offerId}`);
  const serviceId = offer.serviceId ?? offer.unsettledServiceId;
  agent.page = { offer, service: serviceId && (await agent.ok.get(`/services/${serviceId}`)) };
  return agent.page;
}

async function openService({ world, agent, person, pick }) {
  const { items } = await person.ok.get('/services?section=active');
  const driven = items.findLast(({ driverId }) => driverId === person.id);
  await openPage(agent, driven?.offerId ?? choose(world.offers, pick).id);
}

/** Decides on the page that is open. Refused as stale, the agent may look again and insist. */
async function decide({ world, agent, pick }, action, decision) {
  const { offer, service: seen } = agent.page;
  if (!seen) return;
  const send = ({ version }) =>
    agent.post(`/ops/services/${seen.id}/${action}`, {
      id: randomUUID(),
      note: 'Agreed by phone',
      version,
      ...decision,
    });
  const current = await agent.ok.get(`/services/${seen.id}`);
  const { status } = await send(seen);
  if (status === 200) world.report(checkDecision(action, seen, current));
  else if (pick % 3 > 0) await send(current);
  const page = await openPage(agent, offer.id);
  Object.assign(
    world.offers.find(({ id }) => id === offer.id),
    page.offer,
  );
}

const deliver = (turn) => decide(turn, 'deliver', { occurredAt: turn.world.make.timeIn() });

// Those that use `post` or `patch` without `ok` may lose a race with a phone, as an agent can.
export const AGENT_ACTIONS = {
  async reply({ world, agent, person }) {
    const text = `${person.name} is answered ${world.nextSerial()}.`;
    await replyTo(agent, person, text);
    // One that a restore will take is owed only once a phone has shown it.
    person.ledger.note('message', text, { isShown: !world.backup || Boolean(world.restored) });
  },

  publishOffer: ({ world, pick }) => world.publishOffer(choose(['flatbed', 'tractor'], pick)),

  openService,

  async editOffer(turn) {
    const { world, agent, pick } = turn;
    const { offer: seen } = agent.page;
    const edit = editOf(seen, pick, world.nextSerial());
    const current = await agent.ok.get(`/ops/offers/${seen.id}`);
    const { status, body: saved } = await agent.patch(`/ops/offers/${seen.id}`, { ...edit, seen });
    // Otherwise a phone got in between, and `current` is not what the edit met.
    if (status === 200 && saved.version === current.version + 1) {
      world.report(checkEdit({ seen, edit, current, saved }));
      world.edits.push({ current, saved });
      Object.assign(
        world.offers.find(({ id }) => id === seen.id),
        saved,
      );
    }
    await (pick % 3 === 0 ? openPage(agent, seen.id) : openService(turn));
  },

  cancelFromOperations: (turn) => decide(turn, 'cancel', { reopen: turn.pick % 7 > 0 }),

  recordDelivery: deliver,

  recordEntry,

  async settle(turn) {
    const { world, agent, pick } = turn;
    const { items } = await agent.ok.get('/ops/services?section=unsettled');
    const row = items.find(({ driver }) => world.people.some(({ id }) => id === driver.id));
    if (!row) return;
    const service = await agent.ok.get(`/services/${row.id}`);
    const delivers = service.status === 'cancelled' && pick % 5 > 1;
    await openPage(agent, service.offerId);
    if (delivers && row.rival) await decide(turn, 'cancel', { reopen: true });
    agent.page.service = service;
    const outcome = choose(OUTCOMES_OF[service.status], Math.floor(pick / 2));
    await (delivers ? deliver(turn) : decide(turn, 'settle', { outcome, reopen: true }));
  },

  async approveVehicles({ agent, person }) {
    for (const { id, status, version } of (await person.ok.get('/vehicles')).items) {
      if (status !== 'pending_review') continue;
      await agent.post(`/ops/vehicles/${id}/review`, { status: 'approved', version });
    }
  },
};
