import { BODY_TYPES } from '@freight/domain/vocabulary';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/base';
import { FormDate, FormPicker, FormPills, FormText } from '../../components/forms/FormFields';
import { phoneMask, plateMask } from '../../components/forms/masks';
import { t } from '../../content';
import { isTextLarge, space } from '../../design-system';
import { useVehicleForm } from '../../hooks/accounts/useVehicleForm';
import { useToday } from '../../hooks/useToday';
import { FormPhoto } from '../photos/FormPhoto';
import { FleetFormScreen } from './FleetFormScreen';

function VehicleForm({ id, field }) {
  const fleetForm = useVehicleForm(id);
  const { form, draftKey, ownerDrives } = fleetForm;
  const today = useToday();
  const hiresDriver = form.watch('driver') === 'other';
  const bodyTypes = BODY_TYPES.map((value) => ({ value, label: t(`labels.bodyType.${value}`) }));
  const drivers = [
    { value: 'self', label: t('fleet.driverSelf') },
    { value: 'other', label: t('fleet.driverOther') },
  ];
  const isStacked = isTextLarge() || form.clashes.length > 0;
  return (
    <FleetFormScreen fleetForm={fleetForm} openAt={field}>
      <FormText name="plate" label={t('fleet.vehicle.plate')} mask={plateMask} upperCase />
      <FormPicker name="bodyType" label={t('fleet.bodyType')} options={bodyTypes} />
      <FormText name="brand" label={t('fleet.brand')} />
      <View style={isStacked ? styles.stack : styles.pair}>
        <FormText
          name="modelYear"
          label={t('fleet.modelYear')}
          inputMode="numeric"
          style={!isStacked && styles.half}
        />
        <FormText
          name="capacityKg"
          label={t('fleet.capacity')}
          unit="kg"
          inputMode="numeric"
          style={!isStacked && styles.half}
        />
      </View>
      <FormPills
        name="driver"
        label={t('fleet.driver')}
        options={drivers}
        show={(driver, { driverPhone }) =>
          driver === 'self' ? t('fleet.driverSelf') : driverPhone
        }
        hint={!hiresDriver && !ownerDrives && t('fleet.ownerDoesNotDrive')}
      />
      {hiresDriver && (
        <FormText
          name="driverPhone"
          label={t('fleet.driverPhone')}
          hint={t('fleet.driverPhoneHint')}
          inputMode="tel"
          mask={phoneMask}
        />
      )}
      <Section title={t('fleet.documents')} style={styles.section}>
        <FormPhoto name="registrationPhotoId" label={t('fleet.vehicle.photo')} formKey={draftKey} />
        <FormDate name="insuranceExpiry" label={t('fleet.insuranceExpiry')} min={today} />
        <FormPhoto name="insurancePhotoId" label={t('fleet.insurancePhoto')} formKey={draftKey} />
        <FormDate
          clearable
          name="roadworthinessExpiry"
          label={t('fleet.roadworthinessExpiry')}
          hint={t('fleet.roadworthinessHint')}
          min={today}
        />
      </Section>
    </FleetFormScreen>
  );
}

// A reminder may open another vehicle while this screen is up.
export const VehicleFormScreen = ({ route: { params } }) => (
  <VehicleForm key={params?.id} {...params} />
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  stack: { gap: space.md },
  half: { flex: 1 },
  section: { gap: space.md },
});
