import { Page } from '../../components/Page';
import { useTexts } from '../../hooks/useTexts';
import { LogLines } from './LogLines';
import { texts } from './texts';

export function DiagnosticsPage() {
  const t = useTexts(texts);
  return (
    <Page title={t('title')}>
      <LogLines />
    </Page>
  );
}
