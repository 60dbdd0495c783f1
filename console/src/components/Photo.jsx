import { useCallback, useState } from 'react';
import { useBlobUrl } from '../hooks/useBlobUrl';
import { useConsole } from '../hooks/useConsole';
import { useTexts } from '../hooks/useTexts';
import { Dialog } from './Dialog';
import { PhotoViewer } from './PhotoViewer';
import { texts } from './texts';

const DOWNLOAD_TIMEOUT_MS = 60_000;

// An <img> cannot send the bearer token, so the picture is fetched and shown from memory.
function usePhotoUrl(mediaId) {
  const { session } = useConsole();
  const download = useCallback(
    (signal) =>
      session.get(`/media/${mediaId}`, {
        responseType: 'blob',
        signal,
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    [session, mediaId],
  );
  return useBlobUrl(download);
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
          <PhotoViewer url={url} title={title} fileName={`${mediaId}.jpg`} />
        </Dialog>
      )}
    </figure>
  );
}
