import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useSelector } from 'react-redux';
import { confirm, inform } from '../components/feedback';
import { t } from '../content';
import { formatDuration, formatNumber } from '../content/format';
import { links } from '../device/links';
import { selectClockLead } from '../services/kernel/clock/selectors';

const DAY_MINUTES = 24 * 60;

const amountOf = (minutes) =>
  minutes < 2 * DAY_MINUTES
    ? formatDuration(minutes)
    : t('clock.days', { days: formatNumber(Math.round(minutes / DAY_MINUTES)) });

/** A banner for as long as the phone's clock is wrong; otherwise null. */
export function useClockWarning() {
  const lead = useSelector(selectClockLead);
  if (lead === 0) return null;
  const text = t(lead > 0 ? 'clock.ahead' : 'clock.behind', { amount: amountOf(Math.abs(lead)) });
  const look = { tone: 'warning', icon: ClockAlert };
  const advice = { ...look, title: text, message: t('clock.help') };

  async function explain() {
    if (!links.openClockSettings) return inform(advice);
    const confirmLabel = t('common.openSettings');
    const cancelLabel = t('tracking.disclosure.decline');
    if (await confirm({ ...advice, confirmLabel, cancelLabel })) await links.openClockSettings();
  }
  return { ...look, text, onPress: explain };
}
