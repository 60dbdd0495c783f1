import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../content/format';
import { Icon, iconSizes, space, Text } from '../../design-system';
import { RowsCard, Touchable } from '../base';
import { AmountRow } from './AmountRow';

function Line({ line, onPress }) {
  const { name, figure, isReversed, createdAt, authorName, note } = line;
  return (
    <Touchable style={styles.line} onPress={onPress}>
      <View style={styles.texts}>
        <AmountRow name={name} figure={figure} isStruck={isReversed} />
        {Boolean(note) && <Text variant="caption">{note}</Text>}
        <Text variant="caption" color="secondaryText">
          {[formatDateTime(createdAt), authorName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon icon={MessageCircle} size="fact" color="inputBorder" style={styles.ask} />
    </Touchable>
  );
}

/** Lines of a statement over their `sum`, which is `{name, figure}`. */
export function Lines({ lines, sum, onAsk }) {
  return (
    <RowsCard>
      {lines.map((line) => (
        <Line key={line.id} line={line} onPress={() => onAsk(line)} />
      ))}
      <AmountRow isStrong {...sum} style={styles.sum} />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, paddingVertical: space.sm },
  texts: { flex: 1, gap: 2 },
  ask: { paddingTop: 3 },
  sum: { paddingVertical: space.sm, paddingRight: iconSizes.fact + space.sm },
});
