import { describeTerms } from '@freight/domain/terms/describe';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatMoney } from '../../content/format';
import { deliveryLine, pickupLine } from '../../content/terms';
import { Text, tones } from '../../design-system';
import { DetailRow, RowsCard } from '../base';
import { PaymentTerms } from './PaymentTerms';
import { formatPayPerKm } from './RouteAndPay';
import { Stops } from './Stops';

// The terms that a detail screen gives a place of their own. Any other gets a row in `CargoCard`.
const PLACED = [
  ...['payAmount', 'distanceKm'],
  ...['originCity', 'destCity', 'pickupSite', 'deliverySite'],
  ...['pickupFrom', 'pickupTo', 'deliveryBy'],
  ...['cargoType', 'weightKg', 'cargoDescription'],
  ...['shipperName', 'shipperType', 'shipperPhone'],
];

const GROUP_ICONS = {
  route: MapPin,
  times: Clock,
  cargo: Truck,
  pay: Banknote,
  payment: Banknote,
  references: FileText,
};

export function Pay({ offer }) {
  return (
    <View>
      <Text variant="figure">{formatMoney(offer.payAmount, offer.currency)}</Text>
      <Text color="secondaryText">
        {`${currentFormat().loadedDistance(offer)} · `}
        <Text weight="medium" color="link">
          {formatPayPerKm(offer)}
        </Text>
      </Text>
      {offer.road && (
        <Text variant="caption" color="secondaryText">
          {t('offers.driving', { time: currentFormat().drivingTime(offer.road.drivingMinutes) })}
        </Text>
      )}
      {offer.road === null && (
        <Text variant="caption" color={tones.warning.text}>
          {t('offers.noRoad')}
        </Text>
      )}
      <PaymentTerms offer={offer} />
    </View>
  );
}

export const Schedule = ({ offer }) => (
  <Stops offer={offer} originNote={pickupLine(offer)} destinationNote={deliveryLine(offer)} />
);

/** The shipper is named only once the offer has become a service. Children are further rows. */
export function CargoCard({ offer, except = [], children }) {
  const format = currentFormat();
  const shipperType = format.label('shipperType', offer.shipperType);
  return (
    <RowsCard>
      <DetailRow
        icon={Package}
        label={format.term('cargoType')}
        value={`${offer.cargoType} · ${format.weight(offer.weightKg)}`}
        note={offer.cargoDescription}
      />
      {describeTerms(offer, format, { except: [...PLACED, ...except] }).map(
        ({ name, group, label, text }) => (
          <DetailRow key={name} icon={GROUP_ICONS[group] ?? Building} label={label} value={text} />
        ),
      )}
      <DetailRow
        icon={offer.shipperType === 'company' ? Building : UserRound}
        label={format.term('shipperName')}
        value={offer.shipperName ?? shipperType}
        note={offer.shipperName && shipperType}
      />
      {children}
    </RowsCard>
  );
}
