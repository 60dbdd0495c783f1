import Building from 'lucide-react-native/icons/building-2';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { t } from '../../content';
import { formatDistance, formatMoney, formatWeight } from '../../content/format';
import { deliveryLine, pickupLine } from '../../content/terms';
import { Text } from '../../design-system';
import { DetailRow, RowsCard } from '../base';
import { formatPayPerKm } from './RouteAndPay';
import { Stops } from './Stops';

export function Pay({ offer }) {
  return (
    <View>
      <Text variant="figure">{formatMoney(offer.payAmount, offer.currency)}</Text>
      <Text color="secondaryText">
        {`${formatDistance(offer.distanceKm)} · `}
        <Text weight="medium" color="link">
          {formatPayPerKm(offer)}
        </Text>
      </Text>
    </View>
  );
}

export const Schedule = ({ offer }) => (
  <Stops offer={offer} originNote={pickupLine(offer)} destinationNote={deliveryLine(offer)} />
);

/** The shipper is named only once the offer has become a service. Children are further rows. */
export function CargoCard({ offer, children }) {
  const shipperType = t(`labels.shipperType.${offer.shipperType}`);
  return (
    <RowsCard>
      <DetailRow
        icon={Package}
        label={t('offers.cargo')}
        value={`${offer.cargoType} · ${formatWeight(offer.weightKg)}`}
        note={offer.cargoDescription}
      />
      <DetailRow
        icon={Truck}
        label={t('offers.bodyType')}
        value={t(`labels.bodyType.${offer.requiredBodyType}`)}
      />
      <DetailRow
        icon={offer.shipperType === 'company' ? Building : UserRound}
        label={t('offers.terms.shipperName')}
        value={offer.shipperName ?? shipperType}
        note={offer.shipperName && shipperType}
      />
      {children}
    </RowsCard>
  );
}
