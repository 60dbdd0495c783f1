import { useState } from 'react';
import { Tabs } from '../../components/Filters';
import { Pager } from '../../components/Paged';
import { TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { useOfferColumns } from '../offers/useOfferColumns';
import { Row, standingOf } from './Row';
import { texts } from './texts';

const PAGE_ROWS = 50;
const TABS = {
  all: () => true,
  check: (row) => ['invalid', 'held', 'doubtful'].includes(standingOf(row)),
  ready: ({ state }) => state === 'ready',
  unchanged: ({ state }) => state === 'unchanged',
};

export function Rows({ job }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [{ tab, page }, setView] = useState({ tab: 'all', page: 1 });
  const columns = useOfferColumns().toSpliced(3, 0, {
    title: format.term('deliveryBy'),
    cell: ({ deliveryBy }) => (
      <TwoLines detail={format.time(deliveryBy)}>
        <span className="unbroken">{format.day(deliveryBy)}</span>
      </TwoLines>
    ),
  });

  const { rows } = job.preview;
  const { corrections, skipped } = job.choices;
  // A row stays in view after it has been put right, to show how it now reads.
  const wasSeenTo = ({ line }) =>
    tab === 'check' && (line in corrections || skipped.includes(line));
  const listed = rows.filter((row) => TABS[tab](row) || wasSeenTo(row));
  const pages = Math.max(1, Math.ceil(listed.length / PAGE_ROWS));
  const shown = Math.min(page, pages);
  const turnTo = (next) => (next >= 1 && next <= pages ? () => setView({ tab, page: next }) : null);

  return (
    <>
      <div className="toolbar">
        <Tabs
          label={t('rows.show')}
          options={Object.keys(TABS)}
          nameOf={(name) =>
            `${t(`tabs.${name}`)} (${format.number(rows.filter(TABS[name]).length)})`
          }
          value={tab}
          onChange={(name) => setView({ tab: name, page: 1 })}
        />
      </div>
      <div className="card table-frame sheet-rows">
        <table aria-label={t('rows.title')}>
          <thead>
            <tr>
              {[{ title: t('rows.line') }, ...columns, { title: t('rows.state') }].map((column) => (
                <th
                  key={column.title}
                  scope="col"
                  className={column.alignsRight ? 'right' : undefined}
                >
                  {column.title}
                </th>
              ))}
            </tr>
          </thead>
          {listed.slice((shown - 1) * PAGE_ROWS, shown * PAGE_ROWS).map((row) => (
            <Row key={row.line} row={row} columns={columns} job={job} />
          ))}
        </table>
        {listed.length === 0 && <p className="empty muted">{t('rows.none')}</p>}
      </div>
      <Pager page={shown} previous={turnTo(shown - 1)} next={turnTo(shown + 1)} />
    </>
  );
}
