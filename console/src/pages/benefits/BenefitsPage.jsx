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
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { labelOf } from '../../labels';
import { BenefitDialog } from './BenefitDialog';

export function BenefitsPage() {
  const { session, format } = useConsole();
  const [filters, setFilter] = useUrlFilters({ section: 'current' });
  const list = usePagedList('/ops/benefits', filters);
  const [editing, setEditing] = useState(null);

  const end = ({ id }) => session.send('DELETE', `/ops/benefits/${id}`).then(() => list.mutate());

  const actionsFor = (benefit) =>
    benefit.endedAt ? (
      <span className="muted">Ended {format.time(benefit.endedAt)}</span>
    ) : (
      <div className="row end">
        <Button onClick={() => setEditing(benefit)}>Edit</Button>
        <ConfirmButton
          label="End"
          title={`End ${benefit.partnerName}’s benefit?`}
          confirmLabel="End benefit"
          action={() => end(benefit)}
        >
          Drivers will no longer see its code. This cannot be undone.
        </ConfirmButton>
      </div>
    );

  const columns = [
    {
      title: 'Partner',
      cell: (benefit) => (
        <TwoLines detail={labelOf(benefit.category)}>{benefit.partnerName}</TwoLines>
      ),
    },
    { title: 'Discount', cell: (benefit) => benefit.discountText },
    { title: 'Code', cell: (benefit) => benefit.code },
    { title: 'Valid until', cell: (benefit) => format.date(benefit.validUntil) },
    { title: 'Actions', alignsRight: true, cell: actionsFor },
  ];

  function showSaved() {
    setEditing(null);
    setFilter('section', 'current');
    list.mutate();
  }

  return (
    <Page
      title="Benefits"
      actions={
        <Button kind="main" icon={Plus} onClick={() => setEditing({})}>
          New benefit
        </Button>
      }
    >
      <div className="toolbar">
        <Tabs
          label="Section"
          options={['current', 'past']}
          value={filters.section}
          onChange={(section) => setFilter('section', section)}
        />
      </div>
      <Paged
        list={list}
        empty={
          <Empty icon={BadgePercent} title={`No ${filters.section} benefits`}>
            Choose New benefit to add a partner’s discount.
          </Empty>
        }
      >
        {(benefits) => <Table label="Benefits" columns={columns} rows={benefits} />}
      </Paged>
      {editing && (
        <BenefitDialog benefit={editing} onSaved={showSaved} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
}
