import { Download } from 'lucide-react';
import { saveFile } from '../../../api/saveFile';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAction } from '../../../hooks/useAction';
import { useConsole } from '../../../hooks/useConsole';
import { withQuery } from '../../../hooks/usePagedList';
import { useTexts } from '../../../hooks/useTexts';
import { texts } from './texts';

const AS_FILE = { responseType: 'blob', timeout: 5 * 60_000 };

export function ExportButton({ filters }) {
  const t = useTexts(texts);
  const { session, today } = useConsole();
  const { run, isBusy, problem } = useAction(async () => {
    const csv = await session.get(withQuery('/ops/services.csv', filters), AS_FILE);
    saveFile(csv, t('fileName', { today }));
  });
  return (
    <>
      {problem && <Notice tone="error">{problem}</Notice>}
      <Button icon={Download} isBusy={isBusy} onClick={run}>
        {t('export')}
      </Button>
    </>
  );
}
