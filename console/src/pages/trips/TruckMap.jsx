import { LIMITS } from '@freight/domain/limits';
import { useCallback, useEffect, useState } from 'react';
import useSWR from 'swr';
import { useLocation } from 'wouter';
import { Notice } from '../../components/Notice';
import { POLLED } from '../../hooks/useLiveUpdates';
import { withQuery } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { pin, useAtlasMap, useLayers } from '../../maps/useAtlasMap';
import { texts } from './texts';

function useViewBounds(map) {
  const [bounds, setBounds] = useState(null);
  useEffect(() => {
    if (!map) return;
    const within = (limit, degrees) => Math.max(-limit, Math.min(limit, degrees)).toFixed(4);
    function read() {
      const view = map.getBounds();
      setBounds({
        south: within(90, view.getSouth()),
        north: within(90, view.getNorth()),
        west: within(180, view.getWest()),
        east: within(180, view.getEast()),
      });
    }
    read();
    map.on('moveend', read);
    return () => map.off('moveend', read);
  }, [map]);
  return bounds;
}

function describe({ count, silent, plates }, t) {
  if (count === 1) return silent ? t('map.silentTruck', { plate: plates[0] }) : plates[0];
  const more = count > plates.length ? '…' : '';
  return `${t('map.trucks', { count, silent })}\n${plates.join(', ')}${more}`;
}

export function TruckMap() {
  const t = useTexts(texts);
  const [container, map] = useAtlasMap();
  const [, navigate] = useLocation();
  const bounds = useViewBounds(map);
  const { data, error } = useSWR(bounds && withQuery('/ops/trucks', bounds), {
    ...POLLED,
    keepPreviousData: true,
  });

  const draw = useCallback(() => {
    function open({ count, serviceIds, south, north, west, east }) {
      // Trucks in one yard never come apart, so the last zoom opens the one longest unseen.
      if (count === 1 || map.getZoom() === map.getMaxZoom()) navigate(`/trips/${serviceIds[0]}`);
      else
        map.fitBounds(
          [
            [south, west],
            [north, east],
          ],
          { padding: [48, 48] },
        );
    }
    return (data?.groups ?? []).map((group) =>
      pin(group, {
        kind: group.silent > 0 ? 'silent' : 'reporting',
        size: group.count === 1 ? 20 : 22 + 3 * String(group.count).length,
        text: group.count === 1 ? '' : group.count,
        label: describe(group, t),
        onOpen: () => open(group),
      }),
    );
  }, [data, map, navigate, t]);
  useLayers(map, draw);

  return (
    <section className="trips-map stack" aria-label={t('map.title')}>
      <div ref={container} className="map" />
      <ul className="legend">
        <li>
          <span className="pin reporting" /> {t('map.reporting')}
        </li>
        <li>
          <span className="pin silent" /> {t('map.silent', { minutes: LIMITS.silentMinutes })}
        </li>
      </ul>
      {error && (
        <Notice tone="error">
          {t('map.outOfDate')} {error.message}
        </Notice>
      )}
    </section>
  );
}
