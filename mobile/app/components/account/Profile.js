import { roleOf } from '@freight/domain/vocabulary';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatDate, formatNationalId, formatPhone } from '../../content/format';
import { isTextLarge, space, Text } from '../../design-system';
import { Button, Card, DetailRow, IconTile, RowsCard, WaitingChip } from '../base';
import { Notice } from '../feedback';
import { ExpiryLine } from './ExpiryLine';

export function ProfileSummary({ profile, today, onEdit }) {
  const { fullName, roles, licenceExpiry } = profile;
  return (
    <Card>
      <View style={styles.identity}>
        {!isTextLarge() && <IconTile icon={UserRound} size={56} round />}
        <View style={styles.names}>
          <Text variant="cardTitle">{fullName}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`labels.role.${roleOf(roles)}`)}
          </Text>
        </View>
      </View>
      {profile.pending && <WaitingChip />}
      {profile.suspended && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={t('account.suspended')}
          message={`${profile.suspensionNote}\n\n${t('account.suspendedHelp')}`}
        />
      )}
      {profile.refusal && (
        <Notice
          tone="error"
          icon={CircleAlert}
          title={t('account.profileRefused')}
          message={t('forms.correct')}
        />
      )}
      <ExpiryLine document="licence" expiry={licenceExpiry} today={today} />
      <Button
        compact
        variant="secondary"
        icon={Pencil}
        title={t('account.editProfile')}
        onPress={onEdit}
      />
    </Card>
  );
}

export function ProfileDetails({ profile }) {
  const { phone, nationalId, licenceNumber, licenceCategory, licenceExpiry } = profile;
  return (
    <RowsCard>
      <DetailRow icon={Phone} label={t('account.phone')} value={phone ? formatPhone(phone) : '—'} />
      <DetailRow
        icon={IdCard}
        label={t('account.nationalId')}
        value={nationalId ? formatNationalId(nationalId) : '—'}
      />
      {licenceNumber && (
        <DetailRow
          icon={ScrollText}
          label={t('account.licence')}
          value={[licenceNumber, licenceCategory].filter(Boolean).join(' · ')}
          note={licenceExpiry && t('account.validUntil', { date: formatDate(licenceExpiry) })}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: 2 },
});
