import { View } from 'react-native';
import { colorOf, iconSizes } from './tokens';

/** Draws a Lucide icon. It is decoration: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 'control', color = 'text', style }) {
  return (
    <View aria-hidden style={style}>
      <Glyph size={iconSizes[size] ?? size} color={colorOf(color)} strokeWidth={2} />
    </View>
  );
}
