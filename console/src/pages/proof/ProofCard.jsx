import { PROOF_COPIES, proofFileName } from '@freight/domain/proof';
import { FileDown } from 'lucide-react';
import { saveFile } from '../../api/saveFile';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function ProofCard({ service }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const { run, isBusy, problem } = useAction(async (copy) => {
    const options = { params: { copy }, responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS };
    const pdf = await session.get(`/services/${service.id}/proof.pdf`, options);
    saveFile(pdf, proofFileName(service.offer, { copy, language: format.language }));
  });
  return (
    <Card title={t('title')}>
      <p className="muted">{t('copiesHelp')}</p>
      {problem && <Notice tone="error">{problem}</Notice>}
      <div className="row">
        {PROOF_COPIES.map((copy) => (
          <Button key={copy} icon={FileDown} disabled={isBusy} onClick={() => run(copy)}>
            {format.label('proofCopy', copy)}
          </Button>
        ))}
      </div>
    </Card>
  );
}
