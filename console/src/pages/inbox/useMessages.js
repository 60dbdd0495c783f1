import { useEffect } from 'react';
import useSWRInfinite from 'swr/infinite';
import { withQuery } from '../../hooks/usePagedList';
import { useReplies } from './useReplies';

/** A thread's `messages`, oldest first, and the agent's `unsent` replies to follow them. */
export function useMessages(thread) {
  const query = useSWRInfinite((index, newer) =>
    newer?.nextCursor === null
      ? null
      : withQuery(`/ops/threads/${thread.id}/messages`, {
          newest: true,
          cursor: newer?.nextCursor,
        }),
  );
  const { mutate } = query;
  useEffect(() => void mutate(), [mutate, thread.lastSeq]);

  const { unsent, sent } = useReplies(thread.id);
  const loaded = query.data?.toReversed().flatMap(({ items }) => items) ?? [];
  const messages = [...loaded, ...sent.filter(({ seq }) => seq > (loaded.at(-1)?.seq ?? 0))];
  const ids = new Set(messages.map(({ id }) => id));
  return { query, messages, unsent: unsent.filter(({ id }) => !ids.has(id)) };
}
