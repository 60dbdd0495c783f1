import Calendar from 'lucide-react-native/icons/calendar';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatWeight, formatWindow } from '../../content/format';
import { space } from '../../design-system';
import { Card, Divider, Fact } from '../base';
import { RouteAndPay } from './RouteAndPay';

function kilometresOf(offer) {
  const format = currentFormat();
  const loaded = t('offers.loaded', { distance: format.loadedDistance(offer) });
  if (offer.emptyKm === undefined) return loaded;
  if (offer.emptyKm === null) return `${t('offers.noRoadToPickup')} · ${loaded}`;
  if (offer.emptyKm < 1) return `${t('offers.pickupNearby')} · ${loaded}`;
  return `${t('offers.empty', { distance: format.roughDistance(offer.emptyKm) })} · ${loaded}`;
}

/** A new `today` redraws the words for near days. */
export const OfferCard = memo(function OfferCard({ offer, showsNet, onOpen }) {
  const body = t(`labels.bodyType.${offer.requiredBodyType}`);
  return (
    <Card testID={`offer-${offer.id}`} onPress={() => onOpen(offer.id)}>
      <RouteAndPay offer={offer} showsNet={showsNet} />
      <Divider />
      <View style={styles.lines}>
        <Fact icon={Calendar} color="text">
          {formatWindow(offer.pickupFrom, offer.pickupTo)}
        </Fact>
        <Fact icon={Route}>{kilometresOf(offer)}</Fact>
        <Fact icon={Truck}>
          {[body, formatWeight(offer.weightKg), offer.cargoType].join(' · ')}
        </Fact>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  lines: { gap: space.xs },
});
