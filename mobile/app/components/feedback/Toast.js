import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarText, colors, Icon, radius, shadows, sizes, space, Text } from '../../design-system';
import { Touchable } from '../base/Touchable';
import { sharedValue, useSharedValue } from './sharedValue';

const GLANCE_MS = 3500;
const READ_MS = 7000;
const HEADER_HEIGHT = sizes.target + space.xs;

const current = sharedValue(null);
let timer;

export function dismissToast() {
  clearTimeout(timer);
  current.update(() => null);
}

/** A passing message. Options: `tone` ('success' or 'error'), `icon`, `title`, `onPress`. */
export function toast(message, { tone = 'success', ...options } = {}) {
  clearTimeout(timer);
  current.update(() => ({ message, tone, ...options }));
  timer = setTimeout(dismissToast, tone === 'error' || options.onPress ? READ_MS : GLANCE_MS);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Sits under the header, so that it covers neither Back nor a screen's main button. */
export function ToastOutlet() {
  const shown = useSharedValue(current);
  const { top } = useSafeAreaInsets();
  if (!shown) return null;
  const {
    message,
    title,
    tone,
    onPress,
    icon = tone === 'error' ? CircleAlert : CircleCheck,
  } = shown;
  const content = (
    <BarText>
      <Icon icon={icon} color="onStrong" />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="strong" color="onStrong">
            {title}
          </Text>
        )}
        <Text color="onStrong" numberOfLines={6}>
          {message}
        </Text>
      </View>
    </BarText>
  );
  const look = [styles.toast, tone === 'error' && styles.error];
  const open = () => {
    dismissToast();
    onPress();
  };
  return (
    <View role="status" style={[styles.outlet, { top: top + HEADER_HEIGHT }]}>
      {onPress ? (
        <Touchable style={look} onPress={open}>
          {content}
        </Touchable>
      ) : (
        <View style={[look, styles.untouchable]}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.column - space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.ownBubble,
  },
  error: { backgroundColor: colors.errorText },
  untouchable: { pointerEvents: 'none' },
  texts: { flex: 1 },
});
