import { StyleSheet, View } from 'react-native';
import { ownFigures } from '../../components/tracking/TrackFigures';
import { TripBar } from '../../components/tracking/TripBar';
import { t } from '../../content';
import { colors } from '../../design-system';
import { useOwnTracking } from '../../hooks/useTracking';

/** Takes its own room above the tabs, so that it never covers a list's last card. */
export function RunningTripBar({ navigation }) {
  const { own, trouble, now } = useOwnTracking();
  if (!own) return null;
  return (
    <View style={styles.ground}>
      <TripBar
        figures={ownFigures(own, now)}
        warning={trouble && t(`tracking.trouble.${trouble}`)}
        onPress={() => navigation.navigate('TripDetail', { serviceId: own.serviceId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colors.page } });
