import Calendar from 'lucide-react-native/icons/calendar';
import Truck from 'lucide-react-native/icons/truck';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatDistance, formatWeight, formatWindow } from '../../content/format';
import { isTextLarge, space, Text } from '../../design-system';
import { Card, Divider, Fact } from '../base';
import { RouteAndPay } from './RouteAndPay';

function Line({ aside, ...fact }) {
  return (
    <View style={!isTextLarge() && styles.line}>
      <Fact {...fact} />
      {Boolean(aside) && (
        <Text
          variant="caption"
          color="secondaryText"
          style={isTextLarge() ? styles.under : styles.aside}
        >
          {aside}
        </Text>
      )}
    </View>
  );
}

/** `away` says how far the pickup is. A new `today` redraws the words for near days. */
export const OfferCard = memo(function OfferCard({ offer, away, onOpen }) {
  const body = t(`labels.bodyType.${offer.requiredBodyType}`);
  return (
    <Card testID={`offer-${offer.id}`} onPress={() => onOpen(offer.id)}>
      <RouteAndPay offer={offer} />
      <Divider />
      <View style={styles.lines}>
        <Line icon={Calendar} color="text" aside={formatDistance(offer.distanceKm)}>
          {formatWindow(offer.pickupFrom, offer.pickupTo)}
        </Line>
        <Line icon={Truck} aside={away}>
          {[body, formatWeight(offer.weightKg), offer.cargoType].join(' · ')}
        </Line>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  aside: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
  under: { paddingLeft: space.lg },
});
