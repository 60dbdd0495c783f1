import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';
import { Button, Field } from '../../components/base';
import { AddPhotoTile } from '../../components/photos/AddPhotoTile';
import { t } from '../../content';
import { space } from '../../design-system';
import { useCommands } from '../../hooks/useCore';
import { usePhotoCapture } from '../../hooks/photos/usePhotoCapture';
import { PhotoThumbnail } from './PhotoThumbnail';

/** A form's photo. `value` is the media id of a picture that is already saved on the phone. */
export function PhotoField({ ref, label, hint, error, purpose, value, onChange }) {
  const { media } = useCommands();
  const open = usePhotoCapture(purpose, async (picture) => onChange(await media.keep(picture)));
  return (
    <Field label={label} hint={hint} error={error}>
      {value ? (
        <View style={styles.row}>
          <PhotoThumbnail mediaId={value} label={label} isDraft />
          <Button
            ref={ref}
            compact
            variant="secondary"
            icon={Camera}
            title={t('photos.replace')}
            label={t('photos.replaceIn', { label })}
            style={styles.replace}
            onPress={() => open()}
          />
        </View>
      ) : (
        <AddPhotoTile
          ref={ref}
          label={t('photos.addTo', { label })}
          invalid={Boolean(error)}
          onPress={() => open()}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  replace: { flexShrink: 1 },
});
