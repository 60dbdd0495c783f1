import { LIMITS } from '@freight/domain/limits';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Fact, Screen } from '../../components/base';
import {
  confirm,
  EmptyState,
  ErrorState,
  Notice,
  SkeletonCards,
  toast,
} from '../../components/feedback';
import { t } from '../../content';
import { formatDate, formatDateTime } from '../../content/format';
import { loadName } from '../../content/terms';
import { space, Text } from '../../design-system';
import { share } from '../../device/share';
import { useCustomerLinks } from '../../hooks/trips/useCustomerLinks';
import { useTrip } from '../../hooks/trips/useTrip';
import { useAction } from '../../hooks/useAction';

async function sendLink({ offer }, { url }) {
  const message = t('sharing.message', { load: loadName(offer), url });
  const outcome = await share.text(message);
  if (outcome === 'copied') toast(t('sharing.copied'));
  if (outcome === 'notCopied') toast(t('sharing.notCopied'), { tone: 'error' });
}

function LinkCard({ trip, link, onRevoke }) {
  const [send] = useAction(() => sendLink(trip, link));
  const [revoke, revoking] = useAction(async () => {
    const isSure = await confirm({
      destructive: true,
      icon: Unlink,
      title: t('sharing.revokeQuestion'),
      message: t('sharing.revokeHelp'),
      confirmLabel: t('sharing.revokeConfirm'),
      cancelLabel: t('sharing.keep'),
    });
    if (!isSure) return;
    await onRevoke(link.id);
    toast(t('sharing.revoked'));
  });

  return (
    <Card>
      <View>
        <Text variant="strong">{t(`sharing.madeBy.${link.madeBy}`)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatDateTime(link.createdAt)}
        </Text>
      </View>
      <Text variant="caption" selectable>
        {link.url}
      </Text>
      <Fact icon={CalendarClock}>
        {trip.endedAt
          ? t('sharing.endsOn', { date: formatDate(link.expiresAt) })
          : t('sharing.endsLater', { days: LIMITS.linkDays })}
      </Fact>
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          icon={Share}
          title={t('sharing.send')}
          style={styles.button}
          onPress={send}
        />
        <Button
          compact
          variant="destructive"
          title={t('sharing.revoke')}
          disabled={revoking}
          style={styles.button}
          onPress={revoke}
        />
      </View>
    </Card>
  );
}

export function CustomerLinksScreen({ navigation, route: { params } }) {
  const { trip } = useTrip(params.serviceId);
  const { links, hasFailed, reload, make, revoke } = useCustomerLinks(params.serviceId);
  const [makeAndSend, making] = useAction(async () => sendLink(trip, await make()));
  const isReady = Boolean(trip && links);

  const footer = isReady && (
    <Button
      icon={Link}
      title={t(links.length > 0 ? 'sharing.makeAnother' : 'sharing.make')}
      busy={making}
      onPress={makeAndSend}
    />
  );
  return (
    <Screen
      title={t('sharing.links')}
      subtitle={trip && loadName(trip.offer)}
      footer={footer}
      onBack={navigation.goBack}
    >
      <Notice message={t('sharing.shows')} />
      {hasFailed ? <ErrorState onRetry={reload} /> : !isReady && <SkeletonCards count={1} />}
      {isReady && links.length === 0 && (
        <EmptyState icon={Link} title={t('sharing.none')} message={t('sharing.noneHelp')} />
      )}
      {isReady &&
        links.map((link) => <LinkCard key={link.id} trip={trip} link={link} onRevoke={revoke} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
