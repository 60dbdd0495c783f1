import { randomUUID } from 'node:crypto';
import { replyTo } from '../../support/chat.js';
import { choose } from './scenario.js';

async function activeTrip(person, pick) {
  return choose((await person.ok.get('/services?section=active')).items, pick);
}

// Those that use `post` or `patch` without `ok` may lose a race with a phone, as an agent can.
export const AGENT_ACTIONS = {
  async reply({ world, person }) {
    const text = `${person.name} is answered ${world.nextSerial()}.`;
    await replyTo(world.agent, person, text);
    person.ledger.note('message', text, { isShown: true });
  },

  publishOffer: ({ world, pick }) => world.publishOffer(choose(['flatbed', 'tractor'], pick)),

  async changePay({ world, person, pick }) {
    const trip = await activeTrip(person, pick);
    if (!trip) return;
    const { version } = await person.ok.get(`/offers/${trip.offerId}`);
    const payAmount = String(3_000_000 + world.nextSerial());
    const { status, body } = await world.agent.patch(`/ops/offers/${trip.offerId}`, {
      version,
      payAmount,
    });
    if (status === 200) world.offers.find(({ id }) => id === trip.offerId).version = body.version;
  },

  async cancelFromOperations({ world, person, pick }) {
    const trip = await activeTrip(person, pick);
    if (!trip) return;
    const cancel = { id: randomUUID(), note: 'The shipper called it off', reopen: pick % 4 > 0 };
    await world.agent.post(`/ops/services/${trip.id}/cancel`, cancel);
  },

  async approveVehicles({ world, person }) {
    for (const { id, status, version } of (await person.ok.get('/vehicles')).items) {
      if (status !== 'pending_review') continue;
      await world.agent.post(`/ops/vehicles/${id}/review`, { status: 'approved', version });
    }
  },
};
