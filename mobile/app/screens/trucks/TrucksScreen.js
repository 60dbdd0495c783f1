import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Pill, Screen, TextField } from '../../components/base';
import { CardList } from '../../components/feedback';
import { useAtlas } from '../../components/maps/useAtlas';
import { TruckCard } from '../../components/trucks/TruckCard';
import { TrucksMap } from '../../components/trucks/TrucksMap';
import { t } from '../../content';
import { space, Text } from '../../design-system';
import { useCommands } from '../../hooks/useCore';
import { useNow } from '../../hooks/useNow';
import { useRefresher } from '../../hooks/useRefresher';
import { useToday } from '../../hooks/useToday';
import { useTruckFilter } from '../../hooks/useTruckFilter';
import {
  selectLocatedTrucks,
  selectStandings,
} from '../../services/features/whereabouts/selectors';
import { call } from '../trips/contacts';

const SEARCH_FROM_TRUCKS = 8;

const callDriver = (phone) => call(phone)();

function Choices({ filter: { standing, chosenIds, shown, change } }) {
  const counts = useSelector(selectStandings);
  if (!chosenIds && !standing && counts.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.pills}
    >
      {chosenIds && (
        <Pill
          selected
          title={t('trucks.chosen', { count: shown.length })}
          trailingIcon={X}
          onPress={() => change({})}
        />
      )}
      {counts.map((each) => (
        <Pill
          key={each.standing}
          title={t(`trucks.count.${each.standing}`, { count: each.count })}
          selected={each.standing === standing}
          onPress={() => change({ standing: each.standing === standing ? null : each.standing })}
        />
      ))}
    </ScrollView>
  );
}

export function TrucksScreen({ navigation }) {
  useFocusEffect(useCommands().whereabouts.watch);
  const load = useRefresher('sightings');
  const trucks = useSelector(selectLocatedTrucks);
  const filter = useTruckFilter(trucks);
  const shared = { atlas: useAtlas(), now: useNow(), today: useToday(), onCall: callDriver };
  const open = useCallback(
    ({ id, trip }) =>
      trip
        ? navigation.navigate('TripDetail', { serviceId: trip.id })
        : navigation.navigate('VehicleForm', { id }),
    [navigation],
  );

  const top = (
    <View style={styles.top}>
      {(trucks.length >= SEARCH_FROM_TRUCKS || filter.search !== '') && (
        <TextField
          label={t('trucks.search')}
          icon={Search}
          value={filter.search}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={(search) => filter.change({ search })}
        />
      )}
      <Choices filter={filter} />
      <TrucksMap trucks={filter.shown} onChoose={filter.choose} />
    </View>
  );
  return (
    <Screen
      title={t('trucks.title')}
      offlineText={t('trucks.offline')}
      scroll={false}
      onBack={navigation.goBack}
    >
      <CardList
        // The trucks are on the phone already. Only their positions are fetched.
        load={{ ...load, loaded: true }}
        empty={{
          icon: SearchX,
          title: t('trucks.noMatch'),
          action: { title: t('trucks.showAll'), onPress: filter.clear },
        }}
        data={filter.shown}
        renderItem={({ item }) => <TruckCard truck={item} {...shared} onOpen={open} />}
        initialNumToRender={3}
        keyboardShouldPersistTaps="handled"
        // Google's map starts anew when Android detaches it.
        removeClippedSubviews={false}
        ListHeaderComponent={top}
        ListFooterComponent={
          <Text variant="caption" color="secondaryText" align="center">
            {t('trucks.onlyOnService')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs },
  edgeToEdge: { marginHorizontal: -space.md },
  pills: { gap: 6, paddingHorizontal: space.md },
});
