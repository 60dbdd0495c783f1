import { destinationOf, metresBetween, originOf } from '@freight/domain/distance';
import { termField } from '@freight/domain/terms/fields';
import { readDegrees } from '@freight/domain/typed';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTexts } from '../../hooks/useTexts';
import { TermField } from './TermField';
import { texts } from './texts';
import { TownField } from './TownField';

const ENDS = ['origin', 'dest'];

/** The terms that `RouteFields` fills. */
export const ROUTE_TERMS = [
  ...ENDS.flatMap((end) => ['City', 'Department', 'Lat', 'Lng'].map((part) => end + part)),
  'distanceKm',
];

/** Whole kilometres between the typed points, as text; empty until there are two. */
function straightLineOf(values) {
  const points = [originOf(values), destinationOf(values)].map(({ lat, lng }) => ({
    lat: readDegrees(lat) ?? NaN,
    lng: readDegrees(lng) ?? NaN,
  }));
  return String(Math.round(metresBetween(...points) / 1000) || '');
}

export function RouteFields() {
  const t = useTexts(texts);
  const { getValues, setValue } = useFormContext();
  const { isSubmitted } = useFormState();
  const values = useWatch();
  const straightLine = straightLineOf(values);
  const isStraightLine = straightLine !== '' && values.distanceKm === straightLine;

  const fill = (name, value) =>
    setValue(name, String(value), { shouldDirty: true, shouldValidate: isSubmitted });
  const fillDistance = () => fill('distanceKm', straightLineOf(getValues()));

  function place(end, { department, lat, lng }) {
    fill(`${end}Department`, department);
    fill(`${end}Lat`, lat);
    fill(`${end}Lng`, lng);
    fillDistance();
  }

  // A retyped name must not keep the position of the town that was there.
  function forgetTown(end) {
    if (values[`${end}Department`]) place(end, { department: '', lat: '', lng: '' });
  }

  // Moving a point keeps a road distance that the agent entered.
  function followPoint() {
    if (isStraightLine || values.distanceKm === '') fillDistance();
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
          <TermField term={termField(`${end}Lat`)} onChange={followPoint} />
          <TermField term={termField(`${end}Lng`)} onChange={followPoint} />
        </div>
      ))}
      <TermField
        term={termField('distanceKm')}
        hint={
          isStraightLine
            ? t('isStraightLine')
            : straightLine && t('straightLine', { km: straightLine })
        }
      />
    </>
  );
}
