import { LIMITS } from '@freight/domain/limits';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { confirm, inform } from '../../components/feedback';
import { t } from '../../content';
import { sumsOwed } from '../../content/terms';
import { selectOnline } from '../../services/kernel/sync/slice';
import { selectActiveTrips, selectDrivenTrip } from '../../services/features/trips/selectors';
import { useAction } from '../useAction';
import { useCommands, useCore } from '../useCore';

/** Tries to send what is queued, then says what signing out would cost. Returns `[run, busy]`. */
export function useSignOut() {
  const core = useCore();
  const commands = useCommands();
  return useAction(async () => {
    const count = await commands.sendBeforeSignOut();
    const costs = [
      count > 0 && t('account.signOutUnsent', { count }),
      selectDrivenTrip(core.store.getState()) && t('account.signOutTracked'),
    ].filter(Boolean);
    const agreed = await confirm({
      icon: LogOut,
      tone: costs.length > 0 ? 'error' : 'brand',
      title: t('account.signOutTitle'),
      message: costs.join('\n\n') || t('account.signOutWipes'),
      confirmLabel: t('account.signOut'),
      cancelLabel: t('account.stay'),
      destructive: true,
    });
    if (agreed) await core.signOut();
  });
}

function whyNotDelete(state) {
  if (selectActiveTrips(state).length > 0) return t('messages.account_on_service');
  return selectOnline(state) ? null : t('common.needsConnection');
}

export function useDeleteAccount() {
  const { store } = useCore();
  const { accounts, money } = useCommands();
  return useAction(async () => {
    const obstacle = whyNotDelete(store.getState());
    if (obstacle) {
      await inform({ title: t('account.deleteBlocked'), message: obstacle });
      return;
    }
    const amount = sumsOwed(await money.fetchEarnings());
    const help = t('account.deleteHelp', { days: LIMITS.proofKeptDays });
    const agreed = await confirm({
      icon: Trash,
      title: t('account.deleteTitle'),
      message: amount ? `${t('money.deleteOwed', { amount })}\n\n${help}` : help,
      confirmLabel: t('account.deleteAccount'),
      cancelLabel: t('account.keepAccount'),
      destructive: true,
    });
    if (agreed) await accounts.deleteAccount();
  });
}
