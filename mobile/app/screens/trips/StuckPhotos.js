import { readReceipt } from '@freight/domain/receipt';
import { isRequiredKind, removePhotoRefusal } from '@freight/domain/tripFlow';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { Button, Card, CardHeading } from '../../components/base';
import { t } from '../../content';
import { formatTakenAt } from '../../content/format';
import { isTextLarge, space, Text } from '../../design-system';
import { usePhotoCapture } from '../../hooks/photos/usePhotoCapture';
import { usePhotoRemoval } from '../../hooks/trips/usePhotoRemoval';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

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
  const label = t(`labels.photoKind.${photo.kind}`);
  const isLost = photo.refusal.code === 'photo_lost';
  const signedFor = photo.kind === 'delivery_document' && trip.offer;
  const look = { compact: true, variant: 'secondary', style: styles.button };
  return (
    <Card>
      <CardHeading icon={ImageOff} tone="error" title={label} subtitle={formatTakenAt(photo)} />
      <View style={[styles.reason, !isTextLarge() && styles.beside]}>
        {!isLost && <PhotoThumbnail hidesUpload mediaId={photo.mediaId} label={label} />}
        <Text style={styles.message}>{photo.refusal.message}</Text>
      </View>
      <View style={styles.buttons}>
        {!isLost && <Button {...look} title={t('common.retry')} onPress={retry} />}
        <Button
          {...look}
          icon={Camera}
          title={t('trips.retake')}
          onPress={() => retake({ signedFor, receipt: readReceipt(photo).values })}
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
  reason: { gap: space.sm },
  beside: { flexDirection: 'row' },
  message: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
