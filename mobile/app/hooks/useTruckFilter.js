import { foldText } from '@freight/domain/foldText';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

function wordsOf({ vehicle, trip }) {
  const { number, originCity, destCity } = trip?.offer ?? {};
  const driver = trip?.driverName ?? vehicle.driverName;
  return foldText([vehicle.plate, driver, number && `#${number}`, originCity, destCity].join(' '));
}

function narrowed(trucks, { standing, chosenIds, search }) {
  const sought = foldText(search).split(' ').filter(Boolean);
  return trucks.filter((truck) => {
    if ((standing && truck.standing !== standing) || chosenIds?.includes(truck.id) === false) {
      return false;
    }
    const words = sought.length > 0 && wordsOf(truck);
    return sought.every((word) => words.includes(word));
  });
}

const NO_FILTER = { standing: null, chosenIds: null, search: '' };

/** Narrows trucks by their `standing` and a `search`, and then to the `chosenIds` of a tapped mark. */
export function useTruckFilter(trucks) {
  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(filter);
  return {
    ...filter,
    shown: useMemo(() => narrowed(trucks, applied), [trucks, applied]),
    change: (parts) => setFilter({ ...filter, chosenIds: null, ...parts }),
    choose: useCallback((chosenIds) => setFilter((earlier) => ({ ...earlier, chosenIds })), []),
    clear: () => setFilter(NO_FILTER),
  };
}
