import { useEffect, useEffectEvent, useRef } from 'react';
import useSWR from 'swr';
import { Link, useSearchParams } from 'wouter';
import { Button } from '../../components/Button';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { PhoneLink } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { useTexts } from '../../hooks/useTexts';
import { AttachedService } from './AttachedService';
import { Messages } from './Messages';
import { ReplyBox } from './ReplyBox';
import { texts } from './texts';
import { UnsentReplies } from './UnsentReplies';
import { useMessages } from './useMessages';
import { useReading } from './useReading';
import { useReplies } from './useReplies';

function Thread({ thread, onChange }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const [params] = useSearchParams();
  // Set when the agent came from a service to write about it.
  const chosenServiceId = params.get('service') ?? undefined;
  const serviceId = chosenServiceId ?? thread.serviceId;
  const log = useRef(null);
  const history = useMessages(thread);
  const reading = useReading(thread, history.messages);
  const hasSeenLatest =
    history.messages.findLast(({ fromAgent }) => !fromAgent)?.seq <= reading.seenSeq;
  const resolving = useAction(() =>
    session
      .send('POST', `/ops/threads/${thread.id}/resolve`, { seq: reading.seenSeq })
      .then(onChange),
  );

  return (
    <>
      <section className="card conversation" aria-label={t('conversation')}>
        <header className="spread">
          <div>
            <h2>{thread.userName ?? t('newUser')}</h2>
            <div className="row">
              {thread.userPhone && <PhoneLink phone={thread.userPhone} />}
              <Link href={`/people/${thread.id}`}>{t('person')}</Link>
            </div>
          </div>
          {thread.unansweredSince && (
            <Button disabled={!hasSeenLatest} isBusy={resolving.isBusy} onClick={resolving.run}>
              {t('resolve')}
            </Button>
          )}
        </header>
        {resolving.problem && <Notice tone="error">{resolving.problem}</Notice>}
        <Messages log={log} thread={thread} history={history} reading={reading} />
        <ReplyBox
          thread={thread}
          serviceId={chosenServiceId}
          seenSeq={reading.seenSeq}
          onQueued={() => log.current.scrollTo(0, 0)}
        />
      </section>
      {serviceId && <AttachedService id={serviceId} />}
    </>
  );
}

export function Conversation({ threadId, onChange }) {
  const query = useSWR(`/ops/threads/${threadId}`, POLLED);
  function refresh() {
    query.mutate();
    onChange();
  }
  const { unsent, sent } = useReplies(threadId);
  const lastSentId = sent.at(-1)?.id;
  const onSent = useEffectEvent(refresh);
  useEffect(() => void (lastSentId && onSent()), [lastSentId]);

  return (
    <div className="thread">
      <Loadable query={query}>{(thread) => <Thread thread={thread} onChange={refresh} />}</Loadable>
      {query.error && !query.data && unsent.length > 0 && (
        <div className="card messages">
          <UnsentReplies unsent={unsent} />
        </div>
      )}
    </div>
  );
}
