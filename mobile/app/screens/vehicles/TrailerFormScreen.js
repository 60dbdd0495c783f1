import { trailerSchema } from '@freight/domain/schemas/trailer';
import { useMemo } from 'react';
import { FormText } from '../../components/forms/FormFields';
import { t } from '../../content';
import { useFleetForm } from '../../hooks/accounts/useFleetForm';
import { useRegion } from '../../hooks/useCore';
import { FormPhoto } from '../photos/FormPhoto';
import { FleetFormScreen } from './FleetFormScreen';

export function TrailerFormScreen({ route }) {
  const region = useRegion();
  const schema = useMemo(() => trailerSchema({ region }), [region]);
  const fleetForm = useFleetForm({ kind: 'trailer', openedId: route.params?.id, schema });
  return (
    <FleetFormScreen fleetForm={fleetForm}>
      <FormText name="plate" label={t('fleet.trailer.plate')} upperCase />
      <FormText
        name="trailerType"
        label={t('fleet.trailerType')}
        hint={t('fleet.trailerTypeHint')}
        autoCapitalize="sentences"
      />
      <FormText name="capacityKg" label={t('fleet.capacity')} unit="kg" inputMode="numeric" />
      <FormPhoto
        name="registrationPhotoId"
        label={t('fleet.trailer.photo')}
        formKey={fleetForm.draftKey}
      />
    </FleetFormScreen>
  );
}
