import { missingCategory } from '@freight/domain/licence';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Container from 'lucide-react-native/icons/container';
import KeyRound from 'lucide-react-native/icons/key-round';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatPhone, formatWeight } from '../../content/format';
import { space, tones } from '../../design-system';
import { ExpiryLine } from '../account/ExpiryLine';
import { Card, CardHeading, Chip, Divider, Fact, Facts, StatusChip, WaitingChip } from '../base';
import { Notice } from '../feedback';

export const FLEET_ICONS = { vehicle: Truck, trailer: Container };

export function driverOf({ driverId, driverName, invitedName, driverPhone }, userId) {
  if (driverId === userId) return t('fleet.youDrive');
  if (driverId || !driverPhone) return driverName ?? t('fleet.noDriver');
  return t('fleet.invited', { name: invitedName ?? formatPhone(driverPhone) });
}

/** Says that the `held` licence category is too low for the vehicle. */
export function CategoryLine({ held, vehicle, region }) {
  const needed = missingCategory(held, vehicle, region);
  return (
    needed && (
      <Fact icon={TriangleAlert} color={tones.warning.text}>
        {t('fleet.categoryTooLow', { needed, held })}
      </Fact>
    )
  );
}

export const ExpiryLines = ({ vehicle, today }) => (
  <>
    <ExpiryLine document="insurance" expiry={vehicle.insuranceExpiry} today={today} />
    <ExpiryLine document="roadworthiness" expiry={vehicle.roadworthinessExpiry} today={today} />
    <ExpiryLine document="licence" expiry={vehicle.driverLicenceExpiry} today={today} />
  </>
);

export const RejectReason = ({ record }) =>
  record.status === 'rejected' && (
    <Notice
      tone="error"
      icon={CircleAlert}
      title={t('fleet.rejected')}
      message={record.rejectReason}
    />
  );

/** A vehicle or a trailer. Children go at its foot. */
export function FleetCard({ kind, record, userId, today, region, onPress, children }) {
  const isVehicle = kind === 'vehicle';
  const subtitle = isVehicle
    ? `${t(`labels.bodyType.${record.bodyType}`)} · ${record.brand} ${record.modelYear}`
    : record.trailerType;
  return (
    <Card testID={kind} onPress={onPress}>
      <View style={styles.chips}>
        {record.status && <StatusChip status={record.status} />}
        {record.pending && <WaitingChip />}
        {record.busy && <Chip icon={Route} label={t('fleet.onService')} />}
        {record.refusal?.values && (
          <Chip tone="error" icon={CircleAlert} label={t('forms.notSaved')} />
        )}
      </View>
      <CardHeading
        icon={FLEET_ICONS[kind]}
        title={record.plate}
        subtitle={subtitle}
        opens={Boolean(onPress)}
      />
      <Divider />
      <Facts>
        <Fact icon={Weight}>{formatWeight(record.capacityKg)}</Fact>
        {isVehicle && <Fact icon={UserRound}>{driverOf(record, userId)}</Fact>}
        {record.ownerId !== userId && <Fact icon={KeyRound}>{t('fleet.someoneElses')}</Fact>}
      </Facts>
      <ExpiryLines vehicle={record} today={today} />
      <CategoryLine held={record.driverLicenceCategory} vehicle={record} region={region} />
      <RejectReason record={record} />
      {record.refusal?.values && (
        <Notice tone="error" icon={CircleAlert} message={reasonOf(record.refusal)} />
      )}
      {children}
    </Card>
  );
}

const reasonOf = ({ code, fields = {}, message }) =>
  code === 'edit_clash' ? message : (Object.values(fields)[0] ?? message);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
