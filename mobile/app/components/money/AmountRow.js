import { StyleSheet, View } from 'react-native';
import { space, Text } from '../../design-system';

/** A name and its amount, which drops under it when they do not fit. `color` is a chart's key. */
export function AmountRow({ name, figure, color, isStrong, isStruck, style }) {
  const ink = isStruck ? 'secondaryText' : 'text';
  return (
    <View style={[styles.row, style]}>
      {color && <View style={[styles.key, { backgroundColor: color }]} />}
      <Text variant={isStrong ? 'strong' : 'body'} color={ink} style={styles.name}>
        {name}
      </Text>
      <Text
        weight={isStrong ? 'semibold' : 'medium'}
        color={ink}
        style={[styles.figure, isStruck && styles.struck]}
      >
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  key: { width: 12, height: 12, borderRadius: 4 },
  name: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
});
