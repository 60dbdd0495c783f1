import { useCallback } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { ViewerBar } from './ViewerBar';

/** One photo on the whole screen, with pinch and double-tap zoom. Mount it to show it. */
export function PhotoViewer({ uri, title, caption, onClose }) {
  const Bar = useCallback(
    () => <ViewerBar title={title} caption={caption} onClose={onClose} />,
    [title, caption, onClose],
  );
  return (
    <ImageViewing
      visible
      images={[{ uri }]}
      imageIndex={0}
      HeaderComponent={Bar}
      onRequestClose={onClose}
    />
  );
}
