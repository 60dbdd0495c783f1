import { useSelector } from 'react-redux';
import { t } from '../content';
import { device } from '../device';
import { selectOwnTracking, troubleOf } from '../services/tracking/selectors';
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

/** `{own, trouble, now}`. `own` is null unless this phone is tracking a trip. */
export function useOwnTracking() {
  const own = useSelector(selectOwnTracking);
  const now = useNow(10_000);
  return { own, trouble: own && troubleOf(own, now), now };
}
