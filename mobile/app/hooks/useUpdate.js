import Download from 'lucide-react-native/icons/download';
import { useSelector } from 'react-redux';
import { confirm, inform } from '../components/feedback';
import { t } from '../content';
import { links } from '../device/links';
import { selectIsOutdated } from '../services/kernel/session/slice';
import { useCore, useSession } from './useCore';

/** Null, or a function that tells the user to update an app below the operator's minimum. */
export function useUpdate() {
  const { version } = useCore();
  const { minAppVersion, appUpdateUrl } = useSession().config;
  if (!useSelector((state) => selectIsOutdated(state, version))) return null;

  return async function askToUpdate() {
    const update = links.updaterFor(appUpdateUrl);
    const notice = {
      icon: Download,
      tone: 'warning',
      title: t('problems.update.title'),
      message: t('problems.update.help', { version, minimum: minAppVersion }),
    };
    if (!update) return inform(notice);
    const labels = { confirmLabel: t('problems.update.now'), cancelLabel: t('offers.notNow') };
    if (await confirm({ ...notice, ...labels })) update();
  };
}
