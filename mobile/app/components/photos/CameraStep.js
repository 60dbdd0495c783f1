import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { colors, Icon, radius, sizes } from '../../design-system';
import { hasTorch, Viewfinder } from '../../device/photos/Viewfinder';
import { Gradient, IconButton, Touchable } from '../base';
import { Stage } from './Stage';

const SHUTTER = 76;

export function CameraStep({ onShot, onProblem, onBack }) {
  const viewfinder = useRef(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);

  function shoot() {
    setReady(false);
    viewfinder.current.shoot().then(onShot, onProblem);
  }

  const controls = (
    <View style={styles.controls}>
      <View style={styles.side} />
      <Touchable label={t('photos.shoot')} disabled={!ready} style={styles.shutter} onPress={shoot}>
        <Gradient />
        {ready ? (
          <Icon icon={Camera} size={32} color="onStrong" />
        ) : (
          <ActivityIndicator aria-hidden color={colors.onStrong} />
        )}
      </Touchable>
      <View style={styles.side}>
        {hasTorch && (
          <IconButton
            variant="tonal"
            icon={torch ? FlashlightOff : Flashlight}
            label={t(torch ? 'photos.torchOff' : 'photos.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
    </View>
  );
  return (
    <Stage title={t('photos.camera')} onBack={onBack} controls={controls}>
      <Viewfinder
        ref={viewfinder}
        torch={torch}
        onReady={() => setReady(true)}
        onProblem={onProblem}
      />
    </Stage>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  side: { width: sizes.target },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});
