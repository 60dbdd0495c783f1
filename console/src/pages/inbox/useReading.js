import { useEffect, useState } from 'react';
import { useConsole } from '../../hooks/useConsole';
import { useNow } from '../../hooks/useNow';

/**
 * What the agent has had on screen, which is what the driver is told was read. The mark stops at
 * the first message that they have not. `seenSeq` is the newest that they have, or a colleague has.
 */
export function useReading({ id, agentReadSeq }, messages) {
  const { session } = useConsole();
  // By number, whether it showed whole. One whose photo did not load can be answered, but is unread.
  const [seen, setSeen] = useState(() => new Map());

  const own = new Set(messages.filter(({ fromAgent }) => fromAgent).map(({ seq }) => seq));
  let readSeq = agentReadSeq;
  while (seen.get(readSeq + 1) || own.has(readSeq + 1)) readSeq += 1;

  // A mark that is lost is made again at the next tick.
  const now = useNow();
  useEffect(() => {
    if (readSeq === agentReadSeq) return;
    session.send('POST', `/ops/threads/${id}/read`, { seq: readSeq }).catch(() => {});
  }, [session, id, readSeq, agentReadSeq, now]);

  return {
    readSeq,
    seenSeq: Math.max(readSeq, ...seen.keys()),
    isUnread: (seq) => seq > readSeq && !seen.get(seq) && !own.has(seq),
    see: (seq, isWhole) => setSeen((others) => new Map(others).set(seq, isWhole)),
  };
}
