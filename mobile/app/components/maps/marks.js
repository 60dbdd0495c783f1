import { mapColours } from '@freight/domain/atlas/mapColours';
import { palette } from '@freight/domain/palette';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../design-system';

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

/** One truck's plate, or the number of several. Like the map's names, it keeps its size. */
export const GroupMark = ({ group: { ids, caption } }) => (
  <View collapsable={false} style={[styles.disc, ids.length > 1 ? styles.several : styles.plate]}>
    <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
      {caption}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  plate: { height: 26, paddingHorizontal: 5, backgroundColor: mapColours.truck },
  several: { minWidth: 34, height: 34, paddingHorizontal: 4, backgroundColor: palette.text },
  caption: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    includeFontPadding: false,
    color: palette.card,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    borderWidth: 2,
    borderColor: palette.card,
  },
});
