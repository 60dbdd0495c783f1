import { Link } from 'wouter';
import { TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { routeOf } from './routeOf';
import { texts } from './texts';

/** The columns of a `Table` of offers, which need not be published yet. */
export function useOfferColumns() {
  const t = useTexts(texts);
  const { format } = useConsole();
  return [
    {
      title: t('groups.route'),
      cell: (offer) => (
        <TwoLines
          detail={[format.load(offer), format.loadedDistance(offer)].filter(Boolean).join(' · ')}
        >
          {offer.id ? <Link href={`/offers/${offer.id}`}>{routeOf(offer)}</Link> : routeOf(offer)}
        </TwoLines>
      ),
    },
    {
      title: format.term('cargoType'),
      cell: (offer) => (
        <TwoLines
          detail={`${format.weight(offer.weightKg)} · ${format.label('bodyType', offer.requiredBodyType)}`}
        >
          {offer.cargoType}
        </TwoLines>
      ),
    },
    {
      title: t('pickup'),
      cell: ({ pickupFrom, pickupTo }) => (
        <TwoLines detail={format.hoursOf(pickupFrom, pickupTo)}>
          <span className="unbroken">{format.day(pickupFrom)}</span>
        </TwoLines>
      ),
    },
    { title: format.term('shipperName'), cell: (offer) => offer.shipperName },
    {
      title: format.term('payAmount'),
      alignsRight: true,
      cell: (offer) => format.money(offer.payAmount, offer.currency),
    },
  ];
}
