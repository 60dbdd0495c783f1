import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { BarText, colors, radius, space, Text } from '../../design-system';
import { Button } from '../base';
import { Notice } from '../feedback';
import { SignaturePad } from './SignaturePad';
import { Stage } from './Stage';

export function SignatureStep({ saving, error, onBegin, onSigned, onBack }) {
  const pad = useRef(null);
  const [flaw, setFlaw] = useState(null);
  const problem = flaw ? t(`photos.signature.${flaw}`) : error;

  function begin() {
    setFlaw(null);
    onBegin();
  }

  function askAgain(found) {
    pad.current.clear();
    setFlaw(found);
  }

  const controls = (
    <>
      <Button
        compact
        variant="secondary"
        icon={Eraser}
        title={t('photos.signature.clear')}
        disabled={saving}
        onPress={() => pad.current.clear()}
      />
      <Button
        title={t('photos.signature.use')}
        busy={saving}
        onPress={() => pad.current.submit()}
      />
    </>
  );
  return (
    <Stage dark={false} title={t('photos.signature.title')} onBack={onBack} controls={controls}>
      <View style={styles.content}>
        <BarText>
          <Text color="secondaryText">{t('photos.signature.help')}</Text>
        </BarText>
        <View role="img" aria-label={t('photos.signature.pad')} style={styles.paper}>
          <SignaturePad ref={pad} onBegin={begin} onProblem={askAgain} onSigned={onSigned} />
          <View style={styles.line} />
        </View>
        {/* Laid over the page, so that the paper never moves under the pen. */}
        {problem && (
          <Notice tone="error" icon={CircleAlert} message={problem} style={styles.problem} />
        )}
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.sm, padding: space.md },
  paper: {
    flex: 1,
    maxHeight: 360,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  line: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: '25%',
    height: 1,
    backgroundColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  problem: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
});
