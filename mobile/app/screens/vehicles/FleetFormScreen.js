import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { Button, StatusChip } from '../../components/base';
import { FormScreen } from '../../components/forms/FormScreen';
import { RejectReason } from '../../components/vehicles/FleetCard';
import { t } from '../../content';

/** What the vehicle and trailer forms share. `fleetForm` is from useFleetForm. */
export function FleetFormScreen({ fleetForm: { kind, form, record, remove }, openAt, children }) {
  const navigation = useNavigation();
  return (
    <FormScreen
      form={form}
      openAt={openAt}
      title={record?.plate ?? t(`fleet.${kind}.newTitle`)}
      subtitle={record && t(`labels.fleetKind.${kind}`)}
      saveLabel={t(record?.status === 'rejected' ? 'fleet.resubmit' : 'common.save')}
      onBack={navigation.goBack}
    >
      {record?.status && <StatusChip status={record.status} />}
      {record && <RejectReason record={record} />}
      {children}
      {record && (
        <Button
          variant="destructive"
          icon={Trash}
          title={t(`fleet.${kind}.delete`)}
          onPress={remove}
        />
      )}
    </FormScreen>
  );
}
