import { QUEUE_SECTIONS } from '@freight/domain/queue/vocabulary';
import { CircleCheck } from 'lucide-react';
import { useState } from 'react';
import useSWR from 'swr';
import { Link } from 'wouter';
import { Empty } from '../../components/Empty';
import { Tabs } from '../../components/Filters';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { Line } from './Line';
import { LineDialog } from './LineDialog';
import { texts } from './texts';

// Work that has a list of its own, by its figure in /ops/summary.
const ELSEWHERE = { unanswered: '/inbox', waiting: '/review' };

export function QueuePage() {
  const t = useTexts(texts);
  const { session } = useConsole();
  const [{ section }, setFilter] = useUrlFilters({ section: 'open' });
  const summary = useSWR('/ops/summary');
  const list = usePagedList(
    '/ops/queue',
    { section },
    {
      ...POLLED,
      onSuccess({ counts, items }) {
        if (counts.open !== summary.data?.queued) summary.mutate();
        // A later page that has emptied must not pass for an empty queue.
        if (items.length === 0) list.previous?.();
      },
    },
  );
  const [asked, setAsked] = useState(null);
  const countOf = (name) => (list.data?.counts[name] ? ` (${list.data.counts[name]})` : '');

  // After a refusal too, which means that the line is no longer as it is shown.
  const send = (line, input) =>
    session.send('POST', `/ops/queue/${line.id}/actions`, input).finally(() => list.mutate());

  return (
    <Page title={t('title')}>
      <div className="toolbar">
        <Tabs
          label={t('section')}
          options={QUEUE_SECTIONS}
          nameOf={(name) => t(`tabs.${name}`) + countOf(name)}
          value={section}
          onChange={(name) => setFilter('section', name)}
        />
        <div className="row">
          {Object.entries(ELSEWHERE)
            .filter(([figure]) => summary.data?.[figure] > 0)
            .map(([figure, href]) => (
              <Link key={figure} href={href} className="button">
                {t(`elsewhere.${figure}`, { count: summary.data[figure] })}
              </Link>
            ))}
        </div>
      </div>
      <Paged
        list={list}
        empty={
          <Empty icon={CircleCheck} title={t(`none.${section}`)}>
            {t(`noneHelp.${section}`)}
          </Empty>
        }
      >
        {(lines) => (
          <ol className="card queue" aria-label={t('lines')}>
            {lines.map((line) => (
              <Line
                key={line.id}
                line={line}
                now={Date.parse(list.data.readAt)}
                send={send}
                onAsk={(action) => setAsked({ line, action })}
              />
            ))}
          </ol>
        )}
      </Paged>
      {asked && <LineDialog {...asked} send={send} onClose={() => setAsked(null)} />}
    </Page>
  );
}
