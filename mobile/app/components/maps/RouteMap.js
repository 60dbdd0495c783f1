import { boundsOf, fitView } from '@freight/domain/atlas/mapView';
import { pathOf } from '@freight/domain/roads/line';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../design-system';
import { loadDrawing } from './loadDrawing';

const NONE = [];
const RETRY_MS = 5000;

// In a browser the drawing is a download. Without signal the frame stays empty until it arrives.
function useDrawing() {
  const [Drawing, setDrawing] = useState(null);
  useEffect(() => {
    let isMounted = true;
    let retry;
    const load = () =>
      loadDrawing().then(
        (loaded) => isMounted && setDrawing(() => loaded),
        () => isMounted && (retry = setTimeout(load, RETRY_MS)),
      );
    load();
    return () => {
      isMounted = false;
      clearTimeout(retry);
    };
  }, []);
  return Drawing;
}

/**
 * A route along its road's `line`, or straight and dashed without one, with the driven `path` and
 * its gaps, the `stops` and the truck's `position`. Points are `{lat, lng}`; the two ends also have
 * a `name`. `label` is what a screen reader says.
 */
export function RouteMap({
  origin,
  destination,
  line,
  path = NONE,
  position = null,
  stops = NONE,
  height = 220,
  label,
}) {
  const Drawing = useDrawing();
  const [width, setWidth] = useState(0);
  const road = line ? pathOf(line) : null;
  const { south, north, west, east } = boundsOf(
    [origin, destination].concat(road ?? NONE, path, stops, position ?? NONE),
  );
  const view = useMemo(
    () => fitView({ south, north, west, east }, { width, height }),
    [south, north, west, east, width, height],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(Math.ceil(nativeEvent.layout.width))}
    >
      {Drawing && width > 0 && (
        <Drawing {...{ view, origin, destination, road, path, position, stops }} />
      )}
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
