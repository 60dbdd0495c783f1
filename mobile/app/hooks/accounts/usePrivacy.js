import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSelector } from 'react-redux';
import { PolicyLink, tellIfNotOpened } from '../../components/account/PolicyLink';
import { confirm } from '../../components/feedback';
import { t } from '../../content';
import { links } from '../../device/links';
import { selectAsksConsent } from '../../services/features/accounts/consent';
import { useAction } from '../useAction';
import { useCommands } from '../useCore';

/** Asks someone who already has a profile. */
export function useAskConsent() {
  const { accounts } = useCommands();
  const [ask] = useAction(async () => {
    const agreed = await confirm({
      icon: ShieldCheck,
      title: t('account.consentAsk'),
      message: t('account.consent'),
      Extra: PolicyLink,
      confirmLabel: t('account.consentGive'),
      cancelLabel: t('account.consentLater'),
    });
    await (agreed ? accounts.consent() : accounts.putOffConsent());
  });
  return ask;
}

export function useConsentBanner() {
  const onPress = useAskConsent();
  const isDue = useSelector(selectAsksConsent);
  return isDue && { tone: 'brand', icon: ShieldCheck, text: t('account.consentAsk'), onPress };
}

/** Returns `[run, busy]`. */
export function useOwnDataDownload() {
  const { accounts } = useCommands();
  return useAction(async () => tellIfNotOpened(await links.download(await accounts.ownDataUrl())));
}
