import { View } from 'react-native';
import { Icon, radius, tones } from '../../design-system';

/** An icon on a tinted square, or on a disc when `round`. */
export function IconTile({ icon, tone = 'brand', size = 40, round }) {
  const shape = { width: size, height: size, borderRadius: round ? radius.pill : radius.input };
  const fill = {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones[tone].tint,
  };
  return (
    <View style={[shape, fill]}>
      <Icon icon={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}
