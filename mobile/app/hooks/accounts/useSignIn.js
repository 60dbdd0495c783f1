import { useEffect, useState } from 'react';
import { config } from '../../config';
import { t } from '../../content';
import { logError, noting } from '../../device/errorLog';
import { googleClientIdOf, signInWithGoogle } from '../../device/googleSignIn';
import { Problem } from '../../services/kernel/errors';
import { messageFor, useAction } from '../useAction';
import { useCore } from '../useCore';

const CONFIG_RETRY_MS = 5000;

/** Asks the server how to sign in, until it answers. Returns false while it does not. */
function useServerReached() {
  const core = useCore();
  const [reached, setReached] = useState(true);
  useEffect(() => {
    let timer;
    let isMounted = true;
    async function ask() {
      const answered = await core.loadConfig().then(() => true, noting('config', false));
      if (!isMounted) return;
      setReached(answered);
      if (!answered) timer = setTimeout(ask, CONFIG_RETRY_MS);
    }
    ask();
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [core]);
  return reached;
}

async function googleIdToken(core) {
  const knownClientId = () => googleClientIdOf(config, core.store.getState().session.config);
  if (!knownClientId()) await core.loadConfig();
  const clientId = knownClientId();
  if (!clientId) throw new Problem(t('auth.notSetUp'));

  const idToken = await signInWithGoogle(clientId).catch((cause) => {
    logError('googleSignIn', cause);
    const blocked = cause.code === 'ERR_WEB_BROWSER_BLOCKED';
    throw new Problem(t(blocked ? 'auth.popupBlocked' : 'auth.failed'), { cause });
  });
  if (!idToken) throw new Problem(t('auth.cancelled'));
  return idToken;
}

export function useSignIn() {
  const core = useCore();
  const reached = useServerReached();
  const [problem, setProblem] = useState(null);

  const [signIn, busy] = useAction(
    async (testToken) => {
      setProblem(null);
      await core.signIn(testToken ?? (await googleIdToken(core)));
    },
    (error) => setProblem(messageFor(error)),
  );

  return { withGoogle: () => signIn(), withTestToken: signIn, busy, problem, reached };
}
