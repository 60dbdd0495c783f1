import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../components/base';
import { Notice } from '../../components/feedback';
import { t } from '../../content';
import { links } from '../../device/links';
import { useAction } from '../../hooks/useAction';
import { useLocationRequest } from '../../hooks/useStartGate';
import { adviceFor, useOwnTracking } from '../../hooks/useTracking';
import { InterruptionNotice } from './InterruptionNotice';

/** Tells the driver why the trip is not being tracked, and offers the way to mend it. */
export function TroubleNotice({ serviceId }) {
  const { own, trouble } = useOwnTracking();
  const [ask] = useAction(useLocationRequest());
  if (own?.serviceId !== serviceId) return null;
  if (!trouble) return own.interruption && <InterruptionNotice {...own} />;
  const isInSettings = links.canOpenSettings && !['notAsked', 'weak'].includes(trouble);
  return (
    <Notice
      icon={TriangleAlert}
      tone={trouble === 'weak' ? 'warning' : 'error'}
      title={t(`tracking.trouble.${trouble}`)}
      message={adviceFor(trouble)}
    >
      {trouble === 'notAsked' && (
        <Button compact variant="secondary" title={t('tracking.allow')} onPress={ask} />
      )}
      {isInSettings && (
        <Button
          compact
          variant="secondary"
          title={t('common.openSettings')}
          onPress={links.openSettings}
        />
      )}
    </Notice>
  );
}
