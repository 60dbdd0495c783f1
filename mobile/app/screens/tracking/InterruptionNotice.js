import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { Button } from '../../components/base';
import { Notice } from '../../components/feedback';
import { t } from '../../content';
import { formatDuration } from '../../content/format';
import { links } from '../../device/links';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';

/** Tells the driver that the system stopped the app, and how to keep it from doing so again. */
export function InterruptionNotice({ serviceId, interruption: { from, to } }) {
  const { tracking } = useCommands();
  const [dismiss] = useAction(() => tracking.dismissInterruption(serviceId));
  const duration = formatDuration((to - from) / 60_000);
  return (
    <Notice
      icon={BatteryWarning}
      tone="warning"
      title={t('tracking.interrupted.title')}
      message={t('tracking.interrupted.advice', { duration })}
    >
      <Button
        compact
        variant="secondary"
        title={t('tracking.interrupted.open')}
        onPress={links.openBatterySettings}
      />
      <Button compact variant="link" title={t('tracking.interrupted.dismiss')} onPress={dismiss} />
    </Notice>
  );
}
