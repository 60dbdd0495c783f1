import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { noting } from '../../device/errorLog';
import { selectTrip } from '../../services/features/trips/selectors';
import { useCommands, useOnline } from '../useCore';

/** The trip as the user sees it. `fetch` says how the last look at the server went. */
export function useTrip(serviceId) {
  const { trips } = useCommands();
  const online = useOnline();
  const [fetch, setFetch] = useState('pending');

  const reload = useCallback(
    () =>
      trips
        .reloadTrip(serviceId)
        .then((exists) => (exists ? 'found' : 'missing'), noting('trips/reload', 'failed'))
        .then(setFetch),
    [trips, serviceId],
  );
  useFocusEffect(
    useCallback(() => {
      if (online) reload();
      else setFetch('failed');
    }, [online, reload]),
  );

  return { trip: useSelector((state) => selectTrip(state, serviceId)), fetch, reload };
}
