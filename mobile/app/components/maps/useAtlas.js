import { useEffect, useState } from 'react';
import { currentFormat } from '../../content/format';

/** The towns, loaded only now to keep the start quick. In a browser with no signal they stay null. */
export function useAtlas() {
  const [atlas, setAtlas] = useState(null);
  useEffect(() => {
    import('./atlas').then(setAtlas, () => {});
  }, []);
  return atlas;
}

/** "12 km from Ibagué", or null without a point or the atlas. */
export function useWhereabouts(point) {
  const atlas = useAtlas();
  return atlas && point?.lat != null ? currentFormat().whereabouts(atlas.whereabouts(point)) : null;
}
