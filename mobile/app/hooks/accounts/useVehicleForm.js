import { vehicleSchema } from '@freight/domain/schemas/vehicle';
import { readLine } from '@freight/domain/typed';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { confirm } from '../../components/feedback';
import { t } from '../../content';
import { trueNow } from '../../content/format';
import { formatPhone } from '../../content/format';
import { selectProfile } from '../../services/features/accounts/selectors';
import { formValuesOf } from '../forms/formValues';
import { messageFor } from '../useAction';
import { useCommands, useRegion } from '../useCore';
import { useFleetForm } from './useFleetForm';

function valuesOf(vehicle) {
  const values = formValuesOf(vehicle);
  return { ...values, driver: values.driverPhone ? 'other' : 'self' };
}

// To the API no phone means that the owner drives, so an empty box must not pass for that choice.
const phoneByChoice = ({ driver, driverPhone, ...values }) => ({
  ...values,
  driverPhone: driver === 'self' ? null : readLine(driverPhone) || '?',
});

async function confirmDriver(accounts, phone) {
  let name;
  try {
    name = await accounts.lookUpDriver(phone);
  } catch (error) {
    const message =
      error.code === 'no_answer'
        ? t('fleet.driverNeedsConnection')
        : (error.fields?.phone ?? messageFor(error));
    return { fields: { driverPhone: message } };
  }
  return confirm({
    icon: UserRound,
    title: t('fleet.inviteTitle', { name }),
    message: t('fleet.inviteHelp', { phone: formatPhone(phone) }),
    confirmLabel: t('fleet.invite'),
    cancelLabel: t('fleet.keepEditing'),
  });
}

export function useVehicleForm(openedId) {
  const { accounts } = useCommands();
  const region = useRegion();
  const ownerDrives = useSelector((state) => selectProfile(state)?.roles.includes('driver'));
  const schema = useMemo(
    () => z.preprocess(phoneByChoice, vehicleSchema({ region, now: trueNow })),
    [region],
  );
  const fleetForm = useFleetForm({
    kind: 'vehicle',
    openedId,
    schema,
    valuesOf,
    together: [['driver', 'driverPhone']],
    check({ driverPhone }, vehicle) {
      if (driverPhone === vehicle?.driverPhone) return true;
      if (vehicle?.busy) return { fields: { driver: t('messages.driver_on_service') } };
      return !driverPhone || confirmDriver(accounts, driverPhone);
    },
    // After its driver has left, saving "Me" gives the vehicle a driver again.
    changesMore: (_values, vehicle) => ownerDrives && !vehicle.driverId && !vehicle.driverPhone,
  });
  return { ...fleetForm, ownerDrives };
}
