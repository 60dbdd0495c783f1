import Calendar from 'lucide-react-native/icons/calendar';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import { memo } from 'react';
import { t } from '../../content';
import { formatDistance, formatWeight, formatWindow } from '../../content/format';
import { Card, Divider, Fact, Facts } from '../base';
import { RouteAndPay } from './RouteAndPay';

/** `away` says how far the pickup is. A new `today` redraws the words for near days. */
export const OfferCard = memo(function OfferCard({ offer, away, onOpen }) {
  return (
    <Card testID={`offer-${offer.id}`} onPress={() => onOpen(offer.id)}>
      <RouteAndPay offer={offer} />
      <Divider />
      <Facts>
        <Fact icon={Calendar} color="text">
          {formatWindow(offer.pickupFrom, offer.pickupTo)}
        </Fact>
        <Fact icon={Route}>{formatDistance(offer.distanceKm)}</Fact>
        {Boolean(away) && <Fact icon={LocateFixed}>{away}</Fact>}
        <Fact icon={Truck}>
          {`${t(`labels.bodyType.${offer.requiredBodyType}`)} · ${formatWeight(offer.weightKg)}`}
        </Fact>
        <Fact icon={Package}>{offer.cargoType}</Fact>
      </Facts>
    </Card>
  );
});
