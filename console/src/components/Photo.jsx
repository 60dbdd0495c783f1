import { useEffect, useState } from 'react';
import { useConsole } from '../hooks/useConsole';
import { useTexts } from '../hooks/useTexts';
import { Dialog } from './Dialog';
import { texts } from './texts';

const DOWNLOAD_TIMEOUT_MS = 60_000;

// An <img> cannot send the bearer token, so the picture is fetched and shown from memory.
function usePhotoUrl(mediaId) {
  const { session } = useConsole();
  const [attempt, setAttempt] = useState(0);
  const [photo, setPhoto] = useState({});
  useEffect(() => {
    const download = new AbortController();
    const { signal } = download;
    let url;
    session
      .get(`/media/${mediaId}`, { responseType: 'blob', signal, timeout: DOWNLOAD_TIMEOUT_MS })
      .then(
        (blob) => signal.aborted || setPhoto({ url: (url = URL.createObjectURL(blob)) }),
        () => signal.aborted || setPhoto({ hasFailed: true }),
      );
    return () => {
      download.abort();
      if (url) URL.revokeObjectURL(url);
      setPhoto({});
    };
  }, [session, mediaId, attempt]);
  return { ...photo, retry: () => setAttempt(attempt + 1) };
}

/** A thumbnail that opens at full size. */
export function Photo({ mediaId, title, onShown, children }) {
  const t = useTexts(texts);
  const { url, hasFailed, retry } = usePhotoUrl(mediaId);
  const [isOpen, setOpen] = useState(false);
  return (
    <figure className="photo">
      {hasFailed ? (
        <button type="button" onClick={retry}>
          {t('photoFailed')}
        </button>
      ) : (
        <button
          type="button"
          aria-label={t('openPhoto', { title })}
          disabled={!url}
          onClick={() => setOpen(true)}
        >
          {url && <img src={url} alt="" onLoad={onShown} onError={onShown} />}
        </button>
      )}
      {children && <figcaption>{children}</figcaption>}
      {isOpen && (
        <Dialog title={title} isWide onClose={() => setOpen(false)}>
          <img src={url} alt={title} />
          <a href={url} download={`${mediaId}.jpg`}>
            {t('download')}
          </a>
        </Dialog>
      )}
    </figure>
  );
}
