import { memo } from 'react';
import { t } from '../../content';
import { MapFrame } from '../maps/MapFrame';

/** Those of the trucks that have a position. `onChoose` gets the ids behind a tapped mark. */
export const TrucksMap = memo(function TrucksMap({ trucks, onChoose }) {
  const located = trucks
    .filter(({ position }) => position)
    .map(({ id, vehicle: { plate }, position }) => ({ id, plate, position }));
  if (located.length === 0) return null;
  return (
    <MapFrame
      role="group"
      aria-label={t('trucks.map')}
      kind="trucks"
      height={300}
      points={located.map(({ position }) => position)}
      content={{ trucks: located, onChoose }}
    />
  );
});
