import { PLACES } from '@freight/domain/edits/offer';
import { messageFor } from '@freight/domain/messages/index';
import { termField } from '@freight/domain/terms/fields';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { RoadFinding } from './RoadFinding';
import { TermField } from './TermField';
import { texts } from './texts';
import { TownField } from './TownField';
import { useRoad } from './useRoad';

const ENDS = ['origin', 'dest'];
const SITES = ['pickupSite', 'deliverySite'];

/** The terms that `RouteFields` fills. */
export const ROUTE_TERMS = [...PLACES.flat(), 'distanceKm'];

/** An edit's changes, with the whole of each place that they touch, its site included. */
export function withWholePlaces(changed, terms) {
  const touched = PLACES.filter((names) => names.some((name) => name in changed));
  const names = touched.flatMap((place) => [...place, SITES[PLACES.indexOf(place)]]);
  return { ...changed, ...Object.fromEntries(names.map((name) => [name, terms[name]])) };
}

function useDistanceHint() {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { road } = useRoad();
  if (!road) return t('distanceOptional');
  if (road.source === 'no_road') return t('noRoad', { reason: road.message });
  if (road.distanceKm === 0) return messageFor('distance_same_place', format.language);
  return t('byRoad', {
    distance: format.roughDistance(road.distanceKm),
    time: format.drivingTime(road.drivingMinutes),
  });
}

export function RouteFields() {
  const t = useTexts(texts);
  const { setValue } = useFormContext();
  const { isSubmitted } = useFormState();
  const values = useWatch();
  const distanceHint = useDistanceHint();

  const fill = (name, value) =>
    setValue(name, String(value), { shouldDirty: true, shouldValidate: isSubmitted });

  function place(end, { department, lat, lng }) {
    fill(`${end}Department`, department);
    fill(`${end}Lat`, lat);
    fill(`${end}Lng`, lng);
  }

  // A retyped name must not keep the position or the distance of the town that was there.
  function forgetTown(end) {
    if (!values[`${end}Department`]) return;
    place(end, { department: '', lat: '', lng: '' });
    fill('distanceKm', '');
  }

  return (
    <>
      {ENDS.map((end) => (
        <div key={end} className="fields">
          <TownField
            term={termField(`${end}City`)}
            hint={values[`${end}Department`] || t('orCoordinates')}
            onType={() => forgetTown(end)}
            onPick={(town) => place(end, town)}
          />
          <TermField term={termField(`${end}Lat`)} />
          <TermField term={termField(`${end}Lng`)} />
        </div>
      ))}
      <TermField term={termField('distanceKm')} hint={distanceHint} />
      <RoadFinding name="distanceKm" />
    </>
  );
}
