import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_REGION } from '@freight/domain/region';
import { readSettings } from '../../server/platform/settings.js';
import { PRODUCTION_ENV } from '../support/google.js';

const PRODUCTION = { ...PRODUCTION_ENV, DATA_DIR: '/srv/freight' };

test('serve names every setting that is missing or blank', () => {
  assert.throws(() => readSettings('serve', { OPS_EMAILS: ' , ', GOOGLE_CLIENT_IDS: ' ' }), {
    message: [
      'GOOGLE_CLIENT_IDS must be set',
      'OPS_EMAILS must be set',
      'DATABASE_URL or DATA_DIR must be set',
    ].join('\n'),
  });
});

test('a setting that cannot be used is named', () => {
  const mistakes = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://db/freight',
    OPS_EMAILS: 'ana@example.com, luis',
    SIGNING_KEY: 'short',
    TRUSTED_PROXIES: 'everyone',
    POSITION_RETENTION_DAYS: '0',
    REGION_COUNTRY: 'Colombia',
    REGION_TIME_ZONE: 'Bogota',
    REGION_CURRENCY: '$',
    TRAILER_PLATE_PATTERN: '[R',
    SUPPORT_PHONE: '12',
    S3_BUCKET_URL: 'photos',
  };
  for (const [name, value] of Object.entries(mistakes)) {
    const read = () => readSettings('serve', { ...PRODUCTION, [name]: value });
    assert.throws(read, { message: new RegExp(`^${name} must`) });
  }
});

test('settings are read as people type them', () => {
  const { opsEmails, region } = readSettings('serve', {
    ...PRODUCTION,
    OPS_EMAILS: ' Ana@Example.com, luis@example.com,',
    REGION_COUNTRY: 'mx',
    REGION_CURRENCY: 'mxn',
    REGION_TIME_ZONE: 'America/Mexico_City',
    SUPPORT_PHONE: '55 1234 5678',
  });
  assert.deepEqual(opsEmails, ['ana@example.com', 'luis@example.com']);
  assert.deepEqual(
    [region.country, region.currency, region.supportPhone],
    ['MX', 'MXN', '+525512345678'],
  );
});

test('the demo listens on loopback, in Colombia, unless told otherwise', () => {
  const { host, region } = readSettings('demo', {});
  assert.equal(host, '127.0.0.1');
  assert.deepEqual(region, {
    ...DEFAULT_REGION,
    supportPhone: '+573995550100',
    defaultTerms: { paymentDays: 5, freeWaitingHours: 4, waitingRatePerHour: '60000' },
  });
});

test('production promises only the terms that its operator set', () => {
  const termsWith = (typed) =>
    readSettings('serve', { ...PRODUCTION, ...typed }).region.defaultTerms;
  assert.deepEqual(Object.values(termsWith({})), [null, null, null]);
  assert.deepEqual(
    termsWith({
      PAYMENT_DAYS: '0',
      FREE_WAITING_HOURS: '1,5 h',
      WAITING_RATE_PER_HOUR: '$ 60.000',
    }),
    { paymentDays: 0, freeWaitingHours: 1.5, waitingRatePerHour: '60000' },
  );
  const wrong = { PAYMENT_DAYS: '2.5', FREE_WAITING_HOURS: '-1', WAITING_RATE_PER_HOUR: '15 USD' };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(() => termsWith({ [name]: value }), { message: new RegExp(`^${name} must.*$`) });
  }
});
