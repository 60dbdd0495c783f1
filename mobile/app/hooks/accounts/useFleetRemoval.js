import Clock from 'lucide-react-native/icons/clock';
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

// It is called done only once the server says so. A refusal shows in the list.
function tellOutcome({ isWaiting, refusal }, { waiting, done }) {
  if (isWaiting) toast(waiting, { icon: Clock });
  else if (!refusal) toast(done);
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
    const entryId = await accounts.remove({ kind, id, draftKey });
    onDeleted();
    tellOutcome(await accounts.outcomeOf(entryId), {
      waiting: t('fleet.deletionWaits', { plate }),
      done: t('fleet.deleted', { plate }),
    });
  });
  return remove;
}

export function useLeaveVehicle() {
  const { accounts } = useCommands();
  const [leave] = useAction(async (vehicle) => {
    const { id, plate } = vehicle;
    const question = {
      icon: LogOut,
      title: t('fleet.leaveTitle', { plate }),
      message: t('fleet.leaveHelp'),
      confirmLabel: t('fleet.leave'),
    };
    if (!(await mayRemove('vehicle', vehicle, question))) return;
    tellOutcome(await accounts.outcomeOf(await accounts.leaveVehicle(id)), {
      waiting: t('fleet.leavingWaits', { plate }),
      done: t('fleet.left', { plate }),
    });
  });
  return leave;
}
