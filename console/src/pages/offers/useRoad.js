import { doubts, impossibilities } from '@freight/domain/roads/feasibility';
import { readRegionTime } from '@freight/domain/schemas/offer';
import { readDegrees, readKilometres } from '@freight/domain/typed';
import { useWatch } from 'react-hook-form';
import useSWRImmutable from 'swr/immutable';
import { useConsole } from '../../hooks/useConsole';

const POINTS = ['originLat', 'originLng', 'destLat', 'destLng'];

/** The road between the form's places, once it has two, and what the server will say of the offer. */
export function useRoad() {
  const { region } = useConsole();
  const values = useWatch();
  const points = Object.fromEntries(POINTS.map((name) => [name, readDegrees(values[name])]));
  const query = {
    origin: values.originCity.trim(),
    destination: values.destCity.trim(),
    ...points,
  };
  const isComplete = Object.values(query).every((value) => value !== null && value !== '');
  const { data: road } = useSWRImmutable(isComplete && `/ops/routes?${new URLSearchParams(query)}`);

  const distanceKm = readKilometres(values.distanceKm) ?? road?.distanceKm;
  if (!road || !distanceKm) return { road, findings: {} };
  const timeOf = (name) => readRegionTime(values[name], region) ?? NaN;
  const offer = {
    ...points,
    distanceKm,
    pickupFrom: timeOf('pickupFrom'),
    deliveryBy: timeOf('deliveryBy'),
  };
  return { road, findings: { ...doubts(offer, road), ...impossibilities(offer, road) } };
}
