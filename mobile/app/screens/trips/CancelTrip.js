import { useNavigation } from '@react-navigation/native';
import { cancelRefusal } from '@freight/domain/tripFlow';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { Button } from '../../components/base';
import { confirm } from '../../components/feedback';
import { CancelSheet } from '../../components/trips/CancelSheet';
import { lastHeardLine } from '../../components/trips/TripNotices';
import { t } from '../../content';
import { trueNow } from '../../content/format';
import { space } from '../../design-system';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';

export function CancelTrip({ trip, isDriver, now, onOpen }) {
  const navigation = useNavigation();
  const { trips } = useCommands();
  const [asking, setAsking] = useState(false);
  const warning = !isDriver && `${lastHeardLine(trip, now)} ${t('trips.mayBeFurther')}`;

  function begin() {
    if (cancelRefusal(trip)) {
      navigation.navigate('Chat', { serviceId: trip.id, topic: 'cancel' });
    } else {
      onOpen();
      setAsking(true);
    }
  }

  const [cancel, busy] = useAction(async (why) => {
    setAsking(false);
    const isPastPickup = Date.parse(trip.offer.pickupTo) < trueNow();
    const isSure = await confirm({
      destructive: true,
      icon: Ban,
      title: t('trips.cancelQuestion'),
      message: [t(isPastPickup ? 'trips.cancelLateHelp' : 'trips.cancelHelp'), warning]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('trips.cancelConfirm'),
      cancelLabel: t('trips.keepService'),
    });
    if (isSure) await trips.cancel(trip.id, why);
  });

  return (
    <>
      <Button
        variant="destructive"
        title={t('trips.cancel')}
        disabled={busy}
        style={{ marginTop: space.sm }}
        onPress={begin}
      />
      <CancelSheet
        visible={asking}
        warning={warning}
        onContinue={cancel}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
