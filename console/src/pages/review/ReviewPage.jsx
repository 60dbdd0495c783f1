import { ClipboardCheck } from 'lucide-react';
import { useState } from 'react';
import { useSWRConfig } from 'swr';
import { Empty } from '../../components/Empty';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { Submission } from './Submission';
import { texts } from './texts';

function Queue({ items, reload, onDone }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  // A copy, so that a refresh of the queue never swaps the documents that the agent is judging.
  const [shown, setShown] = useState(items[0]);
  const latest = items.find(({ id }) => id === shown.id);

  async function finish(status) {
    onDone({ status, plate: shown.plate });
    const others = items.filter(({ id }) => id !== shown.id);
    const next = others[items.indexOf(latest)] ?? others[0];
    await reload();
    if (next) setShown(next);
  }

  return (
    <div className="master-detail">
      <ul className="card picker" aria-label={t('queue')}>
        {items.map((item) => (
          <li key={item.id}>
            <button
              type="button"
              aria-current={item.id === shown.id}
              onClick={() => setShown(item)}
            >
              <span className="spread">
                <strong>{item.plate}</strong>
                <span className="muted small">{format.dateTime(item.updatedAt)}</span>
              </span>
              <span className="muted small">
                {format.label('fleetKind', item.kind)} · {item.owner.fullName}
              </span>
            </button>
          </li>
        ))}
      </ul>
      <Submission
        key={`${shown.id}/${shown.version}`}
        item={shown}
        latest={latest}
        onShowLatest={() => setShown(latest ?? items[0])}
        onRefused={reload}
        onReviewed={finish}
      />
    </div>
  );
}

export function ReviewPage() {
  const t = useTexts(texts);
  const { mutate } = useSWRConfig();
  const list = usePagedList('/ops/reviews', {}, POLLED);
  const [done, setDone] = useState(null);
  const reload = () => Promise.all([list.mutate(), mutate('/ops/summary')]);

  return (
    <Page
      title={t('title')}
      badge={done && <Notice tone="success">{t(`done.${done.status}`, done)}</Notice>}
    >
      <Paged
        list={list}
        empty={
          <Empty icon={ClipboardCheck} title={t('none')}>
            {t('noneHelp')}
          </Empty>
        }
      >
        {(items) => <Queue key={list.page} items={items} reload={reload} onDone={setDone} />}
      </Paged>
    </Page>
  );
}
