import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { t } from '../../content';
import { selectUpload } from '../../services/kernel/media/slice';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';

/**
 * A saved photo with its upload's state; a tap opens it, under `label` and `caption`. `isDraft` is
 * for one that is not waiting to be sent yet, and `hidesUpload` for one whose state is told beside
 * it. It also takes `size`, `style` and `onRemove`.
 */
export function PhotoThumbnail({
  mediaId,
  label = t('photos.photo'),
  caption,
  isDraft,
  hidesUpload,
  ...rest
}) {
  const { outbox, media } = useCommands();
  const upload = useSelector((state) => selectUpload(state, mediaId));
  const { reload, ...picture } = usePhotoUri(mediaId, Boolean(upload));
  const [viewedUri, setViewedUri] = useState(null);
  const closeViewer = useCallback(() => setViewedUri(null), []);
  const [retry] = useAction(() => outbox.retry(mediaId));
  const isQuiet = hidesUpload || (isDraft && upload?.uploadState === 'queued');
  // Asked for afresh: the file may have moved, or left the cache, since the thumbnail drew it.
  const [view] = useAction(async () => setViewedUri(await media.uriOf(mediaId)));

  return (
    <>
      <Thumbnail
        {...rest}
        {...picture}
        label={label}
        upload={isQuiet ? undefined : upload}
        onPress={() => (picture.missing ? reload() : view())}
        onRetry={() => retry()}
      />
      {viewedUri && (
        <PhotoViewer uri={viewedUri} title={label} caption={caption} onClose={closeViewer} />
      )}
    </>
  );
}
