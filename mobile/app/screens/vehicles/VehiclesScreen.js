import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, MenuRow, RowsCard, Screen, Section } from '../../components/base';
import { CardList, Notice, Sheet } from '../../components/feedback';
import { FLEET_ICONS, FleetCard } from '../../components/vehicles/FleetCard';
import { t } from '../../content';
import { space, Text } from '../../design-system';
import { useLeaveVehicle } from '../../hooks/accounts/useFleetRemoval';
import { useAction } from '../../hooks/useAction';
import { useCommands, useRegion, useUserId } from '../../hooks/useCore';
import { useRefresher } from '../../hooks/useRefresher';
import { useToday } from '../../hooks/useToday';
import {
  selectInvitations,
  selectTrailers,
  selectVehicles,
} from '../../services/features/accounts/selectors';
import { InvitationAnswer } from './InvitationAnswer';
import { TrucksLink } from './TrucksLink';

const FORMS = { vehicle: 'VehicleForm', trailer: 'TrailerForm' };

function Refused({ title, refusal }) {
  const { outbox } = useCommands();
  const [dismiss] = useAction(() => outbox.dismiss(refusal.entryId));
  return (
    <Notice tone="error" icon={CircleAlert} title={title} message={refusal.message}>
      <Button compact variant="secondary" title={t('common.ok')} onPress={dismiss} />
    </Notice>
  );
}

function FleetRow({ kind, record, heading, isInvitation, onEdit }) {
  const userId = useUserId();
  const today = useToday();
  const region = useRegion();
  const leave = useLeaveVehicle();
  const isOwn = record.ownerId === userId;
  return (
    <View style={styles.row}>
      {heading && <Section title={heading} />}
      {record.refusal && !record.refusal.values && (
        <Refused
          title={t(isInvitation ? 'fleet.answerRefused' : 'fleet.removalRefused', {
            plate: record.plate,
          })}
          refusal={record.refusal}
        />
      )}
      <FleetCard
        kind={kind}
        record={record}
        userId={userId}
        today={today}
        region={region}
        onPress={isOwn ? () => onEdit(kind, record.id) : undefined}
      >
        {isInvitation && <InvitationAnswer vehicle={record} />}
        {!isOwn && !isInvitation && kind === 'vehicle' && (
          <Button
            compact
            variant="secondary"
            title={t('fleet.leave')}
            onPress={() => leave(record)}
          />
        )}
      </FleetCard>
    </View>
  );
}

const rowsOf = (kind, records, heading) =>
  records.map((record, index) => ({
    id: record.id,
    kind,
    record,
    heading: index === 0 && heading,
  }));

function AddSheet({ visible, onClose, onChoose }) {
  const chosen = useRef(null);
  const close = (kind) => {
    chosen.current = kind;
    onClose();
  };
  return (
    <Sheet
      visible={visible}
      title={t('fleet.addTitle')}
      onClose={() => close(null)}
      onHidden={() => chosen.current && onChoose(chosen.current)}
    >
      <RowsCard>
        {Object.entries(FLEET_ICONS).map(([kind, icon]) => (
          <MenuRow
            key={kind}
            icon={icon}
            label={t(`labels.fleetKind.${kind}`)}
            title={t(`labels.fleetKind.${kind}`)}
            subtitle={t(`fleet.${kind}.nameHelp`)}
            onPress={() => close(kind)}
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}

export function VehiclesScreen({ navigation }) {
  const vehicles = useSelector(selectVehicles);
  const invitations = useSelector(selectInvitations);
  const trailers = useSelector(selectTrailers);
  const load = useRefresher('fleet');
  const [adding, setAdding] = useState(false);
  const openForm = (kind, id) => navigation.navigate(FORMS[kind], { id });
  const rows = [
    ...rowsOf('vehicle', invitations, t('fleet.invitations')).map((row) => ({
      ...row,
      isInvitation: true,
    })),
    ...rowsOf('vehicle', vehicles, invitations.length > 0 && t('fleet.vehicles')),
    ...rowsOf('trailer', trailers, t('fleet.trailers')),
  ];
  const top = (
    <View style={styles.top}>
      <Text variant="title" style={styles.title}>
        {t('fleet.title')}
      </Text>
      <Button
        compact
        icon={Plus}
        title={t('fleet.add')}
        label={t('fleet.addLabel')}
        onPress={() => setAdding(true)}
      />
    </View>
  );
  return (
    <Screen title={t('common.tabs.Vehicles')} scroll={false}>
      <CardList
        load={load}
        empty={{
          icon: FLEET_ICONS.vehicle,
          title: t('fleet.empty'),
          message: t('fleet.emptyHelp'),
        }}
        data={rows}
        renderItem={({ item }) => <FleetRow {...item} onEdit={openForm} />}
        ListHeaderComponent={
          <View style={styles.row}>
            {top}
            <TrucksLink />
          </View>
        }
      />
      <AddSheet visible={adding} onClose={() => setAdding(false)} onChoose={openForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  title: { flexGrow: 1 },
  row: { gap: space.sm },
});
