import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { space } from '../../design-system';
import { turnFrame, WHOLE } from '../../device/photos/geometry';
import { Button, IconButton } from '../base';
import { Notice } from '../feedback';
import { ReceiptButton } from '../receipt/ReceiptFields';
import { CropArea } from './CropArea';
import { Stage } from './Stage';

const UNEDITED = { frame: WHOLE, turns: 0 };

/** Starts with the whole photo, so that one tap is enough. `onUse` gets `{frame, turns}`. */
export function CropStep({ photo, fields, saving, error, onUse, onRetake, onBack }) {
  const [edit, setEdit] = useState(UNEDITED);
  const rotate = () =>
    setEdit(({ frame, turns }) => ({ frame: turnFrame(frame), turns: (turns + 1) % 4 }));

  const tool = { compact: true, variant: 'secondary', disabled: saving, style: styles.tool };
  const controls = (
    <>
      {error && <Notice tone="error" icon={CircleAlert} message={error} />}
      <View style={styles.tools}>
        <Button {...tool} icon={Camera} title={t('photos.crop.retake')} onPress={onRetake} />
        <Button {...tool} icon={RotateCw} title={t('photos.crop.rotate')} onPress={rotate} />
      </View>
      {fields && <ReceiptButton {...fields} disabled={saving} />}
      <Button title={t('photos.crop.use')} busy={saving} onPress={() => onUse(edit)} />
    </>
  );
  const reset = edit !== UNEDITED && (
    <IconButton icon={Undo} label={t('photos.crop.reset')} onPress={() => setEdit(UNEDITED)} />
  );
  return (
    <Stage
      title={t('photos.crop.title')}
      subtitle={t('photos.crop.help')}
      onBack={onBack}
      action={reset}
      controls={controls}
    >
      <CropArea photo={photo} {...edit} onChange={(frame) => setEdit({ ...edit, frame })} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tool: { flexGrow: 1, minWidth: '45%' },
});
