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

async function isRepeat(tx, { id, note }) {
  const [done] = await tx.select().from(queueActions).where(eq(queueActions.id, id));
  if (done && done.note !== note) throw new Refusal(409, 'id_reused');
  return Boolean(done);
}

export function actOnLine(context, agent, lineId, { minutes, about, ...input }) {
  return transact(context, async (tx, afterCommit) => {
    const isOfLine = eq(queueStates.id, lineId);
    await tx.insert(queueStates).values({ id: lineId }).onConflictDoNothing();
    const [{ takerId }] = await lockRows(tx, queueStates, isOfLine);
    if (await isRepeat(tx, input)) return;

    const now = context.now();
    const { rows } = await tx.execute(sql`select kind, subject_id as "subjectId"
      from (${selectLines(now, context.region)}) line where id = ${lineId}`);
    const [line] = rows;
    // The call that ends a trouble is the one most worth a note, so that much is still kept.
    if (!line && !(input.note && about)) throw new Refusal(409, 'line_gone');
    const action = line ? input.action : 'note';
    const isColleagues = takerId !== null && takerId !== agent.id;
    if (isColleagues && ['take', 'release'].includes(action)) throw new Refusal(409, 'line_taken');

    const until = action === 'snooze' ? new Date(now + minutes * 60_000) : null;
    const done = {
      ...input,
      ...(line ?? about),
      action,
      until,
      authorId: agent.id,
      at: new Date(now),
    };
    await tx.insert(queueActions).values(done);
    if (EFFECTS[action]) await tx.update(queueStates).set(EFFECTS[action](done)).where(isOfLine);
    afterCommit(() => context.realtime.toAgents(EVENTS.queueChanged, { id: lineId }));
  });
}
