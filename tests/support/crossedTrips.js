import { startMarketplace } from './marketplace.js';

/** A marketplace in which a driver's taps can be made now and sent later. */
export async function startCrossedTrips() {
  const market = await startMarketplace();
  const { server, make, agent } = market;
  const pause = () => server.clock.advance(1000);

  return {
    ...market,
    pause,
    /** Taps these steps without signal. `send()` gives the service once the last has arrived. */
    tapOffline(driver, { id }, statuses, overrides) {
      const steps = statuses.map((status) => {
        pause();
        return make.stepInput(status, overrides);
      });
      pause();
      async function send() {
        let service;
        for (const step of steps) service = await driver.ok.post(`/services/${id}/status`, step);
        return service;
      }
      return { steps, send };
    },
    edit: ({ offerId }, edits) => agent.patch(`/ops/offers/${offerId}`, edits),
    offerOf: ({ offerId }) => agent.ok.get(`/ops/offers/${offerId}`),
    rowOf: ({ id }) => agent.ok.get(`/ops/services/${id}`),
    async isToSettle({ id }) {
      const { items } = await agent.ok.get('/ops/services?section=unsettled');
      return items.some((row) => row.id === id);
    },
  };
}

export const statusesOf = ({ events }) => events.map(({ status }) => status);
