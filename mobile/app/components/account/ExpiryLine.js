import { REMINDER_DAYS } from '@freight/domain/expiry';
import { daysBetween } from '@freight/domain/text/times';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from '../../content';
import { formatDate } from '../../content/format';
import { tones } from '../../design-system';
import { Fact } from '../base';

const [WARNING_DAYS] = REMINDER_DAYS;

/** Says that a `document`, such as the licence, has expired or soon will. It is valid on its day. */
export function ExpiryLine({ document, expiry, today }) {
  if (!expiry || daysBetween(today, expiry) > WARNING_DAYS) return null;
  const past = expiry < today;
  return (
    <Fact icon={TriangleAlert} color={tones[past ? 'error' : 'warning'].text}>
      {t(`forms.expiry.${document}.${past ? 'past' : 'soon'}`, { date: formatDate(expiry) })}
    </Fact>
  );
}
