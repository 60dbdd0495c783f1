import { Button } from './components/Button';
import { ConfirmButton } from './components/Confirm';
import { useConsole } from './hooks/useConsole';
import { useTexts } from './hooks/useTexts';
import { useReplies } from './pages/inbox/useReplies';
import { texts } from './texts';

export function SignOutButton() {
  const t = useTexts(texts);
  const { session } = useConsole();
  const { unsent } = useReplies();
  if (unsent.length === 0) return <Button onClick={session.signOut}>{t('signOut')}</Button>;
  return (
    <ConfirmButton
      kind="plain"
      label={t('signOut')}
      title={t('unsent.question')}
      confirmLabel={t('unsent.confirm')}
      action={async () => session.signOut()}
    >
      {t('unsent.help', { number: unsent.length })}
    </ConfirmButton>
  );
}
