import { OFFER_STATUSES } from '@freight/domain/vocabulary';
import { Package, Plus } from 'lucide-react';
import { Link } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { StatusChip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { SearchBox, Tabs } from '../../components/Filters';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { labelOf } from '../../labels';
import { routeOf } from './routeOf';

const columnsFor = (format) => [
  {
    title: 'Route',
    cell: (offer) => (
      <TwoLines detail={format.km(offer.distanceKm)}>
        <Link href={`/offers/${offer.id}`}>{routeOf(offer)}</Link>
      </TwoLines>
    ),
  },
  {
    title: 'Cargo',
    cell: (offer) => (
      <TwoLines detail={`${format.kg(offer.weightKg)} · ${labelOf(offer.requiredBodyType)}`}>
        {offer.cargoType}
      </TwoLines>
    ),
  },
  {
    title: 'Pickup',
    cell: (offer) => (
      <TwoLines detail={<span className="unbroken">until {format.time(offer.pickupTo)}</span>}>
        {format.time(offer.pickupFrom)}
      </TwoLines>
    ),
  },
  { title: 'Shipper', cell: (offer) => offer.shipperName },
  {
    title: 'Pay',
    alignsRight: true,
    cell: (offer) => format.money(offer.payAmount, offer.currency),
  },
  {
    title: 'Status',
    cell: (offer) => (
      <div className="row">
        <StatusChip status={offer.isExpired ? 'expired' : offer.status} />
        {offer.serviceId && <Link href={`/trips/${offer.serviceId}`}>Service</Link>}
      </div>
    ),
  },
];

export function OffersPage() {
  const { format } = useConsole();
  const [filters, setFilter] = useUrlFilters({ status: 'open', search: '' });
  const list = usePagedList('/ops/offers', filters);
  const done = useHistoryState()?.done;

  return (
    <Page
      title="Offers"
      actions={
        <Link href="/offers/new" className="button main">
          <Plus size={18} />
          New offer
        </Link>
      }
    >
      {done && <Notice tone="success">{done}</Notice>}
      <div className="toolbar">
        <Tabs
          label="Status"
          options={[...OFFER_STATUSES, 'expired']}
          value={filters.status}
          onChange={(status) => setFilter('status', status)}
        />
        <SearchBox
          label="Town or shipper"
          value={filters.search}
          onSearch={(search) => setFilter('search', search)}
        />
      </div>
      <Paged
        list={list}
        empty={
          <Empty icon={Package} title={`No ${filters.status} offers`}>
            {filters.search
              ? 'Try another name, or empty the search box.'
              : 'Choose New offer to publish a shipper’s request.'}
          </Empty>
        }
      >
        {(offers) => <Table label="Offers" columns={columnsFor(format)} rows={offers} />}
      </Paged>
    </Page>
  );
}
