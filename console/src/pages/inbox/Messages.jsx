import { MessageCircle } from 'lucide-react';
import { useEffect } from 'react';
import useSWRInfinite from 'swr/infinite';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { Loadable } from '../../components/Loadable';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { withQuery } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const NOTABLE_DELAY_MS = 5 * 60_000;

function Message({ message, isSeen, isNewSubject }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { fromAgent, sentAt, writtenAt, service } = message;
  const wasDelayed = Date.parse(sentAt) - Date.parse(writtenAt) > NOTABLE_DELAY_MS;
  const details = [
    fromAgent && message.senderName,
    wasDelayed
      ? t('delayed', { written: format.dateTime(writtenAt), arrived: format.dateTime(sentAt) })
      : format.dateTime(sentAt),
    fromAgent && isSeen && t('seen'),
  ];
  return (
    <>
      {service && isNewSubject && (
        <li className="subject small">
          <Link href={`/trips/${message.serviceId}`}>
            {t('about', service)} · {format.load(service)}
          </Link>
        </li>
      )}
      <li className={fromAgent ? 'bubble own' : 'bubble'}>
        {message.mediaId && <Photo mediaId={message.mediaId} title={t('chatPhoto')} />}
        <p className="typed">{message.text}</p>
        <small>{details.filter(Boolean).join(' · ')}</small>
      </li>
    </>
  );
}

export function Messages({ thread }) {
  const t = useTexts(texts);
  const query = useSWRInfinite((index, newer) =>
    newer?.nextCursor === null
      ? null
      : withQuery(`/ops/threads/${thread.id}/messages`, {
          newest: true,
          cursor: newer?.nextCursor,
        }),
  );
  const { mutate, size, setSize } = query;
  useEffect(() => void mutate(), [mutate, thread.lastSeq]);

  return (
    // The column is reversed in the style sheet, which keeps it scrolled to the newest message.
    <div className="messages" role="log" aria-label={t('messages')} tabIndex={0}>
      <div className="stack">
        <Loadable query={query}>
          {(pages) => {
            const messages = pages.toReversed().flatMap(({ items }) => items);
            if (messages.length === 0) {
              return (
                <Empty icon={MessageCircle} title={t('noMessages')}>
                  {t('noMessagesHelp')}
                </Empty>
              );
            }
            return (
              <>
                {pages.at(-1).nextCursor && (
                  <Button
                    isBusy={size > pages.length && !query.error}
                    onClick={() => setSize(pages.length + 1)}
                  >
                    {t('showEarlier')}
                  </Button>
                )}
                <ol>
                  {messages.map((message, index) => (
                    <Message
                      key={message.seq}
                      message={message}
                      isSeen={message.seq <= thread.userReadSeq}
                      isNewSubject={message.serviceId !== messages[index - 1]?.serviceId}
                    />
                  ))}
                </ol>
              </>
            );
          }}
        </Loadable>
      </div>
    </div>
  );
}
