import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatMoney } from '../../content/format';
import { space, Text, textScale } from '../../design-system';
import { payPerKm } from '../../services/offers/figures';
import { Stops } from './Stops';

const ROUTE_MIN_WIDTH = 120;

export const formatPayPerKm = (offer) =>
  t('offers.perKm', { amount: formatMoney(payPerKm(offer), offer.currency) });

/** The head of a list card. With large text, the pay drops under the route. */
export function RouteAndPay({ offer }) {
  return (
    <View style={styles.row}>
      <Stops offer={offer} style={[styles.stops, { flexBasis: ROUTE_MIN_WIDTH * textScale() }]} />
      <View style={styles.pay}>
        <Text variant="cardTitle">{formatMoney(offer.payAmount, offer.currency)}</Text>
        <Text variant="label" color="link">
          {formatPayPerKm(offer)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stops: { flexGrow: 1, flexShrink: 1 },
  pay: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
