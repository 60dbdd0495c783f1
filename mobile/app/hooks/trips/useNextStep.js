import { useNavigation } from '@react-navigation/native';
import { missingPhotoKinds, nextStatus, soundPhotos, stepRefusal } from '@freight/domain/tripFlow';
import Camera from 'lucide-react-native/icons/camera';
import Route from 'lucide-react-native/icons/route';
import { useSelector } from 'react-redux';
import { confirm } from '../../components/feedback';
import { t } from '../../content';
import { loadName } from '../../content/terms';
import { STATUS_ICONS } from '../../design-system';
import { selectDrivenTrip } from '../../services/features/trips/selectors';
import { useAction } from '../useAction';
import { useCommands } from '../useCore';
import { useStartGate } from '../useStartGate';

/**
 * Returns `[takeStep, busy]`. The step is named when the button is tapped, so neither a second tap
 * nor a second confirmation can reach the step after it. `addPhoto(kind)` opens the capture.
 */
export function useNextStep(trip, addPhoto) {
  const navigation = useNavigation();
  const { trips } = useCommands();
  const running = useSelector(selectDrivenTrip);
  const mayStart = useStartGate();
  const cancelLabel = t('trips.notYet');

  async function askForPhoto(refusal, kind) {
    const question = {
      icon: Camera,
      title: t(`messages.${refusal}`),
      message: t(`trips.photoHints.${kind}`),
      confirmLabel: t(`trips.addPhoto.${kind}`),
    };
    if (await confirm({ ...question, cancelLabel })) addPhoto(kind);
  }

  async function pointToRunningTrip() {
    const question = {
      icon: Route,
      title: t('messages.driver_busy'),
      message: loadName(running.offer),
      confirmLabel: t('trips.openRunning'),
    };
    if (await confirm({ ...question, cancelLabel })) {
      navigation.replace('TripDetail', { serviceId: running.id });
    }
  }

  function confirmStep(status) {
    const towns = { origin: trip.offer.originCity, destination: trip.offer.destCity };
    const text = (part) => t(`trips.questions.${status}.${part}`, towns);
    return confirm({
      icon: STATUS_ICONS[status],
      title: text('title'),
      message: text('message'),
      confirmLabel: text('yes'),
      cancelLabel,
    });
  }

  return useAction(async () => {
    const status = nextStatus(trip.status);
    // A refused photo is no proof, and the time to take another is before driving off.
    const photos = soundPhotos(trip);
    const refusal = stepRefusal({ ...trip, photos }, status, {
      driverIsOnAnotherTrip: Boolean(running),
    });
    const [missingKind] = missingPhotoKinds(status, photos);
    if (missingKind) return askForPhoto(refusal, missingKind);
    if (refusal === 'driver_busy') return pointToRunningTrip();
    if (status === 'en_route_pickup' && !(await mayStart(trip))) return;
    if (await confirmStep(status)) await trips.advance(trip.id, status, trip);
  });
}
