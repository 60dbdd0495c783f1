import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSelector } from 'react-redux';
import { openPolicy } from '../../components/account/PolicyLink';
import { MenuRow, RowsCard } from '../../components/base';
import { t } from '../../content';
import { formatDateTime } from '../../content/format';
import { useAskConsent, useOwnDataDownload } from '../../hooks/accounts/usePrivacy';
import { selectOwesConsent } from '../../services/features/accounts/consent';

export function PrivacyRows({ consents = [] }) {
  const owesConsent = useSelector(selectOwesConsent);
  const askConsent = useAskConsent();
  const [download, downloading] = useOwnDataDownload();
  const given = !owesConsent && consents.at(-1);
  return (
    <RowsCard>
      {owesConsent && (
        <MenuRow
          icon={ShieldCheck}
          color="link"
          title={t('account.consentAsk')}
          onPress={askConsent}
        />
      )}
      <MenuRow
        role="link"
        icon={ScrollText}
        title={t('account.policy')}
        subtitle={given && t('account.consentGiven', { time: formatDateTime(given.givenAt) })}
        onPress={openPolicy}
      />
      <MenuRow
        icon={Download}
        title={t('account.download')}
        subtitle={t('account.downloadHelp')}
        busy={downloading}
        onPress={download}
      />
    </RowsCard>
  );
}
