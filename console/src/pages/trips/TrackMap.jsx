import { mapColours } from '@freight/domain/atlas/mapColours';
import { stopFor } from '@freight/domain/stops';
import { pathOf } from '@freight/domain/roads/line';
import { splitPath } from '@freight/domain/tracking/path';
import L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { pin, useAtlasMap, useLayers } from '../../maps/useAtlasMap';
import { placeInWords } from './placeInWords';
import { texts } from './texts';

export function TrackMap({ offer, road, track }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [container, map] = useAtlasMap();
  const planned = useMemo(
    () =>
      road ? pathOf(road.line) : [stopFor(offer, 'pickup').point, stopFor(offer, 'delivery').point],
    [offer, road],
  );

  // Only at first and for a new route: a position must not undo the agent's zoom.
  const showAll = useEffectEvent(() =>
    map?.fitBounds([...planned, ...track.path], { padding: [48, 48], maxZoom: 11, animate: false }),
  );
  const route = JSON.stringify([stopFor(offer, 'pickup').point, stopFor(offer, 'delivery').point]);
  useEffect(() => void showAll(), [map, route]);

  const draw = useCallback(() => {
    const [origin, destination] = [
      stopFor(offer, 'pickup').point,
      stopFor(offer, 'delivery').point,
    ];
    const { path, stops, latest } = track;
    const { roads, gaps } = splitPath(path);
    const line = (points, style) => L.polyline(points, { interactive: false, ...style });
    return [
      line(planned, {
        color: mapColours.route,
        weight: 2,
        dashArray: road ? null : '5 7',
        isRoute: true,
      }),
      line(roads, { color: mapColours.driven, weight: 4 }),
      ...gaps.map((gap) =>
        line(gap, { color: mapColours.driven, weight: 4, dashArray: '0.1 9', className: 'gap' }),
      ),
      pin(origin, {
        kind: 'origin',
        size: 24,
        text: 'A',
        label: t('track.pickup', { town: offer.originCity }),
      }),
      pin(destination, {
        kind: 'destination',
        size: 24,
        text: 'B',
        label: t('track.delivery', { town: offer.destCity }),
      }),
      ...stops.map((stop, index) =>
        pin(stop, {
          kind: 'stop',
          size: 20,
          text: index + 1,
          label: `${t('track.stop', { number: index + 1 })}: ${format.window(stop.from, stop.to)}`,
        }),
      ),
      latest &&
        pin(latest, {
          kind: 'truck',
          size: 18,
          label: t('track.truckAt', { point: placeInWords(latest, format) }),
          zIndexOffset: 1000,
        }),
    ].filter(Boolean);
  }, [offer, road, planned, track, format, t]);
  useLayers(map, draw);

  return <div ref={container} className="map" />;
}
