import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { space } from '../../design-system';
import { turnSize } from '../../device/photos/geometry';
import { dragFrame, gripAt } from './cropDrag';
import { CropFrame } from './CropFrame';

// Keeps the corners clear of the screen's edges, where a swipe means Back.
const MARGIN = space.xl;

function fitInside(area, { width, height }) {
  const scale = Math.min((area.width - 2 * MARGIN) / width, (area.height - 2 * MARGIN) / height);
  return { width: width * scale, height: height * scale };
}

/** The turned photo with a frame whose corners, edges and middle can be dragged. */
export function CropArea({ photo, turns, frame, onChange }) {
  const [area, setArea] = useState(null);
  const drag = useRef(null);
  const shown = area && fitInside(area, turnSize(photo, turns));

  function grip({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
    const x = locationX - (area.width - shown.width) / 2;
    const y = locationY - (area.height - shown.height) / 2;
    drag.current = { frame, sides: gripAt({ x, y }, frame, shown), pageX, pageY };
    // On Android this keeps native parents from taking the gesture.
    return true;
  }

  function move({ nativeEvent: { pageX, pageY } }) {
    const start = drag.current;
    const offset = { x: pageX - start.pageX, y: pageY - start.pageY };
    onChange(dragFrame(start.frame, start.sides, offset, shown));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('photos.crop.preview')}
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      onStartShouldSetResponder={() => Boolean(area)}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grip}
      onResponderMove={move}
    >
      {shown && (
        <View style={[styles.photo, shown]}>
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={t('photos.photo')}
            cachePolicy="none"
            contentFit="fill"
            style={[
              styles.image,
              turnSize(shown, turns),
              { transform: [{ rotate: `${90 * turns}deg` }] },
            ]}
          />
          <CropFrame frame={frame} />
        </View>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  area: { ...centred, flex: 1, touchAction: 'none', userSelect: 'none' },
  // Touches must land on the area itself, whose corner they are measured from.
  photo: { ...centred, pointerEvents: 'none' },
  image: { position: 'absolute' },
});
