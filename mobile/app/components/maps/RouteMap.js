import { pathOf } from '@freight/domain/roads/line';
import { MapFrame } from './MapFrame';

const NONE = [];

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
  const road = line ? pathOf(line) : null;
  return (
    <MapFrame
      accessible
      role="img"
      aria-label={label}
      kind="route"
      height={height}
      points={[origin, destination].concat(road ?? NONE, path, stops, position ?? NONE)}
      content={{ origin, destination, road, path, position, stops }}
    />
  );
}
