import { EVENTS } from '@freight/domain/contract/names/events';
import { eq, sql } from 'drizzle-orm';
import { queueActions, queueStates } from '../../db/schema/queue.js';
import { lockRows, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { selectLines } from './causes.js';

const EFFECTS = {
  take: ({ authorId }) => ({ takerId: authorId }),
  take_over: ({ authorId }) => ({ takerId: authorId }),
  release: () => ({ takerId: null }),
  snooze: ({ until }) => ({ snoozedUntil: until, closedAt: null }),
  close: ({ at }) => ({ snoozedUntil: null, closedAt: at }),
  reopen: () => ({ snoozedUntil: null, closedAt: null }),
};

async function isRepeat(tx, { id, action, note }) {
  const [done] = await tx.select().from(queueActions).where(eq(queueActions.id, id));
  if (done && (done.action !== action || done.note !== note)) throw new Refusal(409, 'id_reused');
  return Boolean(done);
}

export function actOnLine(context, agent, lineId, { minutes, ...input }) {
  return transact(context, async (tx, afterCommit) => {
    const isOfLine = eq(queueStates.id, lineId);
    await tx.insert(queueStates).values({ id: lineId }).onConflictDoNothing();
    const [{ takerId }] = await lockRows(tx, queueStates, isOfLine);
    if (await isRepeat(tx, input)) return;

    const now = context.now();
    const { rows } = await tx.execute(sql`select kind, subject_id as "subjectId"
      from (${selectLines(now, context.region)}) line where id = ${lineId}`);
    if (rows.length === 0) throw new Refusal(409, 'line_gone');
    const isColleagues = takerId !== null && takerId !== agent.id;
    if (isColleagues && ['take', 'release'].includes(input.action)) {
      throw new Refusal(409, 'line_taken');
    }

    const until = input.action === 'snooze' ? new Date(now + minutes * 60_000) : null;
    const action = { ...input, ...rows[0], until, authorId: agent.id, at: new Date(now) };
    await tx.insert(queueActions).values(action);
    const effect = EFFECTS[input.action]?.(action);
    if (effect) await tx.update(queueStates).set(effect).where(isOfLine);
    afterCommit(() => context.realtime.toAgents(EVENTS.queueChanged, { id: lineId }));
  });
}
