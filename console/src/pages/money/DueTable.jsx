import { describeDue } from '@freight/domain/text/statement';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Chip, StatusChip } from '../../components/Chip';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { loadName, routeOf } from '../offers/routeOf';
import { StandingChip } from './StandingChip';
import { texts } from './texts';

function Standing({ row }) {
  const t = useTexts(texts);
  const { format, today } = useConsole();
  if (!row.endedOn) return <StatusChip status={row.status} />;
  return (
    <TwoLines detail={describeDue(row, today, format)}>
      <span className="chips">
        <StandingChip account={row} />
        {row.isUnsettled && <Chip tone="warning">{t('unsettled')}</Chip>}
      </span>
    </TwoLines>
  );
}

/** Rows of /ops/accounts. Those that can be paid have a tick box and a button. */
export function DueTable({ section, rows, chosenIds, onChoose, onPay }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const isChosen = ({ id }) => chosenIds.includes(id);
  const tickBox = (label, some) => (
    <label className="tick">
      <input
        type="checkbox"
        aria-label={label}
        checked={some.every(isChosen)}
        onChange={({ target }) =>
          onChoose(rows.filter((row) => (some.includes(row) ? target.checked : isChosen(row))))
        }
      />
    </label>
  );
  const figure = section === 'advances' ? 'unpaidAdvance' : 'balance';

  const facts = [
    {
      title: t('service'),
      cell: ({ id, service }) => (
        <TwoLines detail={format.load(service)}>
          <Link href={`/trips/${id}`}>{routeOf(service)}</Link>
        </TwoLines>
      ),
    },
    {
      title: t('owner'),
      cell: ({ owner, service }) => (
        <TwoLines detail={service.plate}>{owner.fullName ?? t('deleted')}</TwoLines>
      ),
    },
    { title: t('standing'), cell: (row) => <Standing row={row} /> },
    {
      title: t(figure),
      alignsRight: true,
      cell: ({ [figure]: amount, total, currency }) => (
        <TwoLines
          detail={
            amount > 0 &&
            amount !== total &&
            t('ofTotal', { amount: format.money(total, currency) })
          }
        >
          <strong>{format.money(amount, currency)}</strong>
        </TwoLines>
      ),
    },
  ];
  const choosing = {
    title: tickBox(t('selectAll'), rows),
    cell: (row) => tickBox(t('select', { name: loadName(row.service, format) }), [row]),
  };
  const paying = {
    title: t('actions'),
    alignsRight: true,
    cell: (row) => <Button onClick={() => onPay(row)}>{t('pay')}</Button>,
  };
  const columns = section === 'overpaid' ? facts : [choosing, ...facts, paying];
  return <Table label={t(`tabs.${section}`)} columns={columns} rows={rows} />;
}
