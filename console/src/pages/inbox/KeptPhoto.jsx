import { useCallback } from 'react';
import { useBlobUrl } from '../../hooks/useBlobUrl';
import { useConsole } from '../../hooks/useConsole';

/** A photo that this browser holds for a reply. */
export function KeptPhoto({ mediaId, alt }) {
  const { photos } = useConsole().replies;
  const { url } = useBlobUrl(useCallback(() => photos.read(mediaId), [photos, mediaId]));
  return <img src={url} alt={alt} />;
}
