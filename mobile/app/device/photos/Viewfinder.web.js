import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { PhotoProblem } from './problems';

export const hasTorch = false;

const BACK_CAMERA = { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } };
const STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

async function grabFrame(video) {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
  canvas.getContext('2d').drawImage(video, 0, 0);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.95));
  if (!blob) throw new PhotoProblem('cameraFailed');
  return URL.createObjectURL(blob);
}

export function Viewfinder({ ref, onReady, onProblem }) {
  const video = useRef(null);
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    let isShown = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
    opening.then(
      (stream) => {
        if (isShown) video.current.srcObject = stream;
      },
      (error) => {
        const code = error.name === 'NotAllowedError' ? 'cameraDenied' : 'cameraFailed';
        if (isShown) report(new PhotoProblem(code, error));
      },
    );
    return () => {
      isShown = false;
      opening.then(stop, () => {});
    };
  }, []);

  useImperativeHandle(ref, () => ({ shoot: () => grabFrame(video.current) }));

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={STYLE} onPlaying={onReady} />
  );
}
