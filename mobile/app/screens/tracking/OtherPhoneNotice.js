import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSelector } from 'react-redux';
import { Button } from '../../components/base';
import { Notice } from '../../components/feedback';
import { t } from '../../content';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { useStartGate } from '../../hooks/useStartGate';
import { selectTripTrackedElsewhere } from '../../services/features/tracking/selectors';

/** Says which of the driver's phones tracks the trip, and offers to take over. */
export function OtherPhoneNotice({ serviceId }) {
  const { trips } = useCommands();
  const trip = useSelector(selectTripTrackedElsewhere);
  const mayStart = useStartGate();
  const [takeOver, busy] = useAction(async () => {
    if (await mayStart(trip)) await trips.takeOver(serviceId);
  });
  if (trip?.id !== serviceId) return null;
  const model = trip.tracker.phoneModel;
  return (
    <Notice
      icon={Smartphone}
      tone="warning"
      title={t(model ? 'phones.elsewhereOn' : 'phones.elsewhere', { model })}
      message={t('phones.elsewhereHelp')}
    >
      <Button
        compact
        variant="secondary"
        title={t('phones.takeOver')}
        disabled={busy}
        onPress={takeOver}
      />
    </Notice>
  );
}
