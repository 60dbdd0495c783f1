import Trash from 'lucide-react-native/icons/trash-2';
import { confirm } from '../../components/feedback';
import { t } from '../../content';
import { useAction } from '../useAction';

/** Returns a function that asks first, and then passes its arguments to `remove`. */
export function usePhotoRemoval(remove) {
  const [ask] = useAction(async (...details) => {
    const isSure = await confirm({
      destructive: true,
      icon: Trash,
      title: t('trips.removeQuestion'),
      message: t('trips.removeHelp'),
      confirmLabel: t('trips.remove'),
      cancelLabel: t('trips.keepPhoto'),
    });
    if (isSure) await remove(...details);
  });
  return ask;
}
