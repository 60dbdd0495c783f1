import path from 'node:path';
import { DEFAULT_REGION } from '@freight/domain/region';
import { days, hours } from '@freight/domain/schemas/pay';
import { readAmount } from '@freight/domain/typedMoney';
import { readLine } from '@freight/domain/typed';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { StartError } from './errors.js';

export const TEST_AGENT_EMAIL = 'agent@test.invalid';

// Like the sample people's numbers, it is in a range that no Colombian network has.
const DEMO_SUPPORT_PHONE = '+573995550100';
export const DEMO_TERMS = { paymentDays: 5, freeWaitingHours: 4, waitingRatePerHour: '60000' };
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const DEFAULT_FOLDERS = { demo: 'data/demo', production: 'data/production' };
const TEST_COMMANDS = ['demo', 'stand-in'];

const succeeds = (attempt) => (value) => {
  try {
    attempt(value);
    return true;
  } catch {
    return false;
  }
};
const whole = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};
const listOf = (item) =>
  z
    .string()
    .transform((text) =>
      readLine(text)
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .pipe(z.array(item))
    .default([]);
const term = (field, error) =>
  z.string().refine(succeeds(field.parse), error).pipe(field).optional();
const address = (protocol, error) => z.url({ protocol, error }).optional();

const environment = z.object({
  PORT: whole(0, 65535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: address(/^https?$/, 'must be an http or https address'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: whole(2, 200).default(10),
  GOOGLE_CLIENT_IDS: listOf(z.string()),
  OPS_EMAILS: listOf(z.email('must be email addresses separated by commas').toLowerCase()),
  SIGNING_KEY: z.string().min(32, 'must be at least 32 characters long').optional(),
  METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters long').optional(),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges'),
  ),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).optional(),
  RATE_LIMIT_PER_MINUTE: whole(1, 100_000_000).default(3000),
  MAX_REQUESTS_IN_HAND: whole(1, 100_000_000).default(500),
  ACCOUNT_STORAGE_MB: whole(1, 100_000_000).default(200),
  CANCELLATIONS_PER_DAY: whole(1, 100_000_000).default(5),
  POSITION_RETENTION_DAYS: whole(1, 36_500).default(365),
  S3_BUCKET_URL: address(/^https?$/, 'must be the bucket’s http or https address'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  REGION_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code, such as CO')
    .default(DEFAULT_REGION.country),
  REGION_TIME_ZONE: z
    .string()
    .refine(
      succeeds((timeZone) => new Intl.DateTimeFormat('en', { timeZone })),
      'must be a time zone, such as America/Bogota',
    )
    .default(DEFAULT_REGION.timeZone),
  REGION_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be a three-letter currency code, such as COP')
    .default(DEFAULT_REGION.currency),
  TRAILER_PLATE_PATTERN: z
    .string()
    .refine(succeeds(RegExp), 'must be a regular expression')
    .default(DEFAULT_REGION.trailerPlatePattern),
  MIN_APP_VERSION: z
    .string()
    .overwrite((typed) => typed.replace(/^v/i, ''))
    .regex(/^\d+(\.\d+){0,2}$/, 'must be a version, such as 1.4.0')
    .optional(),
  APP_UPDATE_URL: address(/^https?$/, 'must be an http or https address'),
  PAYMENT_DAYS: term(days, 'must be whole business days, from 0 to 365'),
  FREE_WAITING_HOURS: term(hours, 'must be hours, from 0 to 240'),
  WAITING_RATE_PER_HOUR: z.string().optional(),
  PRIVACY_POLICY_URL: address(/^https?$/, 'must be an http or https address'),
  PRIVACY_POLICY_VERSION: z
    .string()
    .overwrite(readLine)
    .max(40, 'must be at most 40 characters long')
    .optional(),
  SUPPORT_PHONE: z.string().optional(),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
});

function missingSettings(command, env) {
  const required = [
    ...(command === 'serve' ? ['GOOGLE_CLIENT_IDS', 'OPS_EMAILS'] : []),
    ...(env.S3_BUCKET_URL ? ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] : []),
  ];
  const missing = required.filter((name) => !env[name]?.length);
  if (!TEST_COMMANDS.includes(command) && !env.DATABASE_URL && !env.DATA_DIR) {
    missing.push('DATABASE_URL or DATA_DIR');
  }
  return missing.map((name) => `${name} must be set`);
}

function readSupportPhone({ SUPPORT_PHONE, REGION_COUNTRY }) {
  if (!SUPPORT_PHONE) return null;
  const phone = parsePhoneNumberFromString(SUPPORT_PHONE, REGION_COUNTRY);
  if (!phone?.isPossible()) throw new StartError('SUPPORT_PHONE must be a phone number');
  return phone.number;
}

function readDefaultTerms(env, unset) {
  const { WAITING_RATE_PER_HOUR: typedRate, REGION_CURRENCY: currency } = env;
  const rate = typedRate && readAmount(typedRate, { currency });
  if (rate === null) throw new StartError(`WAITING_RATE_PER_HOUR must be an amount in ${currency}`);
  return {
    paymentDays: env.PAYMENT_DAYS ?? unset.paymentDays,
    freeWaitingHours: env.FREE_WAITING_HOURS ?? unset.freeWaitingHours,
    waitingRatePerHour: rate ?? unset.waitingRatePerHour,
  };
}

/** The settings of a command. Only the command can turn the test features on. */
export function readSettings(command, variables) {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  const problems = error
    ? error.issues.map((issue) => `${issue.path[0]} ${issue.message}`)
    : missingSettings(command, env);
  if (problems.length > 0) throw new StartError([...new Set(problems)].join('\n'));

  const isDemo = TEST_COMMANDS.includes(command);
  const needsFolder = !env.DATABASE_URL || !env.S3_BUCKET_URL;
  const folder =
    env.DATA_DIR ?? (needsFolder ? DEFAULT_FOLDERS[isDemo ? command : 'production'] : undefined);
  return {
    isDemo,
    port: env.PORT,
    host: env.HOST ?? (isDemo ? '127.0.0.1' : '0.0.0.0'),
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataDir: folder && path.resolve(folder),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    googleClientIds: env.GOOGLE_CLIENT_IDS,
    googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    opsEmails: isDemo ? [...env.OPS_EMAILS, TEST_AGENT_EMAIL] : env.OPS_EMAILS,
    signingKey: env.SIGNING_KEY,
    metricsToken: env.METRICS_TOKEN,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL ?? (isDemo ? 'warn' : 'info'),
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    requestsInHand: env.MAX_REQUESTS_IN_HAND,
    accountStorageMb: env.ACCOUNT_STORAGE_MB,
    cancellationsPerDay: env.CANCELLATIONS_PER_DAY,
    positionRetentionDays: env.POSITION_RETENTION_DAYS,
    minAppVersion: env.MIN_APP_VERSION ?? null,
    appUpdateUrl: env.APP_UPDATE_URL ?? null,
    policyUrl: env.PRIVACY_POLICY_URL,
    policyVersion: env.PRIVACY_POLICY_VERSION ?? (env.PRIVACY_POLICY_URL ? '1' : 'built-in'),
    supportEmail: env.SUPPORT_EMAIL,
    s3: env.S3_BUCKET_URL && {
      bucketUrl: env.S3_BUCKET_URL,
      region: env.S3_REGION,
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    },
    region: {
      country: env.REGION_COUNTRY,
      timeZone: env.REGION_TIME_ZONE,
      currency: env.REGION_CURRENCY,
      trailerPlatePattern: env.TRAILER_PLATE_PATTERN,
      supportPhone: readSupportPhone(env) ?? (isDemo ? DEMO_SUPPORT_PHONE : null),
      defaultTerms: readDefaultTerms(env, isDemo ? DEMO_TERMS : DEFAULT_REGION.defaultTerms),
    },
  };
}
