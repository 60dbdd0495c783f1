import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../design-system';
import { Header } from '../base';

/** The full-screen frame of a capture step: the picture above, its controls under the thumb. */
export function Stage({ title, subtitle, onBack, action, dark = true, controls, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { paddingBottom: bottom }]}>
      <Header title={title} subtitle={subtitle} onBack={onBack} action={action} />
      <View style={[styles.picture, dark && styles.dark]}>{children}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, width: '100%', maxWidth: sizes.column, backgroundColor: colors.card },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  dark: { backgroundColor: colors.ownBubble },
  controls: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
});
