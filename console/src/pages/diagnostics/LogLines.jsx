import { CircleCheck } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { Tabs } from '../../components/Filters';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { LineDialog } from './LineDialog';
import { texts } from './texts';

const TONES = { crash: 'error', stuck: 'error', error: 'warning', start: 'neutral' };

/** What phones have reported: everyone's, or one person's. */
export function LogLines({ userId }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [{ section }, setFilter] = useUrlFilters({ section: 'faults' });
  const list = usePagedList('/ops/diagnostics', { section, userId });
  const [opened, setOpened] = useState(null);

  const columns = [
    {
      title: t('what'),
      cell: (line) => (
        <TwoLines detail={line.summary}>
          <Chip tone={TONES[line.kind]}>{t(`kinds.${line.kind}`)}</Chip>{' '}
          <button type="button" className="opener" onClick={() => setOpened(line)}>
            {line.source}
          </button>
        </TwoLines>
      ),
    },
    !userId && {
      title: t('person'),
      cell: (line) => (
        <Link href={`/people/${line.userId}?tab=phones`}>{line.fullName ?? t('noProfile')}</Link>
      ),
    },
    {
      title: t('phone'),
      cell: ({ model, appVersion }) => (
        <TwoLines detail={`${t('version')} ${appVersion}`}>{model ?? t('unknown')}</TwoLines>
      ),
    },
    { title: t('times'), alignsRight: true, cell: ({ count }) => format.number(count) },
    { title: t('received'), cell: ({ receivedAt }) => format.dateTime(receivedAt) },
  ].filter(Boolean);

  return (
    <>
      <div className="row">
        <Tabs
          label={t('show')}
          options={['faults', 'all']}
          nameOf={(option) => t(`sections.${option}`)}
          value={section}
          onChange={(option) => setFilter('section', option)}
        />
      </div>
      <Paged
        list={list}
        empty={
          <Empty icon={CircleCheck} title={t('none')}>
            {t('noneHelp')}
          </Empty>
        }
      >
        {(rows) => <Table label={t('title')} {...{ columns, rows }} />}
      </Paged>
      {opened && <LineDialog line={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
