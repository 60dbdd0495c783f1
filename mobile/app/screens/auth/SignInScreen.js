import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { PolicyLink } from '../../components/account/PolicyLink';
import { BarePage } from '../../components/auth/BarePage';
import { DemoAccounts } from '../../components/auth/DemoAccounts';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/base';
import { Notice } from '../../components/feedback';
import { t } from '../../content';
import { useSignIn } from '../../hooks/accounts/useSignIn';
import { useSession } from '../../hooks/useCore';

export function SignInScreen() {
  const { notice, config } = useSession();
  const { withGoogle, withTestToken, busy, problem, reached } = useSignIn();
  return (
    <BarePage>
      <Welcome />
      {notice && (
        <Notice tone="warning" title={t('auth.signedOut')} message={t(`auth.notice.${notice}`)} />
      )}
      {problem && <Notice tone="error" icon={CircleAlert} message={problem} />}
      {!reached && !problem && <Notice icon={CloudOff} message={t('auth.unreachable')} />}
      <Button title={t('auth.google')} busy={busy} onPress={withGoogle} />
      <PolicyLink />
      {config.testSignIn && <DemoAccounts disabled={busy} onChoose={withTestToken} />}
    </BarePage>
  );
}
