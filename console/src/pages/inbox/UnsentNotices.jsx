import { Link, useRoute } from 'wouter';
import { Notice } from '../../components/Notice';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';
import { useReplies } from './useReplies';

/** On every page: the threads, other than the open one, in which a reply has not gone. */
export function UnsentNotices() {
  const t = useTexts(texts);
  const [, open] = useRoute('/inbox/:id');
  const held = useReplies().unsent.filter(
    ({ problem, threadId }) => problem && threadId !== open?.id,
  );
  const names = new Map(held.map(({ threadId, userName }) => [threadId, userName]));
  return [...names].map(([threadId, name]) => (
    <Notice
      key={threadId}
      tone="error"
      action={<Link href={`/inbox/${threadId}`}>{t('unsent.open')}</Link>}
    >
      {t('unsent.notice', { name: name ?? t('newUser') })}
    </Notice>
  ));
}
