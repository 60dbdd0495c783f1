import Database from 'lucide-react-native/icons/database';
import { BarePage } from '../../components/auth/BarePage';
import { EmptyState } from '../../components/feedback';
import { t } from '../../content';
import { useAction } from '../../hooks/useAction';
import { useCore, useSession } from '../../hooks/useCore';

const KNOWN_CAUSES = ['database_in_use', 'insecure_address'];

export function BrokenStorageScreen() {
  const { notice } = useSession();
  const [retry, busy] = useAction(useCore().restart);
  const cause = KNOWN_CAUSES.includes(notice) ? notice : 'other';
  return (
    <BarePage centred>
      <EmptyState
        icon={Database}
        title={t(`auth.broken.${cause}`)}
        message={t(`auth.broken.${cause}Help`)}
        action={cause !== 'insecure_address' && { title: t('common.retry'), busy, onPress: retry }}
      />
    </BarePage>
  );
}
