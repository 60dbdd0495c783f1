import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatAge, formatDistance, formatNumber } from '../../content/format';
import { colors, space, Text } from '../../design-system';

/** The three figures of a driver's own tracking. */
export const ownFigures = ({ distanceKm, lastFixAt, waiting }, now) => ({
  [t('tracking.driven')]: formatDistance(distanceKm),
  [t('tracking.lastFix')]: lastFixAt ? formatAge(lastFixAt, now) : t('tracking.noFix'),
  [t('tracking.waiting')]: formatNumber(waiting),
});

/** Values over their labels, side by side. `figures` maps each label to its value. */
export function TrackFigures({ figures, style }) {
  return (
    <View style={[styles.row, style]}>
      {Object.entries(figures).map(([label, value], index) => (
        <View
          key={label}
          style={[styles.figure, index > 0 && styles.ruled, index === 1 && styles.long]}
        >
          <Text variant="strong" align="center" color={index === 0 ? 'link' : 'text'}>
            {value}
          </Text>
          <Text variant="caption" align="center" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, maxWidth: '36%', justifyContent: 'center', paddingHorizontal: space.xxs },
  long: { flexShrink: 1, maxWidth: '100%' },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
});
