import { staysOf } from '@freight/domain/waiting/stays';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { noting } from '../../device/errorLog';
import { selectLog } from '../../services/features/tracking/selectors';
import { selectServedStays } from '../../services/features/waiting/selectors';
import { useCommands, useOnline } from '../useCore';

const ASK_EVERY_MS = 2 * 60_000;
const SAME_STAY = ['stop', 'from', 'to', 'freeUntil'];

/**
 * The stays by this phone's taps, queued ones included. Once the server knows the same stay, it also
 * has that one's `track`, `proposal` and `decision`.
 */
export function useStays(trip, now) {
  const { loadStays } = useCommands().waiting;
  const served = useSelector((state) => selectServedStays(state, trip.id));
  const hasUnsentPings = useSelector((state) => selectLog(state, trip.id)?.waiting > 0);
  const stays = staysOf(trip, now).map((stay) => {
    const same = served?.find((other) => SAME_STAY.every((name) => other[name] === stay[name]));
    const { track, proposal, decision } = same ?? {};
    const isPremature = hasUnsentPings && track?.verdict === 'no_positions';
    return { ...stay, proposal, decision, track: isPremature ? null : track };
  });

  const [isOnline, isFocused] = [useOnline(), useIsFocused()];
  const turn = isOnline && isFocused && stays.length > 0 && Math.floor(now / ASK_EVERY_MS);
  const awaitsPings = stays.some(({ track }) => track === null);
  useEffect(() => {
    if (turn) loadStays(trip.id).catch(noting('waiting/load'));
  }, [loadStays, trip.id, trip.version, turn, awaitsPings]);

  return stays;
}
