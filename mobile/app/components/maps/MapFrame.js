import { boundsOf, fitView } from '@freight/domain/atlas/mapView';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../design-system';
import { loadDrawing } from './loadDrawing';

const RETRY_MS = 5000;

// In a browser the drawing is a download. Without signal the frame stays empty until it arrives.
function useDrawing(kind) {
  const [Drawing, setDrawing] = useState(null);
  useEffect(() => {
    let isMounted = true;
    let retry;
    const load = () =>
      loadDrawing(kind).then(
        (loaded) => isMounted && setDrawing(() => loaded),
        () => isMounted && (retry = setTimeout(load, RETRY_MS)),
      );
    load();
    return () => {
      isMounted = false;
      clearTimeout(retry);
    };
  }, [kind]);
  return Drawing;
}

/** Fits `points` into view, and gives `content` to the drawing of a `kind`: route or trucks. */
export function MapFrame({ kind, points, content, height, ...frame }) {
  const Drawing = useDrawing(kind);
  const [width, setWidth] = useState(0);
  const { south, north, west, east } = boundsOf(points);
  const view = useMemo(
    () => fitView({ south, north, west, east }, { width, height }),
    [south, north, west, east, width, height],
  );

  return (
    <View
      {...frame}
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(Math.ceil(nativeEvent.layout.width))}
    >
      {Drawing && width > 0 && <Drawing view={view} {...content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tonal,
  },
});
