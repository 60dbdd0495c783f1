import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectLoad } from '../services/kernel/sync/slice';
import { useAction } from './useAction';
import { useCommands } from './useCore';

/**
 * One of the core's refreshers, run whenever the screen comes into view. Gives `{loading, loaded,
 * error}`, and `refresh` with `refreshing` for a pull or a retry.
 */
export function useRefresher(name) {
  const commands = useCommands();
  const load = useSelector((state) => selectLoad(state, name));
  const [refresh, refreshing] = useAction(() => commands.refresh(name));
  useFocusEffect(
    useCallback(() => {
      commands.refresh(name);
    }, [commands, name]),
  );
  return { ...load, refresh, refreshing };
}
