import { destinationOf, metresBetween, originOf } from '@freight/domain/distance';
import { readDegrees } from '@freight/domain/typed';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { TextField } from '../../components/Form';
import { TownField } from './TownField';

const ENDS = { origin: 'Origin', dest: 'Destination' };

/** Whole kilometres between the typed points, as text; empty until there are two. */
function straightLineOf(values) {
  const points = [originOf(values), destinationOf(values)].map(({ lat, lng }) => ({
    lat: readDegrees(lat) ?? NaN,
    lng: readDegrees(lng) ?? NaN,
  }));
  return String(Math.round(metresBetween(...points) / 1000) || '');
}

export function RouteFields() {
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
      {Object.entries(ENDS).map(([end, title]) => (
        <div key={end} className="fields">
          <TownField
            name={`${end}City`}
            label={`${title} town`}
            hint={values[`${end}Department`] || 'Or enter coordinates.'}
            onType={() => forgetTown(end)}
            onPick={(town) => place(end, town)}
          />
          <TextField name={`${end}Lat`} label={`${title} latitude`} onChange={followPoint} />
          <TextField name={`${end}Lng`} label={`${title} longitude`} onChange={followPoint} />
        </div>
      ))}
      <TextField
        name="distanceKm"
        label="Distance (km)"
        inputMode="decimal"
        hint={
          isStraightLine
            ? 'This is the straight line. Enter the road distance if you know it.'
            : straightLine && `The straight line is ${straightLine} km.`
        }
      />
    </>
  );
}
