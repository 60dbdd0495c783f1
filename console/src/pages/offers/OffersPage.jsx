import { OFFER_STATUSES } from '@freight/domain/vocabulary';
import { Package, Plus } from 'lucide-react';
import useSWR from 'swr';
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
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { routeOf } from './routeOf';
import { texts } from './texts';

const columnsFor = (t, format) => [
  {
    title: t('groups.route'),
    cell: (offer) => (
      <TwoLines detail={`${format.load(offer)} · ${format.loadedDistance(offer)}`}>
        <Link href={`/offers/${offer.id}`}>{routeOf(offer)}</Link>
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
  {
    title: t('status'),
    cell: (offer) => (
      <div className="row">
        <StatusChip status={offer.isExpired ? 'expired' : offer.status} />
        {offer.serviceId && <Link href={`/trips/${offer.serviceId}`}>{t('service')}</Link>}
        {offer.unsettledServiceId && (
          <Link href={`/trips/${offer.unsettledServiceId}`}>{t('settle')}</Link>
        )}
      </div>
    ),
  },
];

export function OffersPage() {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [filters, setFilter] = useUrlFilters({ status: 'open', search: '' });
  const list = usePagedList('/ops/offers', filters);
  const count = useSWR('/ops/summary').data?.needingTimes;
  const done = useHistoryState()?.done;

  return (
    <Page
      title={t('title')}
      actions={
        <Link href="/offers/new" className="button main">
          <Plus size={18} />
          {t('newOffer')}
        </Link>
      }
    >
      {done && <Notice tone="success">{done}</Notice>}
      {count > 0 && filters.status !== 'needs_times' && (
        <Notice
          tone="warning"
          action={<Link href="/offers?status=needs_times">{t('showThem')}</Link>}
        >
          {t('needingTimes', { count })}
        </Notice>
      )}
      <div className="toolbar">
        <Tabs
          label={t('status')}
          options={[...OFFER_STATUSES, 'expired', 'needs_times']}
          nameOf={(status) => t(`tabs.${status}`)}
          value={filters.status}
          onChange={(status) => setFilter('status', status)}
        />
        <SearchBox
          label={t('search')}
          value={filters.search}
          onSearch={(search) => setFilter('search', search)}
        />
      </div>
      <Paged
        list={list}
        empty={
          <Empty icon={Package} title={t(`none.${filters.status}`)}>
            {filters.search ? t('noMatchHelp') : t('noneHelp')}
          </Empty>
        }
      >
        {(offers) => <Table label={t('title')} columns={columnsFor(t, format)} rows={offers} />}
      </Paged>
    </Page>
  );
}
