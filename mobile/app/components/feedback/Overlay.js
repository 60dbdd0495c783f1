import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, motion, useReducedMotion } from '../../design-system';
import { KeyboardFrame } from '../base/KeyboardFrame';
import Modal from './Modal';
import { sharedValue, useSharedValue } from './sharedValue';
import { ToastOutlet } from './Toast';

// iOS cannot present two sibling modals, so they take turns: the newest goes on once the one
// before it has left the screen. One that is opened from inside another needs no turn.
const stage = sharedValue({ waiting: [], presented: null });
const InsideOverlay = createContext(false);

const leaveStage = (id) =>
  stage.update((now) => (now.presented === id ? { ...now, presented: null } : now));

export const useOverlayPresented = () => useSharedValue(stage).presented !== null;

function useTurn(id, wanted) {
  const { waiting, presented } = useSharedValue(stage);
  useEffect(() => {
    if (!wanted) return undefined;
    stage.update((now) => ({ ...now, waiting: [...now.waiting, id] }));
    return () =>
      stage.update((now) => ({ ...now, waiting: now.waiting.filter((other) => other !== id) }));
  }, [id, wanted]);
  useEffect(() => () => leaveStage(id), [id]);
  return wanted && waiting.at(-1) === id && (presented ?? id) === id;
}

function StagedModal({ visible, label, placement, onClose, onHidden, children }) {
  const id = useId();
  const nested = useContext(InsideOverlay);
  const hasTurn = useTurn(id, visible && !nested);
  const { width, height } = useWindowDimensions();
  const duration = useReducedMotion() ? 1 : motion.normal;
  const slides = placement === 'bottom';
  return (
    <Modal
      isVisible={nested ? visible : hasTurn}
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      deviceWidth={width}
      // Android's window height leaves out the system bars, which the scrim must cover too.
      deviceHeight={height * 1.5}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      style={styles.modal}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={() => nested || stage.update((now) => ({ ...now, presented: id }))}
      onModalHide={() => {
        leaveStage(id);
        if (!visible) onHidden?.();
      }}
    >
      <InsideOverlay value>
        <KeyboardFrame style={[styles.frame, { justifyContent: slides ? 'flex-end' : 'center' }]}>
          {children}
        </KeyboardFrame>
        <ToastOutlet />
      </InsideOverlay>
    </Modal>
  );
}

/** The app's only use of react-native-modal. `onHidden` runs once it has left the screen. */
export function Overlay(props) {
  // A screen holds many sheets and dialogs, and should not pay for those that never open.
  const [wasOpened, setWasOpened] = useState(false);
  if (props.visible && !wasOpened) setWasOpened(true);
  return wasOpened && <StagedModal {...props} />;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { alignItems: 'center', pointerEvents: 'box-none' },
});
