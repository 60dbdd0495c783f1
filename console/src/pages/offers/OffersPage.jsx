import { OFFER_STATUSES } from '@freight/domain/vocabulary';
import { FileSpreadsheet, Package, Plus } from 'lucide-react';
import useSWR from 'swr';
import { Link } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { StatusChip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { SearchBox, Tabs } from '../../components/Filters';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Table } from '../../components/Table';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { texts } from './texts';
import { useOfferColumns } from './useOfferColumns';

const statusColumn = (t) => ({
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
});

export function OffersPage() {
  const t = useTexts(texts);
  const columns = [...useOfferColumns(), statusColumn(t)];
  const [filters, setFilter] = useUrlFilters({ status: 'open', search: '' });
  const list = usePagedList('/ops/offers', filters);
  const count = useSWR('/ops/summary').data?.needingTimes;
  const done = useHistoryState()?.done;

  return (
    <Page
      title={t('title')}
      actions={
        <>
          <Link href="/offers/import" className="button">
            <FileSpreadsheet size={18} />
            {t('import')}
          </Link>
          <Link href="/offers/new" className="button main">
            <Plus size={18} />
            {t('newOffer')}
          </Link>
        </>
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
        {(offers) => <Table label={t('title')} columns={columns} rows={offers} />}
      </Paged>
    </Page>
  );
}
