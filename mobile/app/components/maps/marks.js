import { mapColours } from '@freight/domain/atlas/mapColours';
import { palette } from '@freight/domain/palette';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';

// Not collapsable: Google's marker takes its size from one child, which must hold the icon.
function Disc({ size, colour, icon: Icon }) {
  return (
    <View
      collapsable={false}
      style={[styles.disc, { width: size, height: size, backgroundColor: colour }]}
    >
      {Icon && <Icon size={size / 2} color={palette.card} strokeWidth={2.25} />}
    </View>
  );
}

export const OriginMark = () => <Disc size={26} colour={mapColours.origin} icon={Package} />;
export const DestinationMark = () => <Disc size={26} colour={mapColours.destination} icon={Flag} />;
export const StopMark = () => <Disc size={12} colour={mapColours.stop} />;
export const TruckMark = () => <Disc size={34} colour={mapColours.truck} icon={Truck} />;

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    borderWidth: 2,
    borderColor: palette.card,
  },
});
