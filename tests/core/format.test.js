import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import * as format from '../../mobile/app/content/format.js';
import { setLanguage } from '../../mobile/app/content/index.js';

// 20:00 on 15 March in Bogotá, when it is already the 16th in UTC.
const EVENING = Date.parse('2030-03-16T01:00:00Z');
const HOUR = 3_600_000;

afterEach(() => setLanguage('en'));

test('days and times are the region’s', () => {
  assert.equal(format.formatDate(EVENING), '15 Mar 2030');
  assert.equal(format.formatDate('2030-03-15'), '15 Mar 2030');
  assert.equal(format.formatDateTime(EVENING, EVENING - 12 * HOUR), 'Today, 20:00');
  assert.equal(format.formatDateTime(EVENING + 4 * HOUR, EVENING), 'Tomorrow, 00:00');
  assert.equal(format.formatDay('2030-03-18', EVENING), 'Mon 18 Mar');
  assert.equal(format.formatDay('2029-12-20', EVENING), '20 Dec 2029');
  assert.equal(format.formatWindow(EVENING, EVENING + HOUR, EVENING), 'Today, 20:00 – 21:00');
  assert.equal(
    format.formatWindow(EVENING, EVENING + 9 * HOUR, EVENING),
    'Today, 20:00 – Tomorrow, 05:00',
  );
});

test('numbers follow the language, and another currency is named', () => {
  assert.equal(format.formatMoney('2500000'), '$2,500,000');
  assert.equal(format.formatMoney('1200.50'), '$1,200.50');
  assert.match(format.formatMoney('900', 'USD'), /^USD\s900$/);
  setLanguage('es');
  assert.match(format.formatMoney('2500000'), /^\$\s2\.500\.000$/);
  assert.equal(format.formatWeight(8000), '8.000 kg');
  assert.equal(format.formatDistance(4.26), '4,3 km');
});

test('durations and ages read as a driver says them', () => {
  const durations = [0, 45, 60, 330, 1500, 2880].map(format.formatDuration);
  assert.deepEqual(durations, ['0 min', '45 min', '1 h', '5 h 30 min', '1 day 1 h', '2 days']);
  assert.equal(format.formatAge(EVENING + HOUR, EVENING), 'just now');
  setLanguage('es');
  assert.equal(format.formatAge(EVENING, EVENING + HOUR / 5), 'hace 12 min');
});
