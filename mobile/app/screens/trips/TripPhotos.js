import { LIMITS } from '@freight/domain/limits';
import {
  isActive,
  missingPhotoKinds,
  nextStatus,
  removePhotoRefusal,
  soundPhotos,
} from '@freight/domain/tripFlow';
import { PHOTO_KINDS } from '@freight/domain/vocabulary';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Divider, Section } from '../../components/base';
import { useWhereabouts } from '../../components/maps/useAtlas';
import { AddPhotoTile } from '../../components/photos/AddPhotoTile';
import { Receipt } from '../../components/receipt/Receipt';
import { t } from '../../content';
import { formatTakenAt } from '../../content/format';
import { colors, sizes, space, Text, textScale } from '../../design-system';
import { usePhotoRemoval } from '../../hooks/trips/usePhotoRemoval';
import { useCommands } from '../../hooks/useCore';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

// Three fit a row on a phone 360 wide.
const TILE = 92;

const neededKinds = (trip, isDriver) =>
  isDriver ? missingPhotoKinds(nextStatus(trip.status), []) : [];

// One that was lost or refused is shown apart, with what can be done about it.
const photosOf = (trip, kind) => soundPhotos(trip).filter((photo) => photo.kind === kind);

function TripPhoto({ trip, photo, isDriver, isNamed }) {
  const remove = usePhotoRemoval(useCommands().trips.removePhoto);
  const place = useWhereabouts(photo);
  const mayRemove = isDriver && !removePhotoRefusal(trip, photo);
  const source = photo.source && t(`labels.photoSource.${photo.source}`);
  const time = formatTakenAt(photo);
  return (
    <View style={[styles.captioned, { width: TILE * textScale() }]}>
      <PhotoThumbnail
        mediaId={photo.mediaId}
        label={t(`labels.photoKind.${photo.kind}`)}
        caption={[source, time, place].filter(Boolean).join(' · ')}
        size={TILE}
        style={styles.photo}
        onRemove={mayRemove ? () => remove(trip.id, photo.id) : undefined}
      />
      {isNamed && <Text variant="label">{t(`trips.photoNames.${photo.kind}`)}</Text>}
      {[source, isNamed && time].filter(Boolean).map((line) => (
        <Text key={line} variant="caption" color="secondaryText">
          {line}
        </Text>
      ))}
    </View>
  );
}

function FirstPhoto({ kind, onAdd }) {
  return (
    <>
      <Text variant="caption" color="secondaryText">
        {t(`trips.photoHints.${kind}`)}
      </Text>
      <AddPhotoTile
        title={t(`trips.addPhoto.${kind}`)}
        style={styles.wideTile}
        onPress={() => onAdd(kind)}
      />
    </>
  );
}

function NeededPhoto({ trip, kind, onAdd }) {
  const photos = photosOf(trip, kind);
  const isMissing = photos.length === 0;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="strong" style={styles.title}>
          {t(`labels.photoKind.${kind}`)}
        </Text>
        {isMissing ? (
          <Chip tone="warning" icon={Camera} label={t('trips.required')} />
        ) : (
          <Chip tone="success" icon={Check} label={t('trips.added')} />
        )}
      </View>
      {isMissing ? (
        <FirstPhoto kind={kind} onAdd={onAdd} />
      ) : (
        <View style={styles.tiles}>
          {photos.map((photo) => (
            <TripPhoto key={photo.id} trip={trip} photo={photo} isDriver />
          ))}
          <AddPhotoTile
            label={t(`trips.addPhoto.${kind}`)}
            title={t('trips.add')}
            style={styles.squareTile}
            onPress={() => onAdd(kind)}
          />
        </View>
      )}
      <Receipt photos={photos} />
    </Card>
  );
}

/** Exactly the photos that the driver's next step needs. */
export function NeededPhotos({ trip, isDriver, onAdd }) {
  const kinds = neededKinds(trip, isDriver);
  if (kinds.length === 0) return null;
  return (
    <Section title={t('trips.neededFor', { step: t(`trips.steps.${nextStatus(trip.status)}`) })}>
      {kinds.map((kind) => (
        <NeededPhoto key={kind} trip={trip} kind={kind} onAdd={onAdd} />
      ))}
    </Section>
  );
}

/** The proof of earlier steps, and incidents. */
export function OtherPhotos({ trip, isDriver, onAdd }) {
  const needed = neededKinds(trip, isDriver);
  const photos = PHOTO_KINDS.flatMap((kind) => (needed.includes(kind) ? [] : photosOf(trip, kind)));
  const mayAdd = isDriver && isActive(trip.status);
  if (photos.length === 0 && !mayAdd) return null;
  return (
    <Section
      title={t('trips.photos', { count: soundPhotos(trip).length, limit: LIMITS.photosPerTrip })}
    >
      <Card style={styles.card}>
        {photos.length > 0 && (
          <View style={styles.tiles}>
            {photos.map((photo) => (
              <TripPhoto key={photo.id} trip={trip} photo={photo} isDriver={isDriver} isNamed />
            ))}
          </View>
        )}
        <Receipt photos={photos} />
        {photos.length > 0 && mayAdd && <Divider />}
        {mayAdd && <FirstPhoto kind="incident" onAdd={onAdd} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  title: { flexShrink: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.xs },
  // A signature is white on white without it.
  photo: { borderWidth: 1, borderColor: colors.cardBorder },
  captioned: { gap: 2 },
  wideTile: { flexDirection: 'row', gap: space.xs, minHeight: sizes.button },
  squareTile: { minWidth: TILE, minHeight: TILE },
});
