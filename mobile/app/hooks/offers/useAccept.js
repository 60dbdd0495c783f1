import { describeDifferences } from '@freight/domain/terms/describe';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Handshake from 'lucide-react-native/icons/handshake';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { confirm, inform, toast } from '../../components/feedback';
import { t } from '../../content';
import { currentFormat, formatMoney } from '../../content/format';
import { loadName, pickupLine, platesOf, trailerWarning } from '../../content/terms';
import { noting } from '../../device/errorLog';
import { messageFor, useAction } from '../useAction';
import { useCommands } from '../useCore';
import { useUpdate } from '../useUpdate';

// A lost reply has its own dialog, which follows the user from screen to screen.
const TOLD_ELSEWHERE = ['no_answer', 'session_closed'];

function askToAccept(offer, choice) {
  const warning = trailerWarning(offer, choice.trailer);
  return confirm({
    icon: Handshake,
    ...(warning && { icon: CircleAlert, tone: 'warning' }),
    title: t('offers.acceptQuestion'),
    message: [
      loadName(offer),
      formatMoney(offer.payAmount, offer.currency),
      pickupLine(offer),
      t('offers.withVehicle', { plates: platesOf(choice) }),
      ...(warning ? ['', warning] : []),
    ].join('\n'),
    confirmLabel: t(warning ? 'offers.acceptAnyway' : 'offers.acceptConfirm'),
    cancelLabel: t('offers.notNow'),
  });
}

function askAgain(seen, current) {
  const changes = describeDifferences(seen, current, currentFormat());
  return confirm({
    icon: PencilLine,
    tone: 'warning',
    title: t('offers.termsChanged'),
    message: changes.join('\n') || t('messages.offer_changed'),
    confirmLabel: t('offers.acceptChanged'),
    cancelLabel: t('offers.notNow'),
  });
}

const explainRefusal = (error) =>
  inform({
    icon: CircleAlert,
    tone: 'error',
    title: messageFor(error),
    message: t('offers.notAccepted'),
  });

/** Returns `[accept, isSending]`. What is accepted is always the copy of the offer that was shown. */
export function useAccept(offer, choice) {
  const navigation = useNavigation();
  const commands = useCommands();
  const askToUpdate = useUpdate();
  const [isSending, setSending] = useState(false);

  async function explainNoVehicle() {
    const { hasApproved, choices } = choice;
    const reasons = choices.map(
      ({ vehicle, refusal }) => `${vehicle.plate}: ${t(`messages.${refusal}`)}`,
    );
    const goes = await confirm({
      icon: Truck,
      title: t(hasApproved ? 'offers.noneFits' : 'messages.no_approved_vehicle'),
      message: hasApproved ? reasons.join('\n') : t('offers.registerHelp'),
      confirmLabel: t('offers.goToVehicles'),
      cancelLabel: t('offers.notNow'),
    });
    if (goes) navigation.popTo('Tabs', { screen: 'Vehicles' });
  }

  async function send(seen) {
    setSending(true);
    try {
      const ids = { vehicleId: choice.vehicle.id, trailerId: choice.trailer?.id };
      const trip = await commands.offers.accept(seen, ids);
      // On a slow link the user may have moved on, and is not pulled away.
      if (navigation.isFocused()) navigation.replace('TripDetail', { serviceId: trip.id });
      else toast(loadName(seen), { title: t('offers.accepted') });
      setSending(false);
    } catch (error) {
      if (TOLD_ELSEWHERE.includes(error.code)) return setSending(false);
      commands.refresh('fleet');
      const current =
        error.code === 'offer_changed' &&
        (await commands.offers.reloadOffer(seen.id).catch(noting('offers/reload')));
      setSending(false);
      if (!current) await explainRefusal(error);
      else if (await askAgain(seen, current)) await send(current);
    }
  }

  const [accept] = useAction(async () => {
    if (askToUpdate) await askToUpdate();
    else if (!choice.vehicle) await explainNoVehicle();
    else if (await askToAccept(offer, choice)) await send(offer);
  });
  return [accept, isSending];
}
