import { receiptOf } from '@freight/domain/receipt';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { t } from '../../content';
import { Fact } from '../base';
import { Notice } from '../feedback';

/** Who received the load and what they remarked, if these photos say so. */
export function Receipt({ photos }) {
  const { receiverName: name, remarks } = receiptOf({ photos });
  return (
    <>
      {name && (
        <Fact icon={UserRound} color="text">
          {t('receipt.receivedBy', { name })}
        </Fact>
      )}
      {remarks && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('receipt.withRemarks')}
          message={remarks}
        />
      )}
    </>
  );
}
