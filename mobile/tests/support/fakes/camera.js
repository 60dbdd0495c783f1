import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { testCard } from '../../../../tests/support/pictures';
import { hardware } from '../hardware';

export const Camera = {
  requestCameraPermissionsAsync: async () => ({ granted: hardware.cameraAllowed }),
};

async function takePictureAsync() {
  const uri = `file:///cache/Camera/${randomUUID()}.jpg`;
  hardware.files.set(uri, testCard());
  return { uri };
}

export function CameraView({ ref, onCameraReady, ...props }) {
  const ready = useEffectEvent(onCameraReady);
  useEffect(() => ready(), []);
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  return <View testID="camera" {...props} />;
}
