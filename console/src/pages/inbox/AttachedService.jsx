import { termField } from '@freight/domain/terms/fields';
import useSWR from 'swr';
import { Link } from 'wouter';
import { StatusChip } from '../../components/Chip';
import { Loadable } from '../../components/Loadable';
import { Facts, PhoneLink } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { loadName } from '../offers/routeOf';
import { termFacts } from '../offers/termFacts';
import { texts } from './texts';

const SUMMARY = ['cargoType', 'weightKg', 'deliveryBy', 'payAmount', 'shipperName'].map(termField);

export function AttachedService({ id }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const query = useSWR(`/services/${id}`);
  return (
    <section className="card stack attached" aria-label={t('attached')}>
      <Loadable query={query}>
        {({ status, offer, vehicle }) => (
          <>
            <div>
              <StatusChip status={status} />
            </div>
            <h2>{loadName(offer, format)}</h2>
            <Facts
              facts={{
                [t('truck')]: vehicle.plate,
                ...termFacts(offer, format, { fields: SUMMARY }),
                [format.term('shipperPhone')]: offer.shipperPhone && (
                  <PhoneLink phone={offer.shipperPhone} />
                ),
              }}
            />
            <Link href={`/trips/${id}`} className="button">
              {t('openService')}
            </Link>
          </>
        )}
      </Loadable>
    </section>
  );
}
