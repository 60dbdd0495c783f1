import { Inbox, MessagesSquare } from 'lucide-react';
import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { Conversation } from './Conversation';
import { texts } from './texts';

function ThreadLink({ thread, isOpen, now }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { id, userName, unreadCount, lastMessage, lastMessageAt, unansweredSince } = thread;
  return (
    <Link href={`/inbox/${id}`} aria-current={isOpen}>
      <span className="spread">
        <strong className="one-line">{userName ?? t('newUser')}</strong>
        {unreadCount > 0 && (
          <span className="count" role="img" aria-label={t('unread', { count: unreadCount })}>
            {unreadCount}
          </span>
        )}
      </span>
      <span className="muted small one-line">{lastMessage?.text ?? t('photo')}</span>
      <span className="muted small">
        {unansweredSince ? (
          <Chip tone="warning">
            {t('waiting', {
              duration: format.duration((now - Date.parse(unansweredSince)) / 60_000),
            })}
          </Chip>
        ) : (
          format.dateTime(lastMessageAt)
        )}
      </span>
    </Link>
  );
}

export function InboxPage({ threadId }) {
  const t = useTexts(texts);
  const list = usePagedList('/ops/threads', {}, POLLED);
  const now = useNow();
  return (
    <Page title={t('title')}>
      <div className="master-detail inbox">
        <div className="stack">
          <Paged
            list={list}
            empty={
              <Empty icon={Inbox} title={t('none')}>
                {t('noneHelp')}
              </Empty>
            }
          >
            {(threads) => (
              <ul className="card picker" aria-label={t('threads')}>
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
            <Empty icon={MessagesSquare} title={t('choose')}>
              {t('chooseHelp')}
            </Empty>
          )
        )}
      </div>
    </Page>
  );
}
