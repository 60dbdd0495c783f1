import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { BarText, colors, Icon, radius, sizes, space, Text, tones } from '../../design-system';
import { Touchable } from '../base';
import { ProgressBar } from '../feedback';

export const THUMBNAIL_SIZE = 104;

function Picture({ label, uri, missing, onError }) {
  if (uri) {
    // The file is on the phone already; a second copy in an image cache would outlive it.
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        cachePolicy="memory"
        style={styles.fill}
        onError={onError}
      />
    );
  }
  if (!missing) return <ActivityIndicator aria-hidden color={colors.secondaryText} />;
  return (
    <>
      <Icon icon={ImageOff} color="secondaryText" />
      <Text variant="caption" color="secondaryText" align="center" numberOfLines={2}>
        {t('photos.tapToLoad')}
      </Text>
    </>
  );
}

function UploadMark({ label, upload }) {
  if (upload.uploadState === 'uploading') {
    return (
      <View style={styles.progress}>
        <ProgressBar progress={upload.progress} label={t('photos.sending', { label })} />
      </View>
    );
  }
  if (upload.uploadState === 'done') return null;
  return (
    <View accessible role="img" aria-label={t('photos.waiting', { label })} style={styles.clock}>
      <Icon icon={Clock} size="fact" color={tones.warning.text} />
    </View>
  );
}

/** A photo with the state of its `upload`: a clock, a progress bar, or a retry button. */
export function Thumbnail({
  label,
  upload,
  size = THUMBNAIL_SIZE,
  onPress,
  onRetry,
  onRemove,
  style,
  ...picture
}) {
  return (
    <BarText>
      <View style={{ width: size }}>
        <View style={[styles.thumbnail, style]}>
          <View style={{ height: size }}>
            <Touchable
              label={t(picture.missing ? 'photos.load' : 'photos.view', { label })}
              style={styles.tile}
              onPress={onPress}
            >
              <Picture label={label} {...picture} />
            </Touchable>
            {upload && <UploadMark label={label} upload={upload} />}
          </View>
          {upload?.uploadState === 'failed' && (
            <Touchable
              label={t('photos.retrySending', { label })}
              style={styles.retry}
              onPress={onRetry}
            >
              <Icon icon={RotateCw} size="fact" color="link" />
              <Text variant="label" weight="semibold" color="link" style={styles.retryText}>
                {t('photos.retry')}
              </Text>
            </Touchable>
          )}
        </View>
        {onRemove && (
          <Touchable label={t('photos.remove', { label })} style={styles.remove} onPress={onRemove}>
            <Icon icon={X} size="fact" color="onStrong" style={styles.removeDisc} />
          </Touchable>
        )}
      </View>
    </BarText>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const overPicture = { position: 'absolute', borderRadius: radius.pill, pointerEvents: 'none' };

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radius.input, backgroundColor: tones.brand.tint },
  tile: { ...centred, flex: 1, gap: space.xxs, backgroundColor: colors.tonal },
  fill: { width: '100%', height: '100%' },
  progress: {
    ...overPicture,
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    padding: space.xxs,
    backgroundColor: colors.card,
  },
  clock: {
    ...overPicture,
    left: space.xxs,
    bottom: space.xxs,
    padding: space.xxs,
    backgroundColor: tones.warning.tint,
  },
  // It reaches past the corner, to leave the middle free, where a tap means "view".
  remove: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    alignItems: 'flex-end',
    width: sizes.target,
    height: sizes.target,
    padding: space.sm,
  },
  removeDisc: { padding: space.xxs, borderRadius: radius.pill, backgroundColor: colors.ownBubble },
  retry: { ...centred, flexDirection: 'row', gap: space.xxs, minHeight: sizes.target },
  retryText: { flexShrink: 1 },
});
