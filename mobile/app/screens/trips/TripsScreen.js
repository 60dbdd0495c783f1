import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Screen, SegmentedControl } from '../../components/base';
import { CardList } from '../../components/feedback';
import { MoreRows } from '../../components/offers/MoreRows';
import { TripCard } from '../../components/trips/TripCard';
import { t } from '../../content';
import { space } from '../../design-system';
import { useCommands, useOnline, useUserId } from '../../hooks/useCore';
import { usePaging } from '../../hooks/usePaging';
import { useRefresher } from '../../hooks/useRefresher';
import {
  selectActiveTrips,
  selectEndedTrips,
  selectHasOlderTrips,
} from '../../services/features/trips/selectors';
import { EarningsButton } from '../money/entrances';

function TripList({ navigation, refresher, trips, ...list }) {
  const userId = useUserId();
  const online = useOnline();
  const load = useRefresher(refresher);
  return (
    <CardList
      // Offline, the banner already says that this is what the phone has.
      load={{ ...load, loaded: load.loaded || !online }}
      data={trips}
      renderItem={({ item }) => (
        <TripCard
          trip={item}
          isDriver={item.driverId === userId}
          onPress={() => navigation.navigate('TripDetail', { serviceId: item.id })}
        />
      )}
      contentContainerStyle={styles.list}
      {...list}
    />
  );
}

function ActiveTrips({ navigation }) {
  const empty = {
    icon: Route,
    title: t('trips.noActive'),
    message: t('trips.noActiveHelp'),
    action: { title: t('trips.findLoad'), onPress: () => navigation.navigate('Offers') },
  };
  const trips = useSelector(selectActiveTrips);
  return <TripList navigation={navigation} refresher="trips" trips={trips} empty={empty} />;
}

function EndedTrips({ navigation }) {
  const hasOlder = useSelector(selectHasOlderTrips);
  const paging = usePaging(useCommands().trips.loadOlderTrips);
  return (
    <TripList
      navigation={navigation}
      refresher="history"
      trips={useSelector(selectEndedTrips)}
      empty={{ icon: History, title: t('trips.noHistory'), message: t('trips.noHistoryHelp') }}
      onEndReached={paging.load}
      ListFooterComponent={hasOlder && <MoreRows failed={paging.failed} onRetry={paging.load} />}
    />
  );
}

export function TripsScreen({ navigation }) {
  const [section, setSection] = useState('active');
  const List = section === 'active' ? ActiveTrips : EndedTrips;
  return (
    <Screen title={t('common.tabs.Trips')} action={<EarningsButton />} scroll={false}>
      <SegmentedControl
        options={[
          { value: 'active', label: t('trips.active'), icon: Route },
          { value: 'history', label: t('trips.history'), icon: History },
        ]}
        value={section}
        style={styles.sections}
        onChange={setSection}
      />
      <List navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.xxs },
  list: { paddingTop: space.xxs },
});
