import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon, isTextLarge, space, Text } from '../../design-system';
import { IconTile } from './IconTile';

/** A list card's tinted icon, title and subtitle. `opens` adds a chevron. */
export function CardHeading({ icon, tone, title, subtitle, opens }) {
  return (
    <View style={styles.row}>
      {!isTextLarge() && <IconTile icon={icon} tone={tone} size={44} />}
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </View>
      {opens && <Icon icon={ChevronRight} color="inputBorder" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1, gap: 2 },
});
