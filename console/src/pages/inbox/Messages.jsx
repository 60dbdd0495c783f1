import { MessageCircle } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { Loadable } from '../../components/Loadable';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';
import { UnsentReplies } from './UnsentReplies';
import { useOnScreen } from './useOnScreen';

const NOTABLE_DELAY_MS = 5 * 60_000;

function Message({ message, isSeen, isNewSubject, isUnread, onShown }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { fromAgent, sentAt, writtenAt, service } = message;
  const [isWhole, setWhole] = useState(!message.mediaId);
  const { ref, isOnScreen } = useOnScreen(isUnread);
  const tell = useEffectEvent(onShown);
  useEffect(() => void (isOnScreen && tell(isWhole)), [isOnScreen, isWhole]);

  const wasDelayed = Date.parse(sentAt) - Date.parse(writtenAt) > NOTABLE_DELAY_MS;
  const details = [
    fromAgent && message.senderName,
    wasDelayed
      ? t('delayed', { written: format.dateTime(writtenAt), arrived: format.dateTime(sentAt) })
      : format.dateTime(sentAt),
    fromAgent && (isSeen ? t('seen') : t('sent')),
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
      <li ref={ref} className={fromAgent ? 'bubble own' : 'bubble'} data-unread={isUnread}>
        {message.mediaId && (
          <Photo mediaId={message.mediaId} title={t('chatPhoto')} onShown={() => setWhole(true)} />
        )}
        <p className="typed">{message.text}</p>
        <small>{details.filter(Boolean).join(' · ')}</small>
      </li>
    </>
  );
}

/** `log` is a ref to the scrolling element, and `history` what `useMessages` gives. */
export function Messages({ log, thread, history: { query, messages, unsent }, reading }) {
  const t = useTexts(texts);
  const { data: pages = [], size, setSize } = query;
  const showEarlier = () => setSize(pages.length + 1);
  const isUnreadEarlier = messages[0]?.seq > reading.readSeq + 1;

  async function showUnread() {
    if (isUnreadEarlier) await showEarlier();
    requestAnimationFrame(() =>
      log.current?.querySelector('[data-unread=true]')?.scrollIntoView({ container: 'nearest' }),
    );
  }

  return (
    <>
      {(isUnreadEarlier || messages.some(({ seq }) => reading.isUnread(seq))) && (
        <div className="to-unread">
          <Button onClick={showUnread}>{t('showUnread')}</Button>
        </div>
      )}
      {/* The column is reversed in the style sheet, which keeps it scrolled to the newest message. */}
      <div ref={log} className="messages" role="log" aria-label={t('messages')} tabIndex={0}>
        <div className="stack">
          {pages.at(-1)?.nextCursor && (
            <Button isBusy={size > pages.length && !query.error} onClick={showEarlier}>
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
                isUnread={reading.isUnread(message.seq)}
                onShown={(isWhole) => reading.see(message.seq, isWhole)}
              />
            ))}
          </ol>
          {/* Under the messages, where a failure to load the newest is in view. */}
          <Loadable query={query}>
            {() =>
              messages.length + unsent.length === 0 && (
                <Empty icon={MessageCircle} title={t('noMessages')}>
                  {t('noMessagesHelp')}
                </Empty>
              )
            }
          </Loadable>
          <UnsentReplies unsent={unsent} />
        </div>
      </div>
    </>
  );
}
