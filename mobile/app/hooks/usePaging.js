import { useState } from 'react';
import { useAction } from './useAction';

/** For a list that loads its next page at its end. A failure stays in view until it is retried. */
export function usePaging(loadNext) {
  const [failed, setFailed] = useState(false);
  const [load] = useAction(
    () => {
      setFailed(false);
      return loadNext();
    },
    () => setFailed(true),
  );
  return { failed, load };
}
