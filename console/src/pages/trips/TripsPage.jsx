import { isActive } from '@freight/domain/tripFlow';
import { Truck } from 'lucide-react';
import { Link } from 'wouter';
import { Chip, StatusChip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { SearchBox, Tabs } from '../../components/Filters';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { usePagedList } from '../../hooks/usePagedList';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { routeOf } from '../offers/routeOf';
import { PositionAge } from './PositionAge';
import { TruckMap } from './TruckMap';

const WHEN_EMPTY = {
  active: 'A service appears here when a driver accepts an offer.',
  flagged: 'Mocked positions, and proof that came after a cancellation, are listed here.',
  history: 'Delivered and cancelled services are kept here.',
};

const columnsFor = (format) => [
  {
    title: 'Truck',
    cell: (row) => (
      <TwoLines detail={row.driver.fullName}>
        <Link href={`/trips/${row.id}`}>{row.plate}</Link>
      </TwoLines>
    ),
  },
  {
    title: 'Route',
    cell: ({ status, offer, endedAt }) => (
      <TwoLines
        detail={
          isActive(status)
            ? `Deliver by ${format.time(offer.deliveryBy)}`
            : `Ended ${format.time(endedAt)}`
        }
      >
        {routeOf(offer)}
      </TwoLines>
    ),
  },
  { title: 'Status', cell: (row) => <StatusChip status={row.status} /> },
  {
    title: 'Tracking',
    cell: (row) => (
      <div className="chips">
        <PositionAge row={row} />
        {row.hasMockedPositions && <Chip tone="error">Mocked positions</Chip>}
        {row.hasLateProof && <Chip tone="warning">Proof after cancellation</Chip>}
      </div>
    ),
  },
];

export function TripsPage() {
  const { format } = useConsole();
  const [filters, setFilter] = useUrlFilters({ section: 'active', search: '' });
  const isLive = filters.section === 'active';
  const list = usePagedList('/ops/services', filters, isLive ? POLLED : {});

  return (
    <Page title="Trips">
      <div className="toolbar">
        <Tabs
          label="Section"
          options={Object.keys(WHEN_EMPTY)}
          value={filters.section}
          onChange={(section) => setFilter('section', section)}
        />
        <SearchBox
          label="Plate or driver"
          value={filters.search}
          onSearch={(search) => setFilter('search', search)}
        />
      </div>
      <div className={isLive ? 'trips' : undefined}>
        <div className="stack">
          <Paged
            list={list}
            empty={
              <Empty icon={Truck} title="No services">
                {filters.search
                  ? 'Try another plate or name, or another tab.'
                  : WHEN_EMPTY[filters.section]}
              </Empty>
            }
          >
            {(rows) => <Table label="Services" columns={columnsFor(format)} rows={rows} />}
          </Paged>
        </div>
        {isLive && <TruckMap />}
      </div>
    </Page>
  );
}
