import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receiptOf } from '@freight/domain/receipt';
import { evidenceAt } from '@freight/domain/waiting/evidence';
import { nextMark } from '@freight/domain/waiting/marks';
import { proposalOf, waitingColumns } from '@freight/domain/waiting/proposal';
import { staysOf } from '@freight/domain/waiting/stays';
import { MARK_KINDS } from '@freight/domain/vocabulary';

const MINUTE = 60_000;
const at = (time) => `2027-03-15T${time.slice(0, 5)}:00.000Z`;

const TERMS = {
  ...{ pickupFrom: at('07:00'), pickupTo: at('09:00'), deliveryBy: at('18:00') },
  ...{ freeWaitingHours: 4, waitingRatePerHour: '60000' },
};

/** From the times of its steps and marks, in order. A time with a question mark is doubtful. */
function serviceWith(times, terms) {
  const taps = Object.entries(times).map(([name, time]) => ({
    [MARK_KINDS.includes(name) ? 'kind' : 'status']: name,
    at: at(time),
    isDoubtful: time.endsWith('?'),
  }));
  const events = taps.filter(({ status }) => status);
  const marks = taps.filter(({ kind }) => kind);
  return { status: events.at(-1).status, events, marks, offer: { ...TERMS, ...terms } };
}

const LOADED = { loading: '07:00', in_transit: '07:30' };

for (const [name, times, expected, terms] of [
  ['past the free hours', { loading: '08:00', in_transit: '13:30' }, [330, '90000', null]],
  ['just within them', { loading: '08:00', in_transit: '12:00' }, [240, null, null]],
  ['before the window opens', { loading: '03:00', in_transit: '11:30' }, [270, '30000', null]],
  ['over before it opens', { loading: '03:00', in_transit: '05:00' }, [0, null, null]],
  ['begun as the window closes', { loading: '09:00', in_transit: '13:01' }, [241, '1000', null]],
  ['of a late truck', { loading: '09:01', in_transit: '15:01' }, [360, null, 'late']],
  ['with a doubtful arrival', { loading: '08:00?', in_transit: '13:30' }, [null, null, 'doubtful']],
  ['with a doubtful end', { loading: '08:00', in_transit: '13:30?' }, [null, null, 'doubtful']],
  ['that goes on', { loading: '08:00' }, [900, null, null]],
  ['ended by a cancellation', { loading: '08:00', cancelled: '13:00' }, [300, '60000', null]],
  ['after a cancellation', { loading: '08:00', cancelled: '06:00' }, [null, null, 'cancelled']],
  [
    'served after a cancellation',
    { loading: '08:00', in_transit: '14:00', cancelled: '06:00' },
    [360, null, 'cancelled'],
  ],
  ['with no departure', { loading: '08:00', delivered: '20:00' }, [null, null, 'unended']],
  [
    'at the delivery',
    { ...LOADED, arrived_delivery: '12:00', unloading_started: '17:00', delivered: '18:15' },
    [375, '135000', null],
  ],
  [
    'at the delivery, with only the unloading marked',
    { ...LOADED, unloading_started: '17:00', delivered: '18:00' },
    [60, null, null],
  ],
  [
    'at the delivery, after its time',
    { ...LOADED, arrived_delivery: '18:30', delivered: '23:30' },
    [300, null, 'late'],
  ],
  [
    'marked after Delivered',
    { ...LOADED, arrived_delivery: '15:00', delivered: '14:00' },
    [null, null, 'doubtful'],
  ],
  [
    'in whole pesos',
    { loading: '08:00', in_transit: '12:07' },
    [247, '5833', null],
    { waitingRatePerHour: '50000' },
  ],
  [
    'in cents',
    { loading: '08:00', in_transit: '10:00' },
    [120, '10.08', null],
    { freeWaitingHours: 1.5, waitingRatePerHour: '20.15' },
  ],
  [
    'on a service with no waiting terms',
    { loading: '08:00', in_transit: '13:30' },
    [330, null, null],
    { freeWaitingHours: null, waitingRatePerHour: null },
  ],
]) {
  test(`a stay ${name}`, () => {
    const service = serviceWith(times, terms);
    const stay = staysOf(service, Date.parse(at('23:00'))).at(-1);
    assert.deepEqual([stay.minutes, proposalOf(stay, service.offer), stay.obstacle], expected);
  });
}

test('each proposal waits for an entry of its own, which need not name its stop', () => {
  const service = serviceWith({
    ...{ loading: '07:00', in_transit: '12:00' },
    ...{ arrived_delivery: '15:00', delivered: '21:00' },
  });
  const entry = (stop, time = '22:00') => ({ kind: 'waiting', stop, createdAt: at(time) });
  const since = (...entries) => waitingColumns(service, entries).proposedSince?.toISOString();
  assert.equal(since({ ...entry(null), kind: 'extra' }), at('12:00'));
  assert.equal(since(entry('delivery')), at('12:00'));
  assert.equal(since(entry(null)), at('21:00'));
  assert.equal(since(entry('pickup'), entry(null, '13:00')), at('21:00'));
  assert.equal(since(entry('pickup'), entry(null)), undefined);
});

test('marks are offered one at a time, each during its state', () => {
  const offered = (times) => nextMark(serviceWith(times));
  assert.equal(offered({ en_route_pickup: '06:00' }), null);
  assert.equal(offered({ loading: '07:00' }), 'loading_started');
  assert.equal(offered({ loading: '07:00', loading_started: '07:10' }), null);
  assert.equal(offered(LOADED), 'arrived_delivery');
  assert.equal(offered({ ...LOADED, arrived_delivery: '12:00' }), 'unloading_started');
  assert.equal(offered({ ...LOADED, unloading_started: '12:00' }), null);
});

test('the track agrees with a stay, places the truck elsewhere, or says too little', () => {
  const point = { lat: 4.67, lng: -74.14 };
  /** Five hours of fixes, a minute apart. `kmOff` gives null for a minute without one. */
  function said(kmOff, isExact = true) {
    const fixes = Array.from({ length: 301 }, (_, minute) => ({ minute, km: kmOff(minute) }))
      .filter(({ km }) => km !== null)
      .map(({ minute, km }) => ({ ...point, lat: point.lat + km / 111, time: minute * MINUTE }));
    return Object.values(evidenceAt({ point, isExact }, fixes, 0, 300 * MINUTE));
  }
  const cases = [
    ['parked', () => 0.2, ['agrees', 0]],
    ['a stale fix keeps coming back', (minute) => (minute % 4 === 1 ? 10 : 0), ['agrees', 0]],
    ['under a roof', (minute) => (minute > 5 && minute < 295 ? null : 0), ['agrees', 0]],
    ['tapped two hours early', (minute) => (minute < 120 ? 30 : 0), ['elsewhere', 120]],
    ['seen once, far off', (minute) => (minute === 100 ? 30 : null), ['elsewhere', 30]],
    ['the phone died', (minute) => (minute < 20 ? 0 : null), ['no_positions', 0]],
    ['never seen', () => null, ['no_positions', 0]],
  ];
  for (const [name, kmOff, expected] of cases) assert.deepEqual(said(kmOff), expected, name);

  const withNoSite = (kmOff) => said(kmOff, false)[0];
  assert.equal(
    withNoSite(() => 12),
    'agrees',
  );
  assert.equal(
    withNoSite(() => 90),
    'elsewhere',
  );
  assert.equal(
    withNoSite((minute) => (minute < 100 ? -5 : 12)),
    'elsewhere',
  );
});

test('a receipt gathers what every document says', () => {
  const photos = [
    { receiverName: 'Nubia', remarks: 'Faltan 2 atados' },
    { receiverName: 'Nubia', remarks: 'Uno mojado' },
    { receiverName: 'Lost', refusal: { code: 'photo_lost' } },
    {},
  ];
  assert.deepEqual(receiptOf({ photos }), {
    receiverName: 'Nubia',
    remarks: 'Faltan 2 atados\nUno mojado',
  });
  assert.deepEqual(receiptOf({ photos: [] }), { receiverName: null, remarks: null });
});
