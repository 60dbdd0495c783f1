import { BadgePercent, Plus } from 'lucide-react';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/Confirm';
import { Empty } from '../../components/Empty';
import { Tabs } from '../../components/Filters';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { BenefitDialog } from './BenefitDialog';
import { texts } from './texts';

export function BenefitsPage() {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const [filters, setFilter] = useUrlFilters({ section: 'current' });
  const list = usePagedList('/ops/benefits', filters);
  const [editing, setEditing] = useState(null);

  const end = ({ id }) => session.send('DELETE', `/ops/benefits/${id}`).then(() => list.mutate());

  const actionsFor = (benefit) =>
    benefit.endedAt ? (
      <span className="muted">{t('ended', { time: format.dateTime(benefit.endedAt) })}</span>
    ) : (
      <div className="row end">
        <Button onClick={() => setEditing(benefit)}>{t('edit')}</Button>
        <ConfirmButton
          label={t('end')}
          title={t('endQuestion', { partner: benefit.partnerName })}
          confirmLabel={t('endConfirm')}
          action={() => end(benefit)}
        >
          {t('endHelp')}
        </ConfirmButton>
      </div>
    );

  const columns = [
    {
      title: t('partner'),
      cell: (benefit) => (
        <TwoLines detail={format.label('benefitCategory', benefit.category)}>
          {benefit.partnerName}
        </TwoLines>
      ),
    },
    { title: t('discount'), cell: (benefit) => benefit.discountText },
    { title: t('code'), cell: (benefit) => benefit.code },
    { title: t('validUntil'), cell: (benefit) => format.date(benefit.validUntil) },
    { title: t('actions'), alignsRight: true, cell: actionsFor },
  ];

  function showSaved() {
    setEditing(null);
    setFilter('section', 'current');
    list.mutate();
  }

  return (
    <Page
      title={t('title')}
      actions={
        <Button kind="main" icon={Plus} onClick={() => setEditing({})}>
          {t('newBenefit')}
        </Button>
      }
    >
      <div className="toolbar">
        <Tabs
          label={t('section')}
          options={['current', 'past']}
          nameOf={(section) => t(`tabs.${section}`)}
          value={filters.section}
          onChange={(section) => setFilter('section', section)}
        />
      </div>
      <Paged
        list={list}
        empty={
          <Empty icon={BadgePercent} title={t(`none.${filters.section}`)}>
            {t('noneHelp')}
          </Empty>
        }
      >
        {(benefits) => <Table label={t('title')} columns={columns} rows={benefits} />}
      </Paged>
      {editing && (
        <BenefitDialog benefit={editing} onSaved={showSaved} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
}
