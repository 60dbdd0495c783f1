import { changedNames } from '@freight/domain/edits/merge';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { confirm, toast } from '../../components/feedback';
import { t } from '../../content';
import { selectEditable, selectOwnsPlate } from '../../services/features/accounts/selectors';
import { useDraftForm } from '../forms/useDraftForm';
import { useCommands } from '../useCore';
import { useDeleteFromFleet } from './useFleetRemoval';

export const agreesToReview = (title, plates) =>
  confirm({
    icon: Hourglass,
    tone: 'warning',
    title,
    message: t('fleet.reviewAgainHelp', { count: plates.length, plates: plates.join(', ') }),
    confirmLabel: t('fleet.reviewAgain'),
    cancelLabel: t('fleet.keepEditing'),
  });

/**
 * The form of a vehicle or trailer: a new one, or the one with `openedId`.
 *
 * `check(values, record)` may stop a save by resolving to false or to a refusal.
 * `changesMore(values, record)` says that saving matters although the fields are the same.
 */
export function useFleetForm({ kind, openedId, check, changesMore, ...rules }) {
  const navigation = useNavigation();
  const store = useStore();
  const { accounts, drafts, outbox } = useCommands();
  const [id, setId] = useState(openedId);
  const record = useSelector((state) => selectEditable(state, kind, id));
  const draftKey = `${kind}:${id ?? 'new'}`;
  const close = () => navigation.isFocused() && navigation.goBack();

  async function closeUnchanged() {
    await drafts.remove(draftKey);
    if (record.refusal) await outbox.dismiss(record.refusal.entryId);
    toast(t('fleet.unchanged'));
    close();
  }

  async function onSave(values, seen) {
    const isStanding = ['approved', 'pending_review'].includes(record?.status);
    const isUnchanged = changedNames(record ?? {}, values).length === 0;
    if (isStanding && isUnchanged && !changesMore?.(values, record)) return closeUnchanged();
    if (values.plate !== record?.plate && selectOwnsPlate(store.getState(), kind, values.plate)) {
      return { fields: { plate: t('messages.plate_repeated') } };
    }
    const checked = (await check?.(values, record)) ?? true;
    if (checked !== true) return checked;
    if (
      record?.status === 'approved' &&
      !(await agreesToReview(t('fleet.reviewAgainTitle'), [record.plate]))
    )
      return null;

    const saved = await accounts.save({ kind, id, values, seen, draftKey });
    if (saved.refusal) {
      setId(saved.id);
      return saved.refusal;
    }
    const { plate } = values;
    const isQueued = selectEditable(store.getState(), kind, saved.id)?.pending;
    if (isQueued) toast(t('fleet.savedOnPhone', { plate }), { icon: Clock });
    else toast(t('fleet.sentToReview', { plate }));
    close();
    return null;
  }

  const form = useDraftForm({ ...rules, kind, draftKey, record, onSave });
  const remove = useDeleteFromFleet({ kind, record, draftKey, onDeleted: close });
  return { kind, form, record, draftKey, remove };
}
