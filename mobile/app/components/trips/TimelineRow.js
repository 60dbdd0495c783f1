import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../content/format';
import { colors, Icon, radius, space, Text, tones, useLineHeight } from '../../design-system';

const DOT = 28;

const LOOKS = {
  done: { fill: tones.success.tint, ink: tones.success.text },
  current: { fill: colors.link, ink: colors.onStrong },
  ahead: { fill: colors.tonal, ink: colors.inputBorder },
  cancelled: { fill: colors.secondaryText, ink: colors.onStrong },
  change: { fill: tones.warning.tint, ink: tones.warning.text },
};

export const Note = ({ children }) => (
  <Text variant="caption" color="secondaryText">
    {children}
  </Text>
);

export function TimelineRow({ look, icon, title, time, isLast, children }) {
  const { fill, ink } = LOOKS[look];
  const isAhead = look === 'ahead';
  // Centres the title's first line on the dot, whichever is taller.
  const marginTop = (DOT - useLineHeight('body')) / 2;
  return (
    <View
      accessible
      role="listitem"
      aria-current={look === 'current' ? 'step' : undefined}
      style={styles.row}
    >
      <View style={styles.rail}>
        <Icon icon={icon} size="fact" color={ink} style={[styles.dot, { backgroundColor: fill }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, { marginTop }, !isLast && styles.spaced]}>
        <View style={styles.titles}>
          <Text
            weight={isAhead ? 'regular' : 'semibold'}
            color={isAhead ? 'secondaryText' : 'text'}
            style={styles.title}
          >
            {title}
          </Text>
          {time && <Note>{formatDateTime(time)}</Note>}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.cardBorder },
  texts: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.md + 3 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  title: { flexShrink: 1 },
});
