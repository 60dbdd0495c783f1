import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { failAs, PhotoProblem } from './problems';

export const hasTorch = true;

/** The back camera, after asking for it. `ref.current.shoot()` resolves to a picture's address. */
export function Viewfinder({ ref, torch, onReady, onProblem }) {
  const camera = useRef(null);
  const [allowed, setAllowed] = useState(false);
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    let isShown = true;
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) =>
        isShown && (granted ? setAllowed(true) : report(new PhotoProblem('cameraDenied'))),
      (error) => isShown && report(new PhotoProblem('cameraFailed', error)),
    );
    return () => {
      isShown = false;
    };
  }, []);

  useImperativeHandle(ref, () => ({
    shoot: () =>
      camera.current
        .takePictureAsync({ quality: 0.92 })
        .then((picture) => picture.uri)
        .catch(failAs('cameraFailed')),
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={(error) => onProblem(new PhotoProblem('cameraFailed', error))}
    />
  );
}
