import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';
import { t } from '../../content';
import { colors, Icon, radius, space, Text } from '../../design-system';
import { Touchable } from '../base';
import { THUMBNAIL_SIZE } from './Thumbnail';

/** The empty place of a photo, as tall as a thumbnail. */
export function AddPhotoTile({ title = t('photos.add'), invalid, style, ...props }) {
  return (
    <Touchable style={[styles.tile, invalid && styles.invalid, style]} {...props}>
      <Icon icon={Camera} size="tab" color="link" />
      <Text variant="label" weight="semibold" color="link" align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    padding: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
  invalid: { borderWidth: 2, borderColor: colors.destructive },
});
