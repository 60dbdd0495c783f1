import { isUnseenDriver, profileRefusals } from '@freight/domain/identity';
import { profileSchema } from '@freight/domain/schemas/profile';
import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { z } from 'zod';
import { t } from '../../content';
import { trueNow } from '../../content/format';
import { selectProfile, selectVehicles } from '../../services/features/accounts/selectors';
import { selectActiveTrips } from '../../services/features/trips/selectors';
import { formValuesOf } from '../forms/formValues';
import { useDraftForm } from '../forms/useDraftForm';
import { useCommands, useRegion, useUserId } from '../useCore';
import { agreesToReview } from './useFleetForm';

export const PROFILE_DRAFT = 'profile';

const consented = z.literal(true, 'consent_required');
const withBox = (fields) => ({ ...formValuesOf(fields), consented: fields.consented === true });

/** The profile's form. With `isSetup`, it also has the box `consented`, which must be ticked. */
export function useProfileForm({ isSetup, onSaved }) {
  const { accounts } = useCommands();
  const store = useStore();
  const userId = useUserId();
  const profile = useSelector(selectProfile);
  const region = useRegion();
  const schema = useMemo(() => {
    const fields = profileSchema({ region, now: trueNow });
    return isSetup ? fields.safeExtend({ consented }) : fields;
  }, [region, isSetup]);
  const drives = ({ driverId }) => driverId === userId;

  function refusalOf(values) {
    const isOnService = selectActiveTrips(store.getState()).some(drives);
    const refusals = Object.entries(profileRefusals(profile, values, { isOnService }));
    const worded = refusals.map(([name, code]) => [name, t(`messages.${code}`)]);
    return refusals.length > 0 && { fields: Object.fromEntries(worded) };
  }

  // A vehicle with no driver may be one that its owner chose to drive without having the role.
  function platesToReview(values) {
    if (!isUnseenDriver(profile, values)) return [];
    const awaitsRole = (vehicle) =>
      !profile.roles.includes('driver') && !vehicle.driverId && !vehicle.driverPhone;
    return selectVehicles(store.getState())
      .filter(
        (vehicle) => vehicle.status === 'approved' && (drives(vehicle) || awaitsRole(vehicle)),
      )
      .map(({ plate }) => plate);
  }

  async function onSave({ consented: isTicked, ...values }, seen) {
    const known = !profile.isNew && refusalOf(values);
    if (known) return known;
    const plates = platesToReview(values);
    if (plates.length > 0 && !(await agreesToReview(t('account.reviewAgainTitle'), plates)))
      return null;

    if (isTicked) await accounts.consent();
    const { refusal } = await accounts.save({
      kind: 'profile',
      id: userId,
      values,
      seen,
      draftKey: PROFILE_DRAFT,
    });
    if (!refusal) onSaved();
    return refusal;
  }

  return useDraftForm({
    kind: 'profile',
    draftKey: PROFILE_DRAFT,
    record: profile,
    schema,
    valuesOf: isSetup ? withBox : formValuesOf,
    onSave,
  });
}
