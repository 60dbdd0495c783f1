import { act, renderHook } from '@testing-library/react-native';
import { useTruckFilter } from '../app/hooks/useTruckFilter';

const offer = { number: 10234, originCity: 'Bogotá', destCity: 'Ibagué' };
const TRUCKS = [
  { id: 1, vehicle: { plate: 'ABC123' }, trip: { driverName: 'José Luis Pardo', offer } },
  { id: 2, vehicle: { plate: 'XYZ789', driverName: 'José M.' } },
];

test.each([
  ['abc-123', [1]],
  ['pardo jose', [1]],
  ['JOSÉ', [1, 2]],
  ['#10234', [1]],
  [' ibague ', [1]],
  ['Cali', []],
])('a search for "%s" finds the trucks %j', (search, ids) => {
  const { result } = renderHook(() => useTruckFilter(TRUCKS));
  act(() => result.current.change({ search }));
  expect(result.current.shown.map(({ id }) => id)).toEqual(ids);
});
