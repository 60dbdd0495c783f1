import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../content';
import { BarText, colors, radius, space, Text } from '../../design-system';
import { Button } from '../base';
import { useKeyboardShown } from '../base/KeyboardFrame';
import { Notice } from '../feedback';
import { ReceiptFields } from '../receipt/ReceiptFields';
import { SignedFor } from '../receipt/SignedFor';
import { SignaturePad } from './SignaturePad';
import { Stage } from './Stage';

const PAPER_SHARE = 0.3;

/** The paper stays out of what scrolls, since a scroll view would take the pen's strokes for its own. */
export function SignatureStep({ signedFor, fields, saving, error, onBegin, onSigned, onBack }) {
  const pad = useRef(null);
  const [flaw, setFlaw] = useState(null);
  const problem = flaw ? t(`photos.signature.${flaw}`) : error;
  const isTyping = useKeyboardShown();
  // Fixed, so that no signature is ever cut by a smaller paper.
  const [height] = useState(Math.round(useWindowDimensions().height * PAPER_SHARE));

  function begin() {
    setFlaw(null);
    onBegin();
  }

  function askAgain(found) {
    pad.current.clear();
    setFlaw(found);
  }

  const controls = isTyping ? (
    <Button title={t('receipt.done')} onPress={Keyboard.dismiss} />
  ) : (
    <BarText>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={Eraser}
          title={t('photos.signature.clear')}
          disabled={saving}
          onPress={() => pad.current.clear()}
        />
        <Button
          title={t('photos.signature.use')}
          busy={saving}
          style={styles.use}
          onPress={() => pad.current.submit()}
        />
      </View>
    </BarText>
  );
  return (
    <Stage dark={false} title={t('photos.signature.title')} onBack={onBack} controls={controls}>
      <View style={styles.form}>
        <ScrollView
          persistentScrollbar
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <SignedFor offer={signedFor} />
          <ReceiptFields {...fields} />
        </ScrollView>
        {problem && (
          <Notice tone="error" icon={CircleAlert} message={problem} style={styles.problem} />
        )}
      </View>
      <View aria-hidden={isTyping} style={isTyping ? styles.folded : styles.desk}>
        <View role="img" aria-label={t('photos.signature.pad')} style={[styles.paper, { height }]}>
          <SignaturePad ref={pad} onBegin={begin} onProblem={askAgain} onSigned={onSigned} />
          <View style={styles.line}>
            <BarText>
              <Text variant="caption" color="secondaryText" align="center">
                {t('photos.signature.help')}
              </Text>
            </BarText>
          </View>
        </View>
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: space.sm, padding: space.md },
  problem: { marginHorizontal: space.md, marginBottom: space.xs },
  desk: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  folded: { height: 0, paddingHorizontal: space.md, overflow: 'hidden' },
  paper: {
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
    bottom: space.md,
    paddingTop: space.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  buttons: { flexDirection: 'row', gap: space.xs },
  use: { flex: 1 },
});
