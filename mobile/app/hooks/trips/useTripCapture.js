import { LIMITS } from '@freight/domain/limits';
import { removePhotoRefusal, soundPhotos, takePhotoRefusal } from '@freight/domain/tripFlow';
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

function canMakeRoom(trip, kind) {
  const photos = soundPhotos(trip);
  const without = (photo) => ({ photos: photos.filter((other) => other !== photo) });
  return photos.some(
    (photo) => !removePhotoRefusal(trip, photo) && !takePhotoRefusal(without(photo), kind),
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
    const hasRoom = !takePhotoRefusal(trip, kind);
    if (hasRoom) return captures[kind]({ signedFor: kind === 'delivery_document' && trip.offer });
    const advice = t(canMakeRoom(trip, kind) ? 'trips.noRoomRemove' : 'trips.noRoomChat');
    return inform({
      icon: Images,
      tone: 'warning',
      title: t('trips.noRoom'),
      message: `${t('trips.noRoomWhy', { limit: LIMITS.photosPerTrip })} ${advice}`,
    });
  };
}
