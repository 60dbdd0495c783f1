import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatMoney } from '../../content/format';
import { space, Text, textScale } from '../../design-system';
import { payPerKm } from '../../services/features/offers/figures';
import { Stops } from './Stops';

const ROUTE_MIN_WIDTH = 120;
const LETTER_WIDTH = 10.5;

// A phone would sooner break "Barrancabermeja" than move the pay.
function routeWidth({ originCity, destCity }) {
  const letters = Math.max(...`${originCity} ${destCity}`.split(' ').map((word) => word.length));
  return Math.max(ROUTE_MIN_WIDTH, space.lg + letters * LETTER_WIDTH) * textScale();
}

export const formatPayPerKm = (offer) =>
  t('offers.perKm', { amount: formatMoney(payPerKm(offer), offer.currency) });

const formatNetPerKm = (offer) =>
  t('offers.netPerKm', { amount: formatMoney(payPerKm(offer, offer.emptyKm), offer.currency) });

/** The head of a list card. With large text or a long name, the pay drops under the route. */
export function RouteAndPay({ offer, showsNet }) {
  return (
    <View style={styles.row}>
      <Stops offer={offer} style={[styles.stops, { flexBasis: routeWidth(offer) }]} />
      <View style={styles.pay}>
        <Text variant="cardTitle">{formatMoney(offer.payAmount, offer.currency)}</Text>
        <Text variant="label" color="link">
          {showsNet && offer.emptyKm != null ? formatNetPerKm(offer) : formatPayPerKm(offer)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {currentFormat().load(offer)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stops: { flexGrow: 1, flexShrink: 1 },
  pay: { marginLeft: 'auto', alignItems: 'flex-end' },
});
