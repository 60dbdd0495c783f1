import { receiptOf } from '@freight/domain/receipt';
import { Notice } from '../../../components/Notice';
import { Card, Facts } from '../../../components/Page';
import { useTexts } from '../../../hooks/useTexts';
import { texts } from './texts';

export function Receipt({ service }) {
  const t = useTexts(texts);
  const { receiverName, remarks } = receiptOf(service);
  if (!receiverName && !remarks) return null;
  return (
    <Card title={t('receipt.title')}>
      {receiverName && <Facts facts={{ [t('receipt.receiverName')]: receiverName }} />}
      {remarks && (
        <Notice tone="warning">
          <strong>{t('receipt.remarks')}</strong>
          <br />
          <span className="typed">{remarks}</span>
        </Notice>
      )}
    </Card>
  );
}
