import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { confirm, inform } from '../components/feedback';
import { t } from '../content';
import { device } from '../device';
import { links } from '../device/links';
import { useCommands } from './useCore';
import { adviceFor, useCanSimulate, worksInBackground } from './useTracking';

const DISCLOSED = 'tracking.disclosed';

/** Returns `ask()`: our explanation, then the system's prompts. It gives the access, or null if declined. */
export function useLocationRequest() {
  const { tracking, drafts } = useCommands();

  return async function ask() {
    const access = await tracking.checkAccess();
    // Access may have been given for another account, so each is told once whatever it is.
    if (access === 'granted' && (await drafts.read(DISCLOSED))) return access;
    const mayDecline = access === 'granted' || !device.location.mustReachPrompt;
    const isAgreed = await confirm({
      icon: MapPin,
      title: t('tracking.disclosure.title'),
      message: t(`tracking.disclosure.${worksInBackground ? 'phone' : 'web'}`),
      confirmLabel: t('tracking.disclosure.accept'),
      cancelLabel: mayDecline ? t('tracking.disclosure.decline') : null,
    });
    if (!isAgreed && mayDecline) return null;
    await drafts.write(DISCLOSED, true);
    return access === 'granted' ? access : tracking.requestAccess();
  };
}

/** Returns `mayStart(trip)`, which gets location access or says why the trip cannot start. */
export function useStartGate() {
  const { tracking } = useCommands();
  const ask = useLocationRequest();
  const canSimulate = useCanSimulate();

  return async function mayStart(trip) {
    const access = await ask();
    if (access === null || access === 'granted') return access === 'granted';

    const reason = {
      icon: MapPinOff,
      tone: 'warning',
      title: t('tracking.cannotStart'),
      message: `${t(`tracking.trouble.${access}`)}. ${adviceFor(access)}`,
    };
    const offer = (key, message = reason.message) =>
      confirm({
        ...reason,
        message,
        confirmLabel: t(key),
        cancelLabel: t('tracking.disclosure.decline'),
      });

    if (canSimulate) {
      const isChosen = await offer('tracking.simulate', t('tracking.simulateInstead'));
      if (isChosen) await tracking.simulate(trip.id);
      return isChosen;
    }
    if (!links.canOpenSettings) await inform(reason);
    else if (await offer('common.openSettings')) await links.openSettings();
    return false;
  };
}
