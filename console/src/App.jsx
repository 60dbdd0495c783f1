import { createFormat } from '@freight/domain/text/format';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { SWRConfig } from 'swr';
import useSWRImmutable from 'swr/immutable';
import { Router } from 'wouter';
import { createReplyQueue } from './api/replyQueue';
import { request } from './api/request';
import { getSessionState, subscribeToSession } from './api/session';
import { Loadable } from './components/Loadable';
import { ConsoleContext } from './hooks/useConsole';
import { useToday } from './hooks/useNow';
import { useLanguage } from './hooks/useTexts';
import { Layout } from './Layout';
import { SignInPage } from './pages/signIn/SignInPage';

const BASE = import.meta.env.BASE_URL.slice(0, -1);

function SignedIn({ session, region, language }) {
  const today = useToday(region);
  const replies = useMemo(() => createReplyQueue(session), [session]);
  useEffect(() => replies.start(), [replies]);
  const shared = useMemo(
    () => ({
      session,
      replies,
      region,
      today,
      format: createFormat({ language, region, now: Date.now }),
    }),
    [session, replies, region, today, language],
  );
  const fetching = useMemo(
    () => ({ provider: () => new Map(), fetcher: (url) => session.get(url), dedupingInterval: 0 }),
    [session],
  );
  return (
    <ConsoleContext value={shared}>
      <SWRConfig value={fetching}>
        <Router base={BASE}>
          <Layout />
        </Router>
      </SWRConfig>
    </ConsoleContext>
  );
}

export function App() {
  const { status, session, problem } = useSyncExternalStore(subscribeToSession, getSessionState);
  const language = useLanguage();
  const config = useSWRImmutable('/config', (url) => request({ url }));
  return (
    <Loadable query={config}>
      {(region) =>
        status === 'signedIn' ? (
          // The key gives each agent a cache of their own.
          <SignedIn key={session.agent.id} session={session} region={region} language={language} />
        ) : (
          <SignInPage config={region} problem={problem} isBusy={status === 'starting'} />
        )
      }
    </Loadable>
  );
}
