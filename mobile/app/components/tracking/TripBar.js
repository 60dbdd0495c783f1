import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { BarText, radius, shadows, space, tones } from '../../design-system';
import { Card, Fact } from '../base';
import { TrackFigures } from './TrackFigures';

/** The running trip, above the tabs. `warning` says why it is not being tracked. */
export function TripBar({ figures, warning, onPress }) {
  const spoken = Object.entries(figures).map(([name, value]) => `${value} ${name}`);
  const label = [t('tracking.openTrip'), warning, ...spoken].filter(Boolean).join('. ');
  const dot = { backgroundColor: tones[warning ? 'error' : 'success'].text };
  return (
    <Card label={label} onPress={onPress} style={styles.bar}>
      <BarText>
        {Boolean(warning) && (
          <Fact icon={TriangleAlert} color="errorText">
            {warning}
          </Fact>
        )}
        <View style={styles.row}>
          <View style={[styles.dot, dot]} />
          <TrackFigures inBar figures={figures} style={styles.figures} />
        </View>
      </BarText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.floating,
    gap: space.xxs,
    margin: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  figures: { flex: 1 },
});
