import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { colors, radius, space, useReducedMotion } from '../../design-system';
import { Card, Divider } from '../base/Card';

export function Bone({ width = '100%', height = 14, round = radius.input }) {
  return (
    <View style={{ width, height, borderRadius: round, backgroundColor: colors.cardBorder }} />
  );
}

/** Pulses its Bones, and reads as one "Loading". */
export function Skeleton({ children }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

/** Stands in for a list of cards. */
export function SkeletonCards({ count = 3 }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Bone width={104} height={26} />
          <View style={styles.row}>
            <Bone width={40} height={40} />
            <View style={styles.lines}>
              <Bone width="70%" />
              <Bone width="45%" height={12} />
            </View>
          </View>
          <Divider />
          <Bone width="60%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lines: { flex: 1, gap: space.xs },
});
