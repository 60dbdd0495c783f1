import { useLayoutEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { ViewerBar } from './ViewerBar';

const ZOOM = 2.5;
const WINDOW = { flex: 1, minHeight: 0, overflow: 'auto' };
const BARE_BUTTON = { display: 'block', padding: 0, border: 0, background: 'none' };
const IMAGE = { display: 'block', width: '100%', height: '100%', objectFit: 'contain' };

export function PhotoViewer({ uri, title, caption, onClose }) {
  const scroller = useRef(null);
  // The point that was tapped, while zoomed in on it.
  const [focus, setFocus] = useState(null);

  useLayoutEffect(() => {
    if (focus) scroller.current.scrollTo(focus.x * (ZOOM - 1), focus.y * (ZOOM - 1));
  }, [focus]);

  const toggle = ({ nativeEvent }) =>
    setFocus(focus ? null : { x: nativeEvent.offsetX, y: nativeEvent.offsetY });
  const side = `${focus ? ZOOM * 100 : 100}%`;

  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <View style={styles.viewer}>
        <ViewerBar title={title} caption={caption} onClose={onClose} />
        <div ref={scroller} style={WINDOW}>
          <button
            aria-label={t(focus ? 'photos.zoomOut' : 'photos.zoomIn')}
            style={{
              ...BARE_BUTTON,
              width: side,
              height: side,
              cursor: focus ? 'zoom-out' : 'zoom-in',
            }}
            onClick={toggle}
          >
            <img src={uri} alt={title} style={IMAGE} />
          </button>
        </div>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
});
