import { useSelector } from 'react-redux';
import { selectTrip } from '../../services/features/trips/selectors';
import { useCommands } from '../useCore';
import { useFetchInView } from '../useFetchInView';

/** The trip as the user sees it. `fetch` says how the last look at the server went. */
export function useTrip(serviceId) {
  const fetching = useFetchInView(useCommands().trips.reloadTrip, serviceId, 'trips/reload');
  return { trip: useSelector((state) => selectTrip(state, serviceId)), ...fetching };
}
