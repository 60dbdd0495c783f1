import { useCallback, useEffect, useState } from 'react';
import { logError } from '../device/errorLog';
import { useOnline } from './useCore';

/** For a list that loads its next page at its end. What failed offline goes again with the signal. */
export function usePaging(loadNext) {
  const online = useOnline();
  const [failure, setFailure] = useState(null);
  const load = useCallback(() => {
    setFailure(null);
    loadNext().catch((error) => {
      logError('paging', error);
      setFailure('new');
    });
  }, [loadNext]);

  useEffect(() => {
    if (failure === 'new' && !online) setFailure('awaitingSignal');
    if (failure === 'awaitingSignal' && online) load();
  }, [failure, online, load]);

  return { failed: failure !== null, load };
}
