import { useSyncExternalStore } from 'react';
import { useConsole } from '../../hooks/useConsole';

/** The agent's `unsent` replies and those just `sent`: of one thread, or else of all. */
export function useReplies(threadId) {
  const { replies } = useConsole();
  const { unsent, sent } = useSyncExternalStore(replies.subscribe, replies.getState);
  const belongs = (reply) => !threadId || reply.threadId === threadId;
  return { unsent: unsent.filter(belongs), sent: sent.filter(belongs) };
}
