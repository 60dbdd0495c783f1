import { useMemo, useSyncExternalStore } from 'react';
import { SWRConfig } from 'swr';
import useSWRImmutable from 'swr/immutable';
import { Router } from 'wouter';
import { request } from './api/request';
import { getSessionState, subscribeToSession } from './api/session';
import { Loadable } from './components/Loadable';
import { createFormat } from './format';
import { ConsoleContext } from './hooks/useConsole';
import { Layout } from './Layout';
import { SignInPage } from './pages/SignInPage';

const BASE = import.meta.env.BASE_URL.slice(0, -1);

function SignedIn({ session, region }) {
  const shared = useMemo(
    () => ({ session, region, format: createFormat(region) }),
    [session, region],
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
  const { status, session, notice } = useSyncExternalStore(subscribeToSession, getSessionState);
  const config = useSWRImmutable('/config', (url) => request({ url }));
  return (
    <Loadable query={config}>
      {(region) =>
        status === 'signedIn' ? (
          // The key gives each agent a cache of their own.
          <SignedIn key={session.agent.id} session={session} region={region} />
        ) : (
          <SignInPage config={region} notice={notice} isBusy={status === 'starting'} />
        )
      }
    </Loadable>
  );
}
