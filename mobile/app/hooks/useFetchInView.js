import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { noting } from '../device/errorLog';
import { useOnline } from './useCore';

/**
 * Calls `load(id)`, which says whether the record exists, whenever the screen comes into view.
 * `fetch` says how that went: `pending`, `found`, `missing` or `failed`.
 */
export function useFetchInView(load, id, source) {
  const online = useOnline();
  const [fetch, setFetch] = useState('pending');

  const reload = useCallback(
    () =>
      load(id)
        .then((exists) => (exists ? 'found' : 'missing'), noting(source, 'failed'))
        .then(setFetch),
    [load, id, source],
  );
  useFocusEffect(
    useCallback(() => {
      if (online) reload();
      else setFetch('failed');
    }, [online, reload]),
  );

  return { fetch, reload };
}
