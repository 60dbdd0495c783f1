import { useSelector } from 'react-redux';
import { t } from '../content';
import { device } from '../device';
import { selectOwnTracking, troubleOf } from '../services/features/tracking/selectors';
import { selectTrip } from '../services/features/trips/selectors';
import { useRegion } from './useCore';
import { useNow } from './useNow';

export const { worksInBackground } = device.location;

/** What to do about a kind of trouble. */
export const adviceFor = (trouble) =>
  t(
    `tracking.advice.${worksInBackground || ['weak', 'notAsked'].includes(trouble) ? trouble : 'web'}`,
  );

/** Only the demo's web app may make a drive up. */
export const useCanSimulate = () => Boolean(useRegion().testSignIn) && !worksInBackground;

/**
 * `{own, trouble, now}`. `own` is null unless this phone is tracking a trip. Its `waiting` counts
 * steps and photos as well as positions, so that zero means that everything has arrived.
 */
export function useOwnTracking() {
  const tracked = useSelector(selectOwnTracking);
  const unsent = useSelector((state) => selectTrip(state, tracked?.serviceId)?.unsent ?? 0);
  const own = tracked && { ...tracked, waiting: tracked.waiting + unsent };
  const now = useNow(10_000);
  return { own, trouble: own && troubleOf(own, now), now };
}
