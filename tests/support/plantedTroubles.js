import { truckOn } from './desk.js';
import { DAY, HOUR } from './fixtures.js';
import { MINUTE } from './tracks.js';

/** So that it ends at half past nine on a morning in Bogotá. */
export const PLANTING_BEGINS = '2030-03-10T08:30:00Z';

/**
 * Two days and six hours at a desk, after which each kind of trouble has one load. Beside them are
 * loads that come close to the same troubles. Gives `{kind: service or offer}`.
 */
export async function plantTroubles(market) {
  const { server, make, agent } = market;
  const truck = (status, terms) => truckOn(market, status, terms);
  const pickupIn = (hours, open = 4) => ({
    pickupFrom: make.timeIn(hours * HOUR),
    pickupTo: make.timeIn((hours + open) * HOUR),
  });
  const raisePay = ({ offerId }) =>
    agent.ok.patch(`/ops/offers/${offerId}`, { payAmount: '2600000' });

  const overdue = await truck('delivered', { paymentDays: 0 });
  await truck('delivered', { paymentDays: 8 });
  server.clock.advance(2 * DAY);

  const planted = {
    off_road: await truck(),
    silent: await truck(),
    mocked: await truck(),
    stopped: await truck(),
    work_after_cancellation: await truck('en_route_pickup'),
    not_started: await truck('assigned', pickupIn(3)),
    untaken: await make.offer(pickupIn(8)),
    late: await truck('in_transit', { ...pickupIn(-6, 8), deliveryBy: make.timeIn(9 * HOUR) }),
    unacknowledged: await truck(),
    waiting: await truck('loading', { ...pickupIn(0), freeWaitingHours: 4 }),
    remarks: await truck(),
    overdue,
  };
  const withinFreeHours = await truck('loading', { ...pickupIn(0), freeWaitingHours: 8 });
  const justChanged = await truck();
  const atItsGate = await truck();
  await make.offer(pickupIn(10));
  await truck('assigned', pickupIn(5));
  await raisePay(await truck('assigned', pickupIn(30)));
  await raisePay(planted.unacknowledged);

  const { work_after_cancellation: cancelled, remarks } = planted;
  await make.cancelAsAgent(cancelled);
  await cancelled.driver.ok.post(`/services/${cancelled.id}/status`, make.stepInput('loading'));
  await make.addPhoto(remarks.driver, remarks, 'delivery_document', { remarks: 'Faltan 3 atados' });
  await make.driveTo(remarks.driver, remarks, 'delivered');

  server.clock.advance(6 * HOUR);
  await raisePay(justChanged);
  await planted.off_road.passes('Neiva');
  await planted.silent.passes('Guaduas', { agoMs: 80 * MINUTE });
  await planted.mocked.passes('Honda', { mocked: true });
  await planted.stopped.standsIn('Villeta', 4 * HOUR);
  await planted.late.passes('Villeta');
  for (const driving of [planted.unacknowledged, justChanged]) await driving.passes('Honda');
  for (const docked of [planted.waiting, withinFreeHours])
    await docked.standsIn('Bogotá', 5 * HOUR);
  await atItsGate.standsIn('Medellín', 4 * HOUR);
  return planted;
}
