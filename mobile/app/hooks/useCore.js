import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import { selectRegion, selectUserId } from '../services/kernel/session/slice';
import { selectOnline } from '../services/kernel/sync/slice';

export const CoreContext = createContext(null);
export const CommandsContext = createContext(null);

export const useCore = () => useContext(CoreContext);

/**
 * The commands of the session that this screen was opened in. Work that a screen finishes after
 * sign-out therefore meets a closed session, never the next account's.
 */
export const useCommands = () => useContext(CommandsContext);

export const useSession = () => useSelector((state) => state.session);
export const useUserId = () => useSelector(selectUserId);
export const useRegion = () => useSelector(selectRegion);
export const useOnline = () => useSelector(selectOnline);
