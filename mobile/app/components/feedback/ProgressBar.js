import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../design-system';
import { Gradient } from '../base/Gradient';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Gradient colors={colors.decoration} style={{ width: `${percent}%`, height: '100%' }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.cardBorder,
  },
});
