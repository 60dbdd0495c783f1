import { isActive } from '@freight/domain/tripFlow';
import { TRIP_ORDER } from '@freight/domain/vocabulary';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatMoney } from '../../content/format';
import { colors, radius, space, Text } from '../../design-system';
import { Card, Divider, StatusChip } from '../base';
import { Schedule } from '../offers/Terms';

function Progress({ status }) {
  const done = TRIP_ORDER.indexOf(status) + 1;
  return (
    <View
      accessible
      role="img"
      aria-label={t('trips.progress', { done, total: TRIP_ORDER.length })}
      style={styles.progress}
    >
      {TRIP_ORDER.map((step, index) => (
        <View key={step} style={[styles.segment, index < done && styles.reached]} />
      ))}
    </View>
  );
}

/** Where the trip stands. Children, its next stop, take the place of its two ends. */
export function TripSummary({ trip: { status, offer }, children }) {
  return (
    <Card testID="service-summary">
      <View style={styles.top}>
        <StatusChip status={status} />
        <Text variant="heading">{formatMoney(offer.payAmount, offer.currency)}</Text>
      </View>
      {isActive(status) ? <Progress status={status} /> : <Divider />}
      {children || <Schedule offer={offer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  progress: { flexDirection: 'row', gap: space.xxs, marginBottom: space.xxs },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.cardBorder },
  reached: { backgroundColor: colors.decoration[0] },
});
