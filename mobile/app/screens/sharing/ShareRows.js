import { linkExpiry } from '@freight/domain/customerLinks';
import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import Link from 'lucide-react-native/icons/link';
import { MenuRow, RowsCard } from '../../components/base';
import { t } from '../../content';
import { share } from '../../device/share';
import { useAction } from '../../hooks/useAction';
import { useCommands, useOnline, useUserId } from '../../hooks/useCore';

function ProofRow({ trip }) {
  const { downloadProof } = useCommands().sharing;
  const online = useOnline();
  const title = t('sharing.proof');
  const [send, busy] = useAction(async () => share.pdf(await downloadProof(trip), title));
  const obstacle = (trip.unsent > 0 && 'proofWaits') || (!online && 'needsSignal');
  return (
    <MenuRow
      icon={FileCheck}
      title={title}
      subtitle={t(`sharing.${obstacle || 'proofHelp'}`)}
      busy={busy}
      disabled={Boolean(obstacle)}
      onPress={send}
    />
  );
}

/** What of a service can be sent to someone else: its proof, and for the owner a link. */
export function ShareRows({ trip, now }) {
  const navigation = useNavigation();
  const hasLinks = trip.ownerId === useUserId() && linkExpiry(trip, now) > now;
  const hasProof = trip.status === 'delivered';
  if (!hasLinks && !hasProof) return null;
  return (
    <RowsCard>
      {hasProof && <ProofRow trip={trip} />}
      {hasLinks && (
        <MenuRow
          icon={Link}
          title={t('sharing.links')}
          subtitle={t('sharing.linksHelp')}
          onPress={() => navigation.navigate('CustomerLinks', { serviceId: trip.id })}
        />
      )}
    </RowsCard>
  );
}
