import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { failAs, PhotoProblem } from './problems';

export const hasTorch = true;

// Android would shoot at the sensor's full size, and each step decodes that into memory. It takes
// the nearest size below this one.
const PICTURE_SIZE = Platform.select({ android: '3264x2448' });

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
      pictureSize={PICTURE_SIZE}
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={(error) => onProblem(new PhotoProblem('cameraFailed', error))}
    />
  );
}
