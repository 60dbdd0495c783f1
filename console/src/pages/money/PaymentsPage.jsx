import { DUE_SECTIONS } from '@freight/domain/money';
import { Banknote } from 'lucide-react';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { SearchBox, Tabs } from '../../components/Filters';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import '../../styles/money.css';
import { DueTable } from './DueTable';
import { EntryDialog } from './EntryDialogs';
import { PayManyDialog } from './PayManyDialog';
import { texts } from './texts';

function Sum({ currency, amount, services, overdue }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  return (
    <p className="card row due-sum">
      <strong>{format.money(amount, currency)}</strong>
      <span className="muted">{t('inServices', { count: services })}</span>
      {overdue > 0 && (
        <Chip tone="error">{t('overdue', { amount: format.money(overdue, currency) })}</Chip>
      )}
    </p>
  );
}

export function PaymentsPage() {
  const t = useTexts(texts);
  const [filters, setFilter] = useUrlFilters({ section: 'due', search: '' });
  const list = usePagedList('/ops/accounts', filters, POLLED);
  const [chosenIds, setChosenIds] = useState([]);
  // A row, or 'chosen' for all that are ticked.
  const [paying, setPaying] = useState(null);
  const chosen = list.data?.items.filter(({ id }) => chosenIds.includes(id)) ?? [];
  const lack = filters.search ? 'found' : filters.section;

  function show(name, value) {
    setChosenIds([]);
    setFilter(name, value);
  }
  function close() {
    setPaying(null);
    list.mutate();
  }
  function closeMany() {
    setChosenIds([]);
    close();
  }

  return (
    <Page
      title={t('title')}
      actions={
        chosen.length > 0 ? (
          <Button kind="main" icon={Banknote} onClick={() => setPaying('chosen')}>
            {t('payMany', { count: chosen.length })}
          </Button>
        ) : (
          filters.section !== 'overpaid' && <span className="muted">{t('selectHelp')}</span>
        )
      }
    >
      <div className="toolbar">
        <Tabs
          label={t('section')}
          options={DUE_SECTIONS}
          nameOf={(section) => t(`tabs.${section}`)}
          value={filters.section}
          onChange={(section) => show('section', section)}
        />
        <SearchBox
          label={t('search')}
          value={filters.search}
          onSearch={(search) => show('search', search)}
        />
      </div>
      {list.data?.sums.map((sum) => (
        <Sum key={sum.currency} {...sum} />
      ))}
      <Paged
        list={list}
        empty={
          <Empty icon={Banknote} title={t(`none.${lack}`)}>
            {t(`noneHelp.${lack}`)}
          </Empty>
        }
      >
        {(rows) => (
          <DueTable
            section={filters.section}
            rows={rows}
            chosenIds={chosenIds}
            onChoose={(ticked) => setChosenIds(ticked.map(({ id }) => id))}
            onPay={setPaying}
          />
        )}
      </Paged>
      {paying === 'chosen' && (
        <PayManyDialog
          chosen={chosen}
          reload={() => list.mutate()}
          onSaved={closeMany}
          onClose={close}
        />
      )}
      {paying?.id && <EntryDialog isPayment account={paying} onSaved={close} onClose={close} />}
    </Page>
  );
}
