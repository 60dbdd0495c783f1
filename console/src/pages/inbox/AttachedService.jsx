import useSWR from 'swr';
import { Link } from 'wouter';
import { StatusChip } from '../../components/Chip';
import { Loadable } from '../../components/Loadable';
import { Facts, PhoneLink } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { routeOf } from '../offers/routeOf';

export function AttachedService({ id }) {
  const { format } = useConsole();
  const query = useSWR(`/services/${id}`);
  return (
    <section className="card stack attached" aria-label="Attached service">
      <Loadable query={query}>
        {({ status, offer, vehicle }) => (
          <>
            <div>
              <StatusChip status={status} />
            </div>
            <h2>{routeOf(offer)}</h2>
            <Facts
              facts={{
                Truck: vehicle.plate,
                Cargo: `${offer.cargoType}, ${format.kg(offer.weightKg)}`,
                'Deliver by': format.time(offer.deliveryBy),
                Pay: format.money(offer.payAmount, offer.currency),
                Shipper: offer.shipperName,
                'Shipper phone': offer.shipperPhone && <PhoneLink phone={offer.shipperPhone} />,
              }}
            />
            <Link href={`/trips/${id}`} className="button">
              Open service
            </Link>
          </>
        )}
      </Loadable>
    </section>
  );
}
