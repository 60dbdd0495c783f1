import { useEffect, useState } from 'react';

/** An address for the blob that `load(signal)` gives, valid while the caller is mounted. */
export function useBlobUrl(load) {
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    const loading = new AbortController();
    const { signal } = loading;
    let url;
    load(signal).then(
      (blob) => signal.aborted || setLoaded({ url: (url = URL.createObjectURL(blob)) }),
      () => signal.aborted || setLoaded({ hasFailed: true }),
    );
    return () => {
      loading.abort();
      if (url) URL.revokeObjectURL(url);
      setLoaded({});
    };
  }, [load, attempt]);
  return { ...loaded, retry: () => setAttempt(attempt + 1) };
}
