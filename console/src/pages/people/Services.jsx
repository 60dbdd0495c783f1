import { Link } from 'wouter';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { loadName } from '../offers/routeOf';
import { Standing } from '../trips/Standing';
import { texts } from './texts';

const PAGE_ROWS = 20;

/** The services in a `section` of /ops/services that a person drove or owned the vehicle of. */
export function Services({ userId, section }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const list = usePagedList('/ops/services', { userId, section }, { pageRows: PAGE_ROWS });
  const columns = [
    {
      title: t('plate'),
      cell: (row) => (
        <TwoLines detail={row.driver.fullName}>
          <Link href={`/trips/${row.id}`}>{row.plate}</Link>
        </TwoLines>
      ),
    },
    { title: t('route'), cell: ({ offer }) => loadName(offer, format) },
    {
      title: t('accepted'),
      cell: ({ acceptedAt, endedAt }) => (
        <TwoLines detail={endedAt && t('ended', { time: format.dateTime(endedAt) })}>
          {format.dateTime(acceptedAt)}
        </TwoLines>
      ),
    },
    section === 'cancelled'
      ? {
          title: t('cancelledBy'),
          cell: ({ cancelledBy, cancelReason, cancelNote }) => (
            <TwoLines
              detail={[cancelReason && format.label('cancelReason', cancelReason), cancelNote]
                .filter(Boolean)
                .join(': ')}
            >
              {t(`cancellers.${cancelledBy}`)}
            </TwoLines>
          ),
        }
      : { title: t('status'), cell: (row) => <Standing row={row} /> },
  ];
  return (
    <Paged list={list} empty={<p className="muted">{t('nothing')}</p>}>
      {(rows) => <Table label={t(`tabs.${section}`)} {...{ columns, rows }} />}
    </Paged>
  );
}
