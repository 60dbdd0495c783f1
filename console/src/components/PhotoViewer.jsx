import { RotateCcw, RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useState } from 'react';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';
import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { texts } from './texts';

const FILL = { width: '100%', height: '100%' };

/** The wheel, a pinch, a double-click and the buttons zoom. Dragging or the arrow keys move it. */
export function PhotoViewer({ url, title, fileName }) {
  const t = useTexts(texts);
  const [degrees, setDegrees] = useState(0);
  return (
    <TransformWrapper doubleClick={{ mode: 'toggle' }} keyboard={{ disabled: false }}>
      {({ zoomIn, zoomOut, resetTransform }) => {
        const turnBy = (angle) => () => {
          setDegrees(degrees + angle);
          resetTransform(0);
        };
        return (
          <div className="stack">
            <div className="viewer">
              <TransformComponent wrapperStyle={FILL} contentStyle={FILL}>
                <img
                  src={url}
                  alt={title}
                  className={degrees % 180 ? 'sideways' : undefined}
                  style={{ rotate: `${degrees}deg` }}
                />
              </TransformComponent>
            </div>
            <div className="spread">
              <div className="row">
                <Button icon={ZoomOut} aria-label={t('zoomOut')} onClick={() => zoomOut()} />
                <Button icon={ZoomIn} aria-label={t('zoomIn')} onClick={() => zoomIn()} />
                <Button icon={RotateCcw} aria-label={t('rotateLeft')} onClick={turnBy(-90)} />
                <Button icon={RotateCw} aria-label={t('rotateRight')} onClick={turnBy(90)} />
              </div>
              <a href={url} download={fileName}>
                {t('download')}
              </a>
            </div>
          </div>
        );
      }}
    </TransformWrapper>
  );
}
