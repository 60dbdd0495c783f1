import { and, eq, gte, sql } from 'drizzle-orm';
import { serverRuns } from '../../db/schema/meta.js';
import { repeat } from '../repeat.js';

const BEAT_MS = 10_000;
// For answers that overtake each other, clocks that differ, and a phone that saves its time late.
const MARGIN_MS = 30_000;

const bootedAt = sql`pg_postmaster_start_time()::text`;

/**
 * Notes in the database that this server is running. A database that is put back, by whatever
 * means, then has a stretch of time without a server, and whoever was answered in that stretch was
 * told of work that it no longer holds. After a mere restart, that is a few seconds of repeats.
 */
export async function startRun({ db, now, log }) {
  const { id, quietSince, startedAt, aliveAt } = serverRuns;
  let run;
  let stretches = [];
  let lastEnd = 0;
  let onLoss;

  const continueRun = (at) =>
    db
      .update(serverRuns)
      .set({ aliveAt: at })
      .where(and(eq(id, run.id), gte(aliveAt, run.aliveAt), eq(bootedAt, run.bootedAt)))
      .returning({ id, aliveAt, bootedAt });

  const beginRun = (at) =>
    db
      .insert(serverRuns)
      .values({
        quietSince: sql`(select coalesce(max(${aliveAt}), 'epoch') from ${serverRuns})`,
        startedAt: at,
        aliveAt: at,
      })
      .returning({ id, aliveAt, bootedAt });

  // A database that has restarted, or lacks a beat, may have gone back under this server: a failover.
  async function beat() {
    const at = new Date(now());
    const [continued] = run ? await continueRun(at) : [];
    run = continued ?? (await beginRun(at))[0];
    const rows = await db.select({ quietSince, startedAt }).from(serverRuns);
    stretches = rows.map((row) => ({ from: row.quietSince - MARGIN_MS, to: +row.startedAt }));
    lastEnd = stretches.reduce((last, { to }) => Math.max(last, to), 0);
    if (!continued) onLoss?.();
  }

  await beat();
  return {
    beat,
    onLoss: (listener) => void (onLoss = listener),
    /** `{from, to}` if the database recalls nothing of that time, and otherwise null. */
    forgottenAround(time) {
      if (!(time > 0 && time < lastEnd)) return null;
      const around = stretches.filter(({ from, to }) => from <= time && time < to);
      if (around.length === 0) return null;
      return {
        from: Math.min(...around.map(({ from }) => from)),
        to: Math.max(...around.map(({ to }) => to)),
      };
    },
    stop: repeat('noting that the server runs', BEAT_MS, log, beat),
  };
}
