import { leaveForGoogle } from '../../api/googleSignIn';
import { signIn } from '../../api/session';
import { Brand } from '../../components/Brand';
import { Button } from '../../components/Button';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Notice } from '../../components/Notice';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

export function SignInPage({ config, problem, isBusy }) {
  const t = useTexts(texts);
  return (
    <main className="sign-in">
      <title>{t('title')}</title>
      <div className="card stack">
        <Brand />
        <h1>{t('title')}</h1>
        <p className="muted">{t('purpose')}</p>
        {problem && <Notice tone="error">{problem.message}</Notice>}
        {config.googleClientId && (
          <Button kind="main" isBusy={isBusy} onClick={() => leaveForGoogle(config.googleClientId)}>
            {t('withGoogle')}
          </Button>
        )}
        {config.testSignIn && (
          <Button
            kind={config.googleClientId ? 'plain' : 'main'}
            isBusy={isBusy}
            onClick={() => signIn('test:agent')}
          >
            {t('asTestAgent')}
          </Button>
        )}
        <LanguageSwitch />
      </div>
    </main>
  );
}
