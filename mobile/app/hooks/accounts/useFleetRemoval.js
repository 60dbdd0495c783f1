import LogOut from 'lucide-react-native/icons/log-out';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash-2';
import { confirm, inform, toast } from '../../components/feedback';
import { t } from '../../content';
import { useAction } from '../useAction';
import { useCommands } from '../useCore';

async function mayRemove(kind, record, question) {
  if (!record.busy)
    return confirm({ ...question, cancelLabel: t('fleet.keep'), destructive: true });
  await inform({
    icon: Route,
    title: t('fleet.removalBlocked'),
    message: t(`messages.${kind}_busy`),
  });
  return false;
}

export function useDeleteFromFleet({ kind, record, draftKey, onDeleted }) {
  const { accounts } = useCommands();
  const [remove] = useAction(async () => {
    const { id, plate } = record;
    const question = {
      icon: Trash,
      title: t('fleet.deleteTitle', { plate }),
      message: t('fleet.deleteHelp'),
      confirmLabel: t(`fleet.${kind}.delete`),
    };
    if (!(await mayRemove(kind, record, question))) return;
    await accounts.remove({ kind, id, draftKey });
    toast(t('fleet.deleted', { plate }));
    onDeleted();
  });
  return remove;
}

export function useLeaveVehicle() {
  const { accounts } = useCommands();
  const [leave] = useAction(async (vehicle) => {
    const question = {
      icon: LogOut,
      title: t('fleet.leaveTitle', { plate: vehicle.plate }),
      message: t('fleet.leaveHelp'),
      confirmLabel: t('fleet.leave'),
    };
    if (await mayRemove('vehicle', vehicle, question)) await accounts.leaveVehicle(vehicle.id);
  });
  return leave;
}
