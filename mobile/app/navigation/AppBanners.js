import Download from 'lucide-react-native/icons/download';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSelector } from 'react-redux';
import { BannersContext } from '../components/feedback/Banner';
import { t } from '../content';
import { useConsentBanner } from '../hooks/accounts/usePrivacy';
import { useClockWarning } from '../hooks/useClockWarning';
import { useUpdate } from '../hooks/useUpdate';
import { selectStuck } from '../services/features/diagnostics/selectors';
import { selectChangedTrips } from '../services/features/trips/selectors';
import { navigationRef } from './navigationRef';

/** Has every screen tell of what needs the user, such as stuck work or changed terms. */
export function AppBanners({ children }) {
  const count = useSelector((state) => selectStuck(state).length);
  const serviceId = useSelector((state) => selectChangedTrips(state)[0]?.id);
  const askToUpdate = useUpdate();
  const banners = [
    count > 0 && {
      tone: 'error',
      icon: TriangleAlert,
      text: t('problems.stuck.count', { count }),
      onPress: () => navigationRef.navigate('Stuck', undefined, { pop: true }),
    },
    serviceId && {
      serviceId,
      tone: 'warning',
      icon: PencilLine,
      text: t('settling.changes.banner'),
      onPress: () => navigationRef.navigate('TripDetail', { serviceId }, { pop: true }),
    },
    askToUpdate && {
      tone: 'warning',
      icon: Download,
      text: t('problems.update.banner'),
      onPress: askToUpdate,
    },
    useClockWarning(),
    useConsentBanner(),
  ];
  return <BannersContext value={banners.filter(Boolean)}>{children}</BannersContext>;
}
