import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatAge, formatDistance, formatNumber } from '../../content/format';
import { colors, isTextLarge, space, Text } from '../../design-system';

/** The three figures of a driver's own tracking. */
export const ownFigures = ({ distanceKm, lastFixAt, waiting }, now) => ({
  [t('tracking.driven')]: formatDistance(distanceKm),
  [t('tracking.lastFix')]: lastFixAt ? formatAge(lastFixAt, now) : t('tracking.noFix'),
  [t('tracking.waiting')]: formatNumber(waiting),
});

/**
 * Values over their labels, side by side, or stacked when the text is large. `figures` maps each
 * label to its value. `inBar` keeps them on one row.
 */
export function TrackFigures({ figures, inBar, style }) {
  const isRow = inBar || !isTextLarge();
  const align = isRow ? 'center' : 'left';
  return (
    <View style={[isRow ? styles.row : styles.stack, style]}>
      {Object.entries(figures).map(([label, value], index) => (
        <View
          key={label}
          style={isRow && [styles.figure, index > 0 && styles.ruled, index === 1 && styles.long]}
        >
          <Text align={align} variant="strong" color={index === 0 ? 'link' : 'text'}>
            {value}
          </Text>
          <Text align={align} variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stack: { gap: space.sm },
  figure: { flexGrow: 1, maxWidth: '36%', justifyContent: 'center', paddingHorizontal: space.xxs },
  long: { flexShrink: 1, maxWidth: '100%' },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
});
