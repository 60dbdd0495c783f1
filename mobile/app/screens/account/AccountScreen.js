import Headset from 'lucide-react-native/icons/headset';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useSelector } from 'react-redux';
import { ProfileDetails, ProfileSummary } from '../../components/account/Profile';
import { MenuRow, RowsCard, Screen, Section } from '../../components/base';
import { config } from '../../config';
import { t } from '../../content';
import { Text } from '../../design-system';
import { useDeleteAccount, useSignOut } from '../../hooks/accounts/useLeaving';
import { useRefresher } from '../../hooks/useRefresher';
import { useToday } from '../../hooks/useToday';
import { selectProfile } from '../../services/features/accounts/selectors';
import { selectUnreadCount } from '../../services/features/chat/selectors';
import { selectIsPayee } from '../../services/features/money/selectors';
import { EarningsRow } from '../money/entrances';
import { LocationSharingRow } from '../tracking/LocationSharingRow';
import { PrivacyRows } from './PrivacyRows';

export function AccountScreen({ navigation }) {
  const profile = useSelector(selectProfile);
  const unreadCount = useSelector(selectUnreadCount);
  const isPayee = useSelector(selectIsPayee);
  const today = useToday();
  const load = useRefresher('profile');
  const [signOut, signingOut] = useSignOut();
  const [deleteAccount, deleting] = useDeleteAccount();
  return (
    <Screen title={t('common.tabs.Account')} refreshing={load.refreshing} onRefresh={load.refresh}>
      <ProfileSummary
        profile={profile}
        today={today}
        onEdit={() => navigation.navigate('Profile')}
      />
      <RowsCard>
        {isPayee && <EarningsRow />}
        <MenuRow
          icon={Headset}
          title={t('account.support')}
          badge={unreadCount}
          onPress={() => navigation.navigate('Chat')}
        />
        <LocationSharingRow />
      </RowsCard>
      <Section title={t('account.details')}>
        <ProfileDetails profile={profile} />
      </Section>
      <Section title={t('account.privacy')}>
        <PrivacyRows consents={profile.consents} />
      </Section>
      <Section title={t('account.session')}>
        <RowsCard>
          <MenuRow icon={LogOut} title={t('account.signOut')} busy={signingOut} onPress={signOut} />
          <MenuRow
            icon={Trash}
            color="destructive"
            title={t('account.deleteAccount')}
            busy={deleting}
            onPress={deleteAccount}
          />
        </RowsCard>
      </Section>
      <Text variant="caption" color="secondaryText" align="center">
        {t('common.appName')} · {t('account.version', { version: config.version })}
      </Text>
    </Screen>
  );
}
