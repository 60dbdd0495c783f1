import { leaveForGoogle } from '../api/googleSignIn';
import { signIn } from '../api/session';
import { Brand } from '../components/Brand';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';

export function SignInPage({ config, notice, isBusy }) {
  return (
    <main className="sign-in">
      <div className="card stack">
        <Brand />
        <h1>Operations console</h1>
        <p className="muted">Publish loads, review vehicles, watch trips and answer drivers.</p>
        {notice && <Notice tone="error">{notice}</Notice>}
        {config.googleClientId && (
          <Button kind="main" isBusy={isBusy} onClick={() => leaveForGoogle(config.googleClientId)}>
            Sign in with Google
          </Button>
        )}
        {config.testSignIn && (
          <Button
            kind={config.googleClientId ? 'plain' : 'main'}
            isBusy={isBusy}
            onClick={() => signIn('test:agent')}
          >
            Sign in as the test agent
          </Button>
        )}
      </div>
    </main>
  );
}
