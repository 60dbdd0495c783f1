import { Inbox, MessagesSquare } from 'lucide-react';
import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { formatDuration } from '../../format';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import { Conversation } from './Conversation';

function ThreadLink({ thread, isOpen, now }) {
  const { format } = useConsole();
  const { id, userName, unreadCount, lastMessage, lastMessageAt, unansweredSince } = thread;
  return (
    <Link href={`/inbox/${id}`} aria-current={isOpen}>
      <span className="spread">
        <strong className="one-line">{userName ?? 'New user'}</strong>
        {unreadCount > 0 && (
          <span className="count" role="img" aria-label={`${unreadCount} unread`}>
            {unreadCount}
          </span>
        )}
      </span>
      <span className="muted small one-line">{lastMessage?.text ?? 'Photo'}</span>
      <span className="muted small">
        {unansweredSince ? (
          <Chip tone="warning">Waiting {formatDuration(now - Date.parse(unansweredSince))}</Chip>
        ) : (
          format.time(lastMessageAt)
        )}
      </span>
    </Link>
  );
}

export function InboxPage({ threadId }) {
  const list = usePagedList('/ops/threads', {}, POLLED);
  const now = useNow();
  return (
    <Page title="Inbox">
      <div className="master-detail inbox">
        <div className="stack">
          <Paged
            list={list}
            empty={
              <Empty icon={Inbox} title="No conversations">
                Messages from drivers and owners appear here as they arrive.
              </Empty>
            }
          >
            {(threads) => (
              <ul className="card picker" aria-label="Threads">
                {threads.map((thread) => (
                  <li key={thread.id}>
                    <ThreadLink thread={thread} isOpen={thread.id === threadId} now={now} />
                  </li>
                ))}
              </ul>
            )}
          </Paged>
        </div>
        {threadId ? (
          <Conversation key={threadId} threadId={threadId} onChange={() => void list.mutate()} />
        ) : (
          list.data?.items.length > 0 && (
            <Empty icon={MessagesSquare} title="Choose a conversation">
              Whoever has waited longest is at the top.
            </Empty>
          )
        )}
      </div>
    </Page>
  );
}
