import { LIMITS } from '@freight/domain/limits';
import Bookmark from 'lucide-react-native/icons/bookmark';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton, MenuRow, OptionList, WaitingChip } from '../../components/base';
import { Notice } from '../../components/feedback';
import { t } from '../../content';
import { filterName, radiusName } from '../../content/terms';
import { Text } from '../../design-system';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { selectLanes } from '../../services/features/offers/savedLanes';
import { endsOf, isSameLane } from '../../services/features/offers/search';

const laneName = ({ origin, destination }) =>
  t(`offers.${!origin ? 'lanes.to' : destination ? 'route' : 'lanes.from'}`, {
    origin: filterName(origin),
    destination: filterName(destination),
  });

function Lane({ lane, onChoose }) {
  const { removeLane } = useCommands().offers;
  const [remove] = useAction(() => removeLane(lane.id));
  const ends = endsOf(lane);
  return (
    <View style={styles.lane}>
      <View style={styles.name}>
        <MenuRow
          icon={Bookmark}
          title={laneName(ends)}
          subtitle={ends.origin?.radiusKm && radiusName(ends.origin)}
          trailing={false}
          onPress={() => onChoose(ends)}
        />
      </View>
      <IconButton
        icon={X}
        color="secondaryText"
        label={t('offers.lanes.remove', { lane: laneName(ends) })}
        onPress={remove}
      />
    </View>
  );
}

function SaveSearch({ search, lanes }) {
  const { saveLane } = useCommands().offers;
  const [save, saving] = useAction(() => saveLane(search));
  const note = (text) => <Text color="secondaryText">{t(text)}</Text>;
  if (!search.origin && !search.destination) return note('offers.lanes.howToSave');
  if (lanes.some((lane) => isSameLane(endsOf(lane), search))) return null;
  if (lanes.length >= LIMITS.lanes) return note('messages.too_many_lanes');
  return (
    <Button
      title={t('offers.lanes.save', { lane: laneName(search) })}
      busy={saving}
      onPress={save}
    />
  );
}

/** The content of the My lanes sheet. `onChoose` gets a lane's two filters. */
export function SavedLanes({ search, onChoose }) {
  const { loadLanes, limitNotificationsToLanes } = useCommands().offers;
  const { items, limitsNotifications, isWaiting, refusal } = useSelector(selectLanes);
  const [limit] = useAction(limitNotificationsToLanes);
  useEffect(() => void loadLanes(), [loadLanes]);

  return (
    <>
      {refusal && <Notice tone="error" message={refusal.message} />}
      {items.length > 0 && (
        <View>
          {items.map((lane) => (
            <Lane key={lane.id} lane={lane} onChoose={onChoose} />
          ))}
        </View>
      )}
      {items.length === 0 && <Text>{t('offers.lanes.why')}</Text>}
      <SaveSearch search={search} lanes={items} />
      {items.length > 0 && (
        <>
          <Text variant="strong">{t('offers.lanes.notify')}</Text>
          <OptionList
            label={t('offers.lanes.notify')}
            options={[
              { value: false, label: t('offers.lanes.notifyAll') },
              { value: true, label: t('offers.lanes.notifyThese') },
            ]}
            value={limitsNotifications}
            onChange={limit}
          />
        </>
      )}
      {isWaiting && <WaitingChip />}
    </>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
