import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { selectMessages } from '../../mobile/app/services/features/chat/selectors.js';

export const replyTo = (agent, person, text, fields) =>
  agent.ok.post(`/ops/threads/${person.id}/messages`, { id: randomUUID(), text, ...fields });

/** The whole thread as the server has it. */
export async function threadOf(agent, person) {
  const messages = [];
  for (let after = 0; ; after = messages.at(-1).seq) {
    const page = await agent.ok.get(`/ops/threads/${person.id}/messages?after=${after}&limit=200`);
    messages.push(...page.items);
    if (!page.nextCursor) return messages;
  }
}

/** What the phone's chat screen would list, as "text: state". */
export const linesOn = (phone) =>
  selectMessages(phone.state).map(({ text, state }) => `${text}: ${state}`);

/** Writes `count` messages, "Message 1" onwards, straight into an empty thread. Even ones are replies. */
export async function fillThread({ db }, person, agent, count) {
  await db.execute(sql`
    insert into chat_threads (id, last_seq, user_read_seq, agent_read_seq, last_message_at)
    values (${person.id}, ${count}, ${count}, ${count}, now())`);
  await db.execute(sql`
    insert into chat_messages (id, thread_id, seq, sender_id, text, sent_at)
    select 'old-' || n, ${person.id}, n,
      case when n % 2 = 0 then ${agent.id}::uuid else ${person.id}::uuid end,
      'Message ' || n, now() - (${count} - n) * interval '1 hour'
    from generate_series(1, ${count}::int) n`);
}
