import { SERVICE_FILTERS } from '@freight/domain/schemas/serviceFilters';
import { isActive } from '@freight/domain/tripFlow';
import { ListFilter, Truck } from 'lucide-react';
import { useState } from 'react';
import useSWR from 'swr';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { SearchBox, Tabs } from '../../components/Filters';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { loadName } from '../offers/routeOf';
import { DownloadProofs } from '../proof/DownloadProofs';
import { ArrivalCell } from './arrival/Arrival';
import { ExportButton } from './filters/ExportButton';
import { NO_FILTERS, ServiceFilters } from './filters/ServiceFilters';
import { PositionAge } from './PositionAge';
import { Standing } from './Standing';
import { texts } from './texts';
import { TruckMap } from './TruckMap';

const SECTIONS = ['active', 'unsettled', 'flagged', 'history', 'all'];

const columnsFor = (t, format) => [
  {
    title: t('truck'),
    cell: (row) => (
      <TwoLines detail={row.driver.fullName}>
        <Link href={`/trips/${row.id}`}>{row.plate}</Link>
      </TwoLines>
    ),
  },
  {
    title: t('route'),
    cell: ({ status, offer, endedAt }) => (
      <TwoLines
        detail={
          isActive(status)
            ? t('deliverBy', { time: format.dateTime(offer.deliveryBy) })
            : t('ended', { time: format.dateTime(endedAt) })
        }
      >
        {loadName(offer, format)}
      </TwoLines>
    ),
  },
  {
    title: t('status'),
    cell: (row) => (
      <>
        <Standing row={row} />
        <ArrivalCell row={row} />
      </>
    ),
  },
  {
    title: t('tracking'),
    cell: (row) => (
      <div className="chips">
        <PositionAge row={row} />
        {row.hasMockedPositions && <Chip tone="error">{t('mocked')}</Chip>}
        {row.hasLateProof && <Chip tone="warning">{t('lateProof')}</Chip>}
      </div>
    ),
  },
];

export function TripsPage() {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [filters, setFilter, setFilters] = useUrlFilters({
    section: 'active',
    search: '',
    ...NO_FILTERS,
  });
  const applied = SERVICE_FILTERS.filter((name) => filters[name]).length;
  const [showsFilters, setShowsFilters] = useState(applied > 0);
  const toSettle = useSWR('/ops/summary').data?.unsettled;
  const countOf = (section) => (section === 'unsettled' && toSettle > 0 ? ` (${toSettle})` : '');
  const isLive = filters.section === 'active';
  const list = usePagedList(
    '/ops/services',
    filters,
    ['active', 'unsettled'].includes(filters.section) ? POLLED : {},
  );

  return (
    <Page
      title={t('title')}
      actions={
        <>
          <Button
            icon={ListFilter}
            aria-expanded={showsFilters}
            onClick={() => setShowsFilters(!showsFilters)}
          >
            {t('filters') + (applied > 0 ? ` (${applied})` : '')}
          </Button>
          <DownloadProofs />
          <ExportButton filters={filters} />
        </>
      }
    >
      <div className="toolbar">
        <Tabs
          label={t('section')}
          options={SECTIONS}
          nameOf={(section) => t(`tabs.${section}`) + countOf(section)}
          value={filters.section}
          onChange={(section) => setFilter('section', section)}
        />
        <SearchBox
          label={t('search')}
          value={filters.search}
          onSearch={(search) => setFilter('search', search)}
        />
      </div>
      {showsFilters && <ServiceFilters filters={filters} onApply={setFilters} />}
      <div className={isLive ? 'trips' : undefined}>
        <div className="stack">
          <Paged
            list={list}
            empty={
              <Empty icon={Truck} title={t('none')}>
                {filters.search || applied > 0
                  ? t('noMatchHelp')
                  : t(`noneHelp.${filters.section}`)}
              </Empty>
            }
          >
            {(rows) => <Table label={t('services')} columns={columnsFor(t, format)} rows={rows} />}
          </Paged>
        </div>
        {isLive && <TruckMap />}
      </div>
    </Page>
  );
}
