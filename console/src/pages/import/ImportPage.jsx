import { Download } from 'lucide-react';
import { useState } from 'react';
import { useLocation } from 'wouter';
import { saveFile } from '../../api/saveFile';
import { Button } from '../../components/Button';
import { Tabs } from '../../components/Filters';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import '../../styles/import.css';
import { Columns } from './Columns';
import { Rows } from './Rows';
import { Source } from './Source';
import { texts } from './texts';
import { useImport } from './useImport';

const isLeftBehind = ({ state }) => state === 'invalid' || state === 'held';

// The server writes all rows in one step, so once the file is sent there is no share to show.
const Progress = ({ label, sentShare }) => (
  <label className="progress">
    {label}
    <progress value={sentShare < 1 ? sentShare : undefined} />
  </label>
);

function ReadFailure({ job: { error, readAgain } }) {
  const t = useTexts(texts);
  const action =
    error.code === 'sheet_not_utf8' ? (
      <Button onClick={() => readAgain({ encoding: 'windows-1252' })}>{t('readAsWindows')}</Button>
    ) : (
      ![400, 413].includes(error.status) && (
        <Button onClick={() => readAgain()}>{t('retry')}</Button>
      )
    );
  return (
    <Notice tone="error" action={action}>
      {error.message}
    </Notice>
  );
}

function Review({ job }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [, navigate] = useLocation();
  const [done, setDone] = useState(null);
  const { rows, columns, sheet, sheets } = job.preview;
  const counted = (count) => ({ count, number: format.number(count) });

  const publishing = useAction(async () => {
    setDone(null);
    const reply = await job.publish().catch((error) => {
      // The rows may be published all the same, and correcting one would then publish it again.
      job.readAgain();
      throw error;
    });
    const said = [
      reply.created > 0 && t('done.created', counted(reply.created)),
      reply.unchanged > 0 && t('done.unchanged', counted(reply.unchanged)),
    ];
    const outcome = said.filter(Boolean).join(' ');
    if (sheets.length > 1 || reply.rows.some(isLeftBehind)) {
      setDone(outcome);
      job.readAgain();
    } else {
      job.close();
      navigate('/offers', { state: { done: outcome } });
    }
  });

  const ready = rows.filter(({ state }) => state === 'ready').length;
  const leftBehind = rows.filter(isLeftBehind).length;
  const unmatched = columns.filter(({ isMatched }) => !isMatched).length;
  const unchanged =
    job.preview.unchanged > 0 && t('done.unchanged', counted(job.preview.unchanged));
  const news = done ?? (ready === 0 && unchanged);
  const isWaiting = publishing.isBusy || job.isReading;
  return (
    <>
      <fieldset className="stack" disabled={publishing.isBusy}>
        {sheets.length > 1 && (
          <div className="row">
            <Tabs
              label={t('sheet')}
              options={sheets}
              nameOf={String}
              value={sheet}
              onChange={(name) => name !== sheet && job.mayDiscard() && job.openSheet(name)}
            />
            <p>{t('oneSheet')}</p>
          </div>
        )}
        <Columns job={job} />
        <Rows job={job} />
      </fieldset>
      <div className="card stack publish-bar">
        {news && <Notice tone="success">{news}</Notice>}
        {publishing.problem && ready > 0 && !job.error && (
          <Notice tone="error">{publishing.problem}</Notice>
        )}
        {job.error && <ReadFailure job={job} />}
        <div className="spread">
          {isWaiting ? (
            <Progress
              label={publishing.isBusy ? t('publishing') : t('reading')}
              sentShare={job.sentShare}
            />
          ) : (
            <p>
              {leftBehind > 0 && t('leftBehind', counted(leftBehind))}{' '}
              {unmatched > 0 && t('unmatched', counted(unmatched))}
            </p>
          )}
          <Button
            kind="main"
            isBusy={publishing.isBusy}
            disabled={!job.isCurrent || ready === 0}
            onClick={publishing.run}
          >
            {t('publish', counted(ready))}
          </Button>
        </div>
      </div>
    </>
  );
}

export function ImportPage() {
  const t = useTexts(texts);
  const { session } = useConsole();
  const job = useImport();
  const template = useAction(async () => {
    const asBlob = { responseType: 'blob' };
    saveFile(await session.get('/ops/offers/import/template.xlsx', asBlob), t('templateName'));
  });

  return (
    <Page
      title={t('title')}
      badge={job.file && <span className="muted typed">{job.file.name}</span>}
      back={{ href: '/offers', label: t('offers') }}
      actions={
        job.preview ? (
          <Button onClick={() => job.mayDiscard() && job.close()}>{t('anotherFile')}</Button>
        ) : (
          <Button icon={Download} isBusy={template.isBusy} onClick={template.run}>
            {t('template')}
          </Button>
        )
      }
    >
      {job.preview ? (
        <Review job={job} />
      ) : (
        <>
          {template.problem && <Notice tone="error">{template.problem}</Notice>}
          {job.error && <ReadFailure job={job} />}
          {job.isReading && <Progress label={t('reading')} sentShare={job.sentShare} />}
          <Source onFile={job.open} />
        </>
      )}
    </Page>
  );
}
