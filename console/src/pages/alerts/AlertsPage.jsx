import { Page } from '../../components/Page';
import { useTexts } from '../../hooks/useTexts';
import { LimitHits } from './LimitHits';
import { texts } from './texts';
import { UnplacedCases } from './UnplacedCases';

export function AlertsPage() {
  const t = useTexts(texts);
  return (
    <Page title={t('title')}>
      <UnplacedCases />
      <LimitHits />
    </Page>
  );
}
