import { StyleSheet, View } from 'react-native';
import { colors } from '../../design-system';

const CORNER = 26;
const THICKNESS = 4;

const percent = (fraction) => `${fraction * 100}%`;
const between = (left, top, right, bottom) => ({
  left: percent(left),
  top: percent(top),
  right: percent(1 - right),
  bottom: percent(1 - bottom),
});

/** Draws a frame over its parent, and dims what will be cut away. */
export function CropFrame({ frame: { left, top, right, bottom } }) {
  return (
    <>
      <View style={[styles.shade, between(0, 0, 1, top)]} />
      <View style={[styles.shade, between(0, bottom, 1, 1)]} />
      <View style={[styles.shade, between(0, top, left, bottom)]} />
      <View style={[styles.shade, between(right, top, 1, bottom)]} />
      <View testID="crop-frame" style={[styles.frame, between(left, top, right, bottom)]}>
        <View style={[styles.corner, styles.top, styles.left]} />
        <View style={[styles.corner, styles.top, styles.right]} />
        <View style={[styles.corner, styles.bottom, styles.left]} />
        <View style={[styles.corner, styles.bottom, styles.right]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', backgroundColor: colors.ownBubble, opacity: 0.7 },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.onStrong },
  // In colour, so that the corners show on white paper as well as on a dark load.
  corner: {
    position: 'absolute',
    width: CORNER,
    height: CORNER,
    borderColor: colors.decoration[0],
  },
  top: { top: -THICKNESS, borderTopWidth: THICKNESS },
  bottom: { bottom: -THICKNESS, borderBottomWidth: THICKNESS },
  left: { left: -THICKNESS, borderLeftWidth: THICKNESS },
  right: { right: -THICKNESS, borderRightWidth: THICKNESS },
});
