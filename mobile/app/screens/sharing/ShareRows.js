import { linkExpiry } from '@freight/domain/customerLinks';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import Link from 'lucide-react-native/icons/link';
import { MenuRow, RowsCard } from '../../components/base';
import { toast } from '../../components/feedback';
import { t } from '../../content';
import { Icon } from '../../design-system';
import { share } from '../../device/share';
import { useAction } from '../../hooks/useAction';
import { useCommands, useOnline, useUserId } from '../../hooks/useCore';

function ProofRow({ trip }) {
  const { downloadProof } = useCommands().sharing;
  const online = useOnline();
  const title = t('sharing.proof');
  const [send, busy] = useAction(async () => share.pdf(await downloadProof(trip), title));
  const obstacle = (trip.unsent > 0 && 'proofWaits') || (!online && 'needsSignal');
  const help = t(`sharing.${obstacle || 'proofHelp'}`);
  return (
    <MenuRow
      icon={FileCheck}
      title={title}
      subtitle={help}
      busy={busy}
      trailing={obstacle ? <Icon icon={Clock} color="secondaryText" /> : undefined}
      onPress={obstacle ? () => toast(help) : send}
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
