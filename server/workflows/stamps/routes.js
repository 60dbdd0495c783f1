import { crc32 } from 'node:zlib';
import { EVENTS } from '@freight/domain/contract/names/events';
import { TOPICS } from '@freight/domain/contract/names/topics';
import { regionDate } from '@freight/domain/region';
import { sql } from 'drizzle-orm';
import { PRIORITY } from '../../platform/capacity.js';
import { configOf } from '../../platform/http/status.js';
import { FINGERPRINTS } from './fingerprints.js';

const stampOf = (fingerprint) => crc32(String(fingerprint ?? '')).toString(36);

/** Lets a phone that was away learn what has changed from one statement. */
export async function stampRoutes(app, { context }) {
  const { db, realtime, region, now } = context;
  const configStamp = stampOf(JSON.stringify(configOf(context)));
  const fingerprints = db
    .select(FINGERPRINTS)
    .from(sql`(select) nothing`)
    .prepare('fingerprints');

  async function readStamps(input, user) {
    const [row] = await fingerprints.execute({ userId: user.id, today: regionDate(now(), region) });
    const stamps = Object.entries(row).map(([topic, sum]) => [topic, stampOf(sum)]);
    return { ...Object.fromEntries(stamps), [TOPICS.config]: configStamp, now: now() };
  }
  realtime.onRequest(EVENTS.stamps, readStamps, PRIORITY.reading);
}
