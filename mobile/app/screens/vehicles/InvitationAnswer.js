import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/base';
import { confirm } from '../../components/feedback';
import { CategoryLine } from '../../components/vehicles/FleetCard';
import { t } from '../../content';
import { space, Text } from '../../design-system';
import { useAction } from '../../hooks/useAction';
import { useCommands, useRegion } from '../../hooks/useCore';
import { selectProfile } from '../../services/features/accounts/selectors';

/** The foot of the card of a vehicle that the user is invited to drive. */
export function InvitationAnswer({ vehicle }) {
  const { id, plate, ownerName, pending } = vehicle;
  const { accounts } = useCommands();
  const region = useRegion();
  const held = useSelector((state) => selectProfile(state)?.licenceCategory);
  const [agree] = useAction(() => accounts.joinVehicle(id));
  const [decline] = useAction(async () => {
    const isSure = await confirm({
      title: t('fleet.declineTitle', { plate }),
      message: t('fleet.leaveHelp'),
      confirmLabel: t('fleet.decline'),
      destructive: true,
    });
    if (isSure) await accounts.leaveVehicle(id);
  });
  return (
    <>
      <CategoryLine held={held} vehicle={vehicle} region={region} />
      <Text variant="caption">
        {pending
          ? t('fleet.agreementWaits')
          : t('fleet.invitedBy', { name: ownerName ?? t('labels.role.owner') })}
      </Text>
      {!pending && (
        <View style={styles.answers}>
          <Button
            compact
            variant="secondary"
            title={t('fleet.decline')}
            style={styles.answer}
            onPress={decline}
          />
          <Button compact title={t('fleet.agree')} style={styles.answer} onPress={agree} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  answer: { flexGrow: 1 },
});
