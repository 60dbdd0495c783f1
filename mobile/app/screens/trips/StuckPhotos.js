import { isRequiredKind, removePhotoRefusal } from '@freight/domain/tripFlow';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { Button, Card, CardHeading } from '../../components/base';
import { t } from '../../content';
import { formatDateTime } from '../../content/format';
import { space, Text } from '../../design-system';
import { usePhotoCapture } from '../../hooks/photos/usePhotoCapture';
import { usePhotoRemoval } from '../../hooks/trips/usePhotoRemoval';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';

/** Dropping the only proof of a step that was already tapped would get that step refused. */
const holdsAStep = (trip, photo) =>
  isRequiredKind(photo.kind) &&
  trip.status !== 'cancelled' &&
  Boolean(removePhotoRefusal(trip, photo)) &&
  !trip.photos.some((other) => other.kind === photo.kind && !other.refusal);

function StuckPhoto({ trip, photo }) {
  const { trips, outbox } = useCommands();
  const retake = usePhotoCapture(`retake ${photo.id}`, (picture) =>
    trips.retakePhoto(photo.id, picture),
  );
  const [retry] = useAction(() => outbox.retry(photo.id));
  const remove = usePhotoRemoval(() => trips.dismissRefusal(photo.id));
  const look = { compact: true, variant: 'secondary', style: styles.button };
  return (
    <Card>
      <CardHeading
        icon={ImageOff}
        tone="error"
        title={t(`labels.photoKind.${photo.kind}`)}
        subtitle={formatDateTime(photo.takenAt)}
      />
      <Text>{photo.refusal.message}</Text>
      <View style={styles.buttons}>
        {photo.refusal.code !== 'photo_lost' && (
          <Button {...look} title={t('common.retry')} onPress={retry} />
        )}
        <Button
          {...look}
          icon={Camera}
          title={t('trips.retake')}
          onPress={() => retake({ signature: photo.kind === 'delivery_document' })}
        />
        {!holdsAStep(trip, photo) && (
          <Button {...look} variant="destructive" title={t('trips.remove')} onPress={remove} />
        )}
      </View>
    </Card>
  );
}

/** The photos that were lost from the phone or refused by the server. */
export const StuckPhotos = ({ trip }) =>
  trip.photos.map(
    (photo) => photo.refusal && <StuckPhoto key={photo.id} trip={trip} photo={photo} />,
  );

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
