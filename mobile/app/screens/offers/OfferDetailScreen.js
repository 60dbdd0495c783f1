import { destinationOf, originOf } from '@freight/domain/distance';
import { offerRefusal } from '@freight/domain/eligibility';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, DetailRow, Divider, Fact, Screen } from '../../components/base';
import { EmptyState, ErrorState, Notice, SkeletonCards } from '../../components/feedback';
import { RouteMap } from '../../components/maps/RouteMap';
import { OfferSkeleton } from '../../components/offers/OfferSkeleton';
import { PAYMENT_TERMS } from '../../components/offers/PaymentTerms';
import { CargoCard, Pay, Schedule } from '../../components/offers/Terms';
import { VehicleChoice } from '../../components/offers/VehicleChoice';
import { t } from '../../content';
import { currentFormat } from '../../content/format';
import { numbered, platesOf, routeName } from '../../content/terms';
import { BarText, space, tones } from '../../design-system';
import { useAccept } from '../../hooks/offers/useAccept';
import { useOffer } from '../../hooks/offers/useOffer';
import { useVehicleChoice } from '../../hooks/offers/useVehicleChoice';
import { useCommands, useOnline, useUserId } from '../../hooks/useCore';
import { useNow } from '../../hooks/useNow';
import { selectEmptyKm } from '../../services/features/offers/slice';
import { selectLoad } from '../../services/kernel/sync/slice';
import { selectActiveTrips } from '../../services/features/trips/selectors';

function Vehicles({ offer, choice }) {
  const userId = useUserId();
  const { isKnown, load } = choice;
  if (isKnown) return <VehicleChoice offer={offer} choice={choice} userId={userId} />;
  return load.error ? <ErrorState onRetry={load.refresh} /> : <SkeletonCards count={1} />;
}

/** Says above Accept what it will use, since the choice itself is further down the page. */
function ChosenVehicle({ choice, onChange, onGoToVehicles }) {
  const { vehicle, hasApproved, choices, trailerChoices } = choice;
  const hasOthers = [choices, trailerChoices].some((each) => each[1] && !each[1].refusal);
  const link = { compact: true, variant: 'link', style: styles.link };
  return (
    <View style={styles.chosen}>
      {vehicle ? (
        <>
          <Fact icon={Truck} color="text">
            {t('offers.withVehicle', { plates: platesOf(choice) })}
          </Fact>
          {hasOthers && <Button {...link} title={t('offers.change')} onPress={onChange} />}
        </>
      ) : (
        <>
          <Fact icon={Info} color={tones.warning.text}>
            {t(hasApproved ? 'offers.noneFits' : 'messages.no_approved_vehicle')}
          </Fact>
          <Button {...link} title={t('offers.goToVehicles')} onPress={onGoToVehicles} />
        </>
      )}
    </View>
  );
}

function OfferDetail({ offer, navigation }) {
  const online = useOnline();
  const emptyKm = useSelector((state) => selectEmptyKm(state, offer.id));
  const ownTrip = useSelector(selectActiveTrips).find((trip) => trip.offerId === offer.id);
  const choice = useVehicleChoice(offer);
  const [accept, accepting] = useAccept(offer, choice);
  const page = useRef(null);
  const vehiclesTop = useRef(0);
  const refusal = offerRefusal(offer, useNow());
  // Expiry alone is only a warning: the phone's clock may be wrong, and the server decides.
  const isGone = !accepting && (Boolean(ownTrip) || offer.status !== 'open');

  function footer() {
    if (isGone && ownTrip) {
      const openTrip = () => navigation.replace('TripDetail', { serviceId: ownTrip.id });
      return (
        <>
          <BarText>
            <Notice tone="success" icon={CircleCheck} title={t('offers.yours')} />
          </BarText>
          <Button title={t('offers.openService')} onPress={openTrip} />
        </>
      );
    }
    return (
      <>
        <BarText>
          {refusal && !accepting && (
            <Notice tone="error" icon={Lock} title={t(`messages.${refusal}`)} />
          )}
          {!isGone && choice.isKnown && (
            <ChosenVehicle
              choice={choice}
              onChange={() => page.current.scrollTo({ y: vehiclesTop.current })}
              onGoToVehicles={() => navigation.popTo('Tabs', { screen: 'Vehicles' })}
            />
          )}
        </BarText>
        {isGone ? (
          <Button variant="secondary" title={t('offers.seeOthers')} onPress={navigation.goBack} />
        ) : (
          <Button
            title={t('offers.accept')}
            busy={accepting}
            disabled={!online || !choice.isKnown}
            onPress={accept}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={numbered(t('offers.title'), offer)}
      subtitle={routeName(offer)}
      offlineText={t('offers.acceptOffline')}
      footer={footer()}
      scrollRef={page}
      onBack={navigation.goBack}
    >
      <RouteMap
        origin={{ ...originOf(offer), name: offer.originCity }}
        destination={{ ...destinationOf(offer), name: offer.destCity }}
        line={offer.road?.line}
        label={t('offers.map', { origin: offer.originCity, destination: offer.destCity })}
      />
      <Card>
        <Pay offer={offer} />
        <Divider />
        <Schedule offer={offer} />
      </Card>
      <CargoCard offer={offer} except={PAYMENT_TERMS}>
        {emptyKm != null && (
          <DetailRow
            icon={LocateFixed}
            label={t('offers.emptyLabel')}
            value={currentFormat().roughDistance(emptyKm)}
            note={t('offers.emptyNote')}
          />
        )}
      </CargoCard>
      {!isGone && (
        <View
          style={styles.vehicles}
          onLayout={({ nativeEvent }) => (vehiclesTop.current = nativeEvent.layout.y)}
        >
          <Vehicles offer={offer} choice={choice} />
        </View>
      )}
    </Screen>
  );
}

export function OfferDetailScreen({ navigation, route }) {
  const commands = useCommands();
  const offer = useOffer(route.params.offerId);
  const { error } = useSelector((state) => selectLoad(state, 'watchedOffers'));
  if (offer) return <OfferDetail key={offer.id} offer={offer} navigation={navigation} />;

  const seeOthers = { title: t('offers.seeOthers'), onPress: navigation.goBack };
  return (
    <Screen title={t('offers.title')} onBack={navigation.goBack}>
      {offer === null && (
        <EmptyState icon={SearchX} title={t('offers.missing')} action={seeOthers} />
      )}
      {offer === undefined && !error && <OfferSkeleton count={2} />}
      {offer === undefined && error && (
        <ErrorState message={error.message} onRetry={() => commands.refresh('watchedOffers')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  vehicles: { gap: space.sm },
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  link: { maxWidth: '50%', marginVertical: -space.xs, marginRight: -space.xs },
});
