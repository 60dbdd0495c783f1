import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { BarText, Icon, sizes, space, Text, tones } from '../../design-system';
import { Touchable } from '../base/Touchable';

/** What is wrong with the app itself, as a list of `{tone, icon, text, onPress}`, worst first. */
export const BannersContext = createContext([]);

/** Only the worst, since bars that stay on screen take the room of its content. */
export function Banner() {
  const [worst] = useContext(BannersContext);
  if (!worst) return null;
  const { tone, icon, text, onPress } = worst;
  const { text: color, tint } = tones[tone];
  return (
    <Touchable style={[styles.banner, { backgroundColor: tint }]} onPress={() => onPress()}>
      <BarText>
        <Icon icon={icon} size="fact" color={color} />
        <Text variant="caption" weight="medium" color={color} style={styles.text}>
          {text}
        </Text>
        <Icon icon={ChevronRight} size="fact" color={color} />
      </BarText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
  text: { flex: 1 },
});
