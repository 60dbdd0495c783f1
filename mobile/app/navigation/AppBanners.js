import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSelector } from 'react-redux';
import { BannersContext } from '../components/feedback/Banner';
import { t } from '../content';
import { useClockWarning } from '../hooks/useClockWarning';
import { useUpdate } from '../hooks/useUpdate';
import { selectStuck } from '../services/features/diagnostics/selectors';
import { navigationRef } from './navigationRef';

/** Has every screen say that work is stuck, that the app must be updated, or the clock put right. */
export function AppBanners({ children }) {
  const count = useSelector((state) => selectStuck(state).length);
  const askToUpdate = useUpdate();
  const banners = [
    count > 0 && {
      tone: 'error',
      icon: TriangleAlert,
      text: t('problems.stuck.count', { count }),
      onPress: () => navigationRef.navigate('Stuck', undefined, { pop: true }),
    },
    askToUpdate && {
      tone: 'warning',
      icon: Download,
      text: t('problems.update.banner'),
      onPress: askToUpdate,
    },
    useClockWarning(),
  ];
  return <BannersContext value={banners.filter(Boolean)}>{children}</BannersContext>;
}
