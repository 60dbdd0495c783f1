import { useEffect, useState } from 'react';
import { noting } from '../../device/errorLog';
import { useCommands, useOnline } from '../useCore';

/**
 * Where to show a photo from: `{uri, missing, reload, onError}`. It looks again when the signal
 * returns, and when `whereabouts` changes, since a sent photo moves to the cache.
 */
export function usePhotoUri(mediaId, whereabouts) {
  const { media } = useCommands();
  const online = useOnline();
  const [found, setFound] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    media
      .uriOf(mediaId)
      .catch(noting('photos/open', null))
      .then((uri) => isCurrent && setFound({ mediaId, uri }));
    return () => {
      isCurrent = false;
    };
  }, [media, mediaId, whereabouts, online, attempt]);

  const current = found?.mediaId === mediaId ? found : null;
  return {
    uri: current?.uri,
    missing: current !== null && !current.uri,
    onError: () => setFound({ mediaId, uri: null }),
    reload() {
      setFound(null);
      setAttempt(attempt + 1);
    },
  };
}
