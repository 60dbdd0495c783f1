import { addPhotoRefusal } from '@freight/domain/tripFlow';
import Images from 'lucide-react-native/icons/images';
import { inform } from '../../components/feedback';
import { t } from '../../content';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { useCommands } from '../useCore';

function useCaptureOf(serviceId, kind) {
  const { trips } = useCommands();
  return usePhotoCapture(`trip ${serviceId} ${kind}`, (picture) =>
    trips.addPhoto(serviceId, kind, picture),
  );
}

/** Returns `addPhoto(kind)`. A full service says so before the photo is taken, not after. */
export function useTripCapture(trip) {
  const captures = {
    loading: useCaptureOf(trip.id, 'loading'),
    delivery: useCaptureOf(trip.id, 'delivery'),
    delivery_document: useCaptureOf(trip.id, 'delivery_document'),
    incident: useCaptureOf(trip.id, 'incident'),
  };
  return (kind) => {
    const refusal = addPhotoRefusal(trip, kind);
    if (!refusal) return captures[kind]({ signature: kind === 'delivery_document' });
    return inform({
      icon: Images,
      tone: 'warning',
      title: t('trips.noRoom'),
      message: `${t(`messages.${refusal}`)}. ${t('trips.noRoomHelp')}`,
    });
  };
}
