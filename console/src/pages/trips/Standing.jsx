import { Chip, StatusChip } from '../../components/Chip';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

/** A service's status, and what qualifies it. */
export function Standing({ row }) {
  const t = useTexts(texts);
  return (
    <div className="chips">
      <StatusChip status={row.status} />
      {row.deliveredBy === 'operations' && <Chip tone="neutral">{t('byOperations')}</Chip>}
      {row.unsettledSince && <Chip tone="error">{t('tabs.unsettled')}</Chip>}
      {row.unacknowledgedSince && <Chip tone="warning">{t('changeUnseen')}</Chip>}
    </div>
  );
}
