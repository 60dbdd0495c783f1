import { ENTRIES } from '@freight/domain/contract/names/entries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headset from 'lucide-react-native/icons/headset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext } from 'react';
import { useSelector, useStore } from 'react-redux';
import { Button, Card, CardHeading, Screen } from '../../components/base';
import { EmptyState, toast } from '../../components/feedback';
import { BannersContext } from '../../components/feedback/Banner';
import { t } from '../../content';
import { formatDateTime } from '../../content/format';
import { loadName } from '../../content/terms';
import { Text } from '../../design-system';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { selectStuck } from '../../services/features/diagnostics/selectors';
import { selectRecords } from '../../services/kernel/records/slice';

const NAMES = {
  [ENTRIES.step]: ({ status }) => t(`trips.steps.${status}`),
  [ENTRIES.cancel]: () => t('trips.steps.cancelled'),
  [ENTRIES.mark]: ({ kind }) => t(`waiting.marks.${kind}`),
  [ENTRIES.addPhoto]: ({ kind }) => t(`labels.photoKind.${kind}`),
  [ENTRIES.message]: () => t('problems.stuck.message'),
  [ENTRIES.save]: ({ values }) => values.plate ?? t('problems.stuck.profile'),
  pings: () => t('problems.stuck.positions'),
};

function StuckCard({ type, subject, payload, createdAt }) {
  const trip = useSelector((state) => selectRecords(state, 'trip')[subject]);
  const facts = [trip && loadName(trip.offer), createdAt && formatDateTime(createdAt)];
  return (
    <Card>
      <CardHeading
        icon={TriangleAlert}
        tone="error"
        title={NAMES[type]?.(payload) ?? t('problems.stuck.change')}
        subtitle={facts.filter(Boolean).join('\n')}
      />
    </Card>
  );
}

/** What a bug keeps from being sent, and what the user can do about it. */
export function StuckScreen({ navigation }) {
  const store = useStore();
  const { outbox } = useCommands();
  const stuck = useSelector(selectStuck);
  const banners = useContext(BannersContext);
  const [retry, busy] = useAction(async () => {
    await outbox.retryStuck();
    if (selectStuck(store.getState()).length > 0)
      toast(t('problems.stuck.again'), { tone: 'error' });
  });

  const footer = stuck.length > 0 && (
    <>
      <Button title={t('common.retry')} busy={busy} onPress={retry} />
      <Button
        variant="secondary"
        icon={Headset}
        title={t('problems.stuck.support')}
        onPress={() => navigation.navigate('Chat', undefined, { pop: true })}
      />
    </>
  );
  return (
    <BannersContext value={stuck.length > 0 ? banners.slice(1) : banners}>
      <Screen title={t('problems.stuck.title')} footer={footer} onBack={navigation.goBack}>
        {stuck.length > 0 ? (
          <Text>{t('problems.stuck.help')}</Text>
        ) : (
          <EmptyState
            icon={CircleCheck}
            title={t('problems.stuck.none')}
            message={t('problems.stuck.noneHelp')}
          />
        )}
        {stuck.map((item) => (
          <StuckCard key={item.id} {...item} />
        ))}
      </Screen>
    </BannersContext>
  );
}
