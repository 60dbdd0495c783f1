import { eventOf, isActive, nextStatus } from '@freight/domain/tripFlow';
import Headset from 'lucide-react-native/icons/headset';
import PackageSearch from 'lucide-react-native/icons/package-search';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Button, DetailRow, Screen, Section } from '../../components/base';
import { EmptyState, ErrorState, SkeletonCards } from '../../components/feedback';
import { BannersContext } from '../../components/feedback/Banner';
import { CargoCard } from '../../components/offers/Terms';
import { Timeline } from '../../components/trips/Timeline';
import { ProofNotice, TripNotices } from '../../components/trips/TripNotices';
import { TripSummary } from '../../components/trips/TripSummary';
import { t } from '../../content';
import { numbered, platesOf, routeName } from '../../content/terms';
import { STATUS_ICONS } from '../../design-system';
import { useAttention } from '../../hooks/trips/useAttention';
import { useNextStep } from '../../hooks/trips/useNextStep';
import { useTrip } from '../../hooks/trips/useTrip';
import { useTripCapture } from '../../hooks/trips/useTripCapture';
import { useAction } from '../../hooks/useAction';
import { useCommands, useOnline, useUserId } from '../../hooks/useCore';
import { useNow } from '../../hooks/useNow';
import { useStays } from '../../hooks/waiting/useStays';
import { hasStuckPhoto } from '../../services/features/trips/progress';
import { ChatButton } from '../chat/ChatButton';
import { ShareRows } from '../sharing/ShareRows';
import { ServiceAccountRow } from '../money/entrances';
import { NextStop, OtherStops } from '../stops/Stops';
import { OtherPhoneNotice } from '../tracking/OtherPhoneNotice';
import { TripTracking } from '../tracking/TripTracking';
import { TroubleNotice } from '../tracking/TroubleNotice';
import { ArrivalSuggestion, PastStays, PresentStay } from '../waiting/Waiting';
import { CancelTrip } from './CancelTrip';
import { SupportContacts } from './contacts';
import { Manifest } from './Manifest';
import { StuckPhotos } from './StuckPhotos';
import { NeededPhotos, OtherPhotos } from './TripPhotos';
import { UnseenChanges } from './UnseenChanges';
import { WayBack } from './WayBack';

function NextStepButton({ trip, onAddPhoto }) {
  const [takeStep, busy] = useNextStep(trip, onAddPhoto);
  const status = nextStatus(trip.status);
  return (
    <Button
      icon={STATUS_ICONS[status]}
      title={t(`trips.steps.${status}`)}
      disabled={busy}
      style={styles.nextStep}
      onPress={takeStep}
    />
  );
}

function NextLoadButton({ trip: { status, offer }, navigation }) {
  const { changeSearch } = useCommands().offers;
  const town = status === 'delivered' && offer.destCity;
  function findLoad() {
    const origin = { name: town, department: offer.destDepartment ?? undefined };
    // The filters that describe the truck still hold.
    if (town) changeSearch({ origin, destination: null, date: null });
    navigation.popTo('Tabs', { screen: 'Offers' });
  }
  return (
    <Button
      variant="secondary"
      icon={PackageSearch}
      title={town ? t('trips.findNextLoad', { town }) : t('trips.findLoad')}
      onPress={findLoad}
    />
  );
}

const isLeftLoaded = (trip) => Boolean(trip.unsettledSince) && !eventOf(trip, 'delivered');

const SupportButton = ({ trip, navigation }) => (
  <Button
    icon={Headset}
    title={t('settling.unsettled.ask')}
    onPress={() => navigation.navigate('Chat', { serviceId: trip.id })}
  />
);

function TripDetail({ trip, reload, navigation }) {
  const commands = useCommands();
  const isDriver = trip.driverId === useUserId();
  const online = useOnline();
  const now = useNow();
  const addPhoto = useTripCapture(trip);
  const active = isActive(trip.status);
  const [refresh, refreshing] = useAction(() => Promise.all([commands.outbox.retry(), reload()]));
  const page = useAttention(trip);
  const stays = useStays(trip, now);

  const Afterwards = isLeftLoaded(trip) ? SupportButton : NextLoadButton;
  const footer = active ? (
    isDriver && <NextStepButton trip={trip} onAddPhoto={addPhoto} />
  ) : (
    <Afterwards trip={trip} navigation={navigation} />
  );
  const photos = { trip, isDriver, onAdd: addPhoto };
  const proof = <ProofNotice trip={trip} online={online} />;
  // On the road it comes and goes with every tap, so there it must not push the buttons about.
  const proofLeads = !active || hasStuckPhoto(trip);
  // The delivery's photos are hours away for most of the drive.
  const mapLeads = trip.status === 'in_transit' && !stays.at(-1)?.isOngoing;

  return (
    <Screen
      title={numbered(t('trips.title'), trip.offer)}
      subtitle={routeName(trip.offer)}
      offlineText={active && isDriver ? t('trips.offline') : undefined}
      action={<ChatButton serviceId={trip.id} />}
      footer={footer}
      scrollRef={page}
      refreshing={refreshing}
      onRefresh={refresh}
      onBack={navigation.goBack}
    >
      <TripNotices trip={trip} isDriver={isDriver} now={now} />
      <UnseenChanges trip={trip} isDriver={isDriver} />
      {proofLeads && proof}
      <StuckPhotos trip={trip} />
      <OtherPhoneNotice serviceId={trip.id} />
      <TroubleNotice serviceId={trip.id} />
      <ArrivalSuggestion trip={trip} />
      <TripSummary trip={trip}>
        {active && <NextStop trip={trip} isDriver={isDriver} />}
      </TripSummary>
      {!active && <ServiceAccountRow trip={trip} />}
      <Manifest trip={trip} isDriver={isDriver} />
      <PresentStay trip={trip} stays={stays} isDriver={isDriver} />
      {!active && <ShareRows trip={trip} now={now} />}
      {mapLeads && <TripTracking trip={trip} />}
      <NeededPhotos {...photos} />
      {!proofLeads && proof}
      {!mapLeads && <TripTracking trip={trip} />}
      <OtherStops trip={trip} />
      <PastStays trip={trip} stays={stays} />
      {active && <ShareRows trip={trip} now={now} />}
      <Section title={t('trips.timeline')}>
        <Timeline trip={trip} now={now} />
      </Section>
      <OtherPhotos {...photos} />
      <Section title={t('trips.load')}>
        <CargoCard offer={trip.offer}>
          <DetailRow
            icon={Truck}
            label={t('offers.vehicle')}
            value={platesOf(trip)}
            note={trip.driverName}
          />
        </CargoCard>
      </Section>
      {active && <ServiceAccountRow trip={trip} />}
      <SupportContacts serviceId={trip.id} />
      {active && <CancelTrip trip={trip} isDriver={isDriver} now={now} onOpen={reload} />}
      {active && <WayBack trip={trip} />}
    </Screen>
  );
}

export function TripDetailScreen({ navigation, route }) {
  const { trip, fetch, reload } = useTrip(route.params.serviceId);
  const banners = useContext(BannersContext);
  if (trip) {
    return (
      <BannersContext value={banners.filter(({ serviceId }) => serviceId !== trip.id)}>
        <TripDetail key={trip.id} trip={trip} reload={reload} navigation={navigation} />
      </BannersContext>
    );
  }
  return (
    <Screen title={t('trips.title')} onBack={navigation.goBack}>
      {fetch === 'pending' && <SkeletonCards count={2} />}
      {fetch === 'failed' && <ErrorState onRetry={reload} />}
      {['found', 'missing'].includes(fetch) && (
        <EmptyState icon={SearchX} title={t('trips.missing')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ nextStep: { minHeight: 60 } });
