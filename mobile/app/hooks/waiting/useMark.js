import { isFarFromArriving } from '@freight/domain/waiting/suggestion';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useStore } from 'react-redux';
import { confirm, toast } from '../../components/feedback';
import { t } from '../../content';
import { trueNow } from '../../content/format';
import { selectOwnTracking } from '../../services/features/tracking/selectors';
import { useAction } from '../useAction';
import { useCommands } from '../useCore';

// The next mark takes this one's place on the screen, where a double tap would land on it.
const DOUBLE_TAP_MS = 800;

/** Returns `[mark(kind), busy]`. A mark cannot be undone, so an arrival far from the stop is asked about. */
export function useMark(trip) {
  const { trips } = useCommands();
  const store = useStore();

  const isMeant = () =>
    !isFarFromArriving(trip, selectOwnTracking(store.getState())?.position, trueNow()) ||
    confirm({
      icon: MapPin,
      title: t('waiting.arrived.delivery'),
      message: t('waiting.arrived.far', { town: trip.offer.destCity }),
      confirmLabel: t('trips.questions.loading.yes'),
      cancelLabel: t('trips.notYet'),
    });

  return useAction(async (kind) => {
    if (!(await isMeant())) return;
    await trips.mark(trip.id, kind);
    toast(t('waiting.marked', { mark: t(`labels.mark.${kind}`) }));
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  });
}
