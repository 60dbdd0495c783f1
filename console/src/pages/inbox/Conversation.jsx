import { useEffect } from 'react';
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

/** The driver is told that support has read a message, so a hidden tab marks nothing. */
function useMarkRead({ id, lastSeq, agentReadSeq }) {
  const { session } = useConsole();
  useEffect(() => {
    if (agentReadSeq >= lastSeq) return;
    function mark() {
      if (document.hidden) return;
      // A mark that is lost is made again by the next message or visit.
      session.send('POST', `/ops/threads/${id}/read`, { seq: lastSeq }).catch(() => {});
    }
    mark();
    document.addEventListener('visibilitychange', mark);
    return () => document.removeEventListener('visibilitychange', mark);
  }, [session, id, lastSeq, agentReadSeq]);
}

function Thread({ thread, onChange }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const [params] = useSearchParams();
  // Set when the agent came from a service to write about it.
  const chosenServiceId = params.get('service') ?? undefined;
  const serviceId = chosenServiceId ?? thread.serviceId;
  const resolving = useAction(() =>
    session
      .send('POST', `/ops/threads/${thread.id}/resolve`, { seq: thread.lastSeq })
      .then(onChange),
  );
  useMarkRead(thread);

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
            <Button isBusy={resolving.isBusy} onClick={resolving.run}>
              {t('resolve')}
            </Button>
          )}
        </header>
        {resolving.problem && <Notice tone="error">{resolving.problem}</Notice>}
        <Messages thread={thread} />
        <ReplyBox threadId={thread.id} serviceId={chosenServiceId} onSent={onChange} />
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
  return (
    <div className="thread">
      <Loadable query={query}>{(thread) => <Thread thread={thread} onChange={refresh} />}</Loadable>
    </div>
  );
}
